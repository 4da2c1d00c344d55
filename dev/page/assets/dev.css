/* On top of the sign-in page's styles. */
header {
  padding: 20px 24px 52px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  gap: 32px;
  max-width: 1000px;
}
.column,
section {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.column {
  gap: 32px;
}
h2 {
  font-size: 1.125rem;
}
small {
  display: block;
  font-size: 0.8125rem;
  color: var(--muted);
}
ol {
  padding-left: 24px;
  line-height: 1.75;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.open {
  display: grid;
  flex: 1 0 160px;
  place-items: center;
  min-height: 52px;
  border-radius: 12px;
  background: var(--solid);
  color: var(--on-solid);
  font-weight: 700;
  text-decoration: none;
}
ul {
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
}
#mail {
  max-height: 320px;
  overflow-y: auto;
}
ul li,
.phone {
  display: flex;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
ul li {
  padding: 12px 0;
}
ul li + li {
  border-top: 1px solid var(--border);
}
summary {
  list-style: none;
  cursor: pointer;
}
details p {
  margin-top: 8px;
  font-size: 0.875rem;
  white-space: pre-line;
}
.role,
.figure {
  background: color-mix(in srgb, var(--action) 8%, transparent);
  color: var(--action);
  font-weight: 700;
}
.role {
  padding: 3px 8px;
  border-radius: 12px;
  font-size: 0.6875rem;
  text-transform: capitalize;
  vertical-align: 2px;
}
.copy {
  position: relative;
  flex: none;
  width: auto;
  min-height: 28px;
  margin: 0;
  user-select: all;
}
.email {
  padding: 0;
  background: none;
  color: var(--action);
  font-size: 0.875rem;
  font-weight: 400;
  text-align: left;
  overflow-wrap: anywhere;
}
.email:hover {
  text-decoration: underline;
}
.figure {
  padding: 8px 12px;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.06em;
}
.large {
  font-size: 1.25rem;
}
.pin {
  flex: none;
  text-align: center;
}
.copied::after {
  content: 'Copied';
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  border-radius: inherit;
  background: var(--solid);
  color: var(--on-solid);
  font-size: 0.875rem;
  font-weight: 700;
  letter-spacing: 0;
}
.phone img {
  border-radius: 12px;
}
#mail li {
  flex-wrap: wrap;
}

@font-face {
  font-family: Inter;
  src: url('regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Inter;
  src: url('bold.ttf');
  font-weight: 700;
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --solid: #007a89;
  --on-solid: #fff;
  --glow: rgb(0 172 193 / 16%);
  --page: #f8fafb;
  --card: #fff;
  --border: #e1e5ea;
  --field: #878d9a;
  --text: #2c3e50;
  --muted: #5e696b;
  --action: #00707e;
  --wrong: #c02424;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0f171c;
    --card: #18232a;
    --border: #2c3b44;
    --field: #74858f;
    --text: #e6edf1;
    --muted: #a3b1b8;
    --action: #5ccfde;
    --wrong: #ff9a92;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    system-ui,
    sans-serif;
}

header {
  padding: 40px 24px 64px;
  text-align: center;
  font-size: 0.875rem;
  color: var(--on-solid);
  background: radial-gradient(circle at 100% 0, var(--glow) 130px, transparent 131px) var(--solid);
}
.name {
  font-size: 2rem;
  font-weight: 700;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  width: 100%;
  margin: -32px auto 0;
  padding: 24px;
  border-radius: 24px 24px 0 0;
  background: var(--card);
}
@media (min-width: 560px) {
  main {
    flex: none;
    max-width: 440px;
    margin-bottom: 32px;
    border: 1px solid var(--border);
    border-radius: 24px;
  }
}
/* On a small phone the field and its button stay above the keyboard. */
@media (max-height: 640px) {
  header {
    padding: 12px 24px 44px;
  }
  header :not(.name) {
    display: none;
  }
}

h1 {
  font-size: 1.5rem;
}
main p {
  color: var(--muted);
}
strong {
  color: var(--text);
  overflow-wrap: anywhere;
}
label {
  display: block;
  margin: 8px 0;
  font-size: 0.875rem;
  font-weight: 700;
}
input,
button,
.plain {
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
  border: 0;
  border-radius: 12px;
  font: inherit;
}
input {
  border: 1px solid var(--field);
  background: none;
  color: inherit;
}
:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}
input:focus-visible {
  outline-offset: -1px;
}
input[aria-invalid='true'] {
  border-color: var(--wrong);
  outline-color: var(--wrong);
}
.code {
  padding-block: 8px;
  font-size: 1.5rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.2em;
  text-align: center;
}
.problem {
  margin-top: 8px;
  font-size: 0.875rem;
  color: var(--wrong);
}

button {
  margin-top: 16px;
  background: var(--solid);
  color: var(--on-solid);
  font-weight: 700;
  cursor: pointer;
}
button:active,
.plain:active {
  opacity: 0.8;
}
[aria-busy] button {
  opacity: 0.6;
  cursor: progress;
}
.others {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-around;
}
.plain {
  display: grid;
  place-items: center;
  width: auto;
  margin: 0;
  padding-inline: 8px;
  background: none;
  color: var(--action);
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
}
.help {
  margin-top: auto;
  padding-top: 12px;
  font-size: 0.875rem;
  text-align: center;
}

/* global addEventListener */
// On a slow line a second tap would cancel the first, whose code is by then spent. The page works without this.
const PATIENCE_MS = 15_000;

addEventListener('submit', (event) => {
  const form = event.target;
  if (form.hasAttribute('aria-busy')) return event.preventDefault();
  const free = () => form.removeAttribute('aria-busy');
  form.setAttribute('aria-busy', 'true');
  setTimeout(free, PATIENCE_MS);
  addEventListener('pagehide', free);
});

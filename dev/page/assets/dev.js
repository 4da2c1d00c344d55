/* global document, getSelection */
const mail = document.querySelector('#mail');
let shown;

setInterval(async () => {
  const answer = await fetch('/dev/mail-list').catch(() => null);
  const latest = answer?.ok ? await answer.text() : shown;
  if (latest !== shown) mail.innerHTML = shown = latest;
}, 1000);

document.addEventListener('click', async ({ target }) => {
  if (!target.dataset.copy) return;
  // A phone reaches this page over plain http, where there is no clipboard to write to.
  if (!navigator.clipboard) return getSelection().selectAllChildren(target);
  await navigator.clipboard.writeText(target.dataset.copy);
  target.classList.add('copied');
  setTimeout(() => target.classList.remove('copied'), 1200);
});

// Works the app as a person does: by the names and words on the screen.
import { codeIn } from './signIn.js';
import { waitUntil } from './waitUntil.js';

/** Names and texts match in part. Give a RegExp for anything stricter. */
export function phoneOn(page, server) {
  // A sheet or the witness step covers the screen behind it.
  const front = async () =>
    (await page.getByRole('dialog').count()) ? page.getByRole('dialog').last() : page;
  const text = (words) => page.getByText(words).filter({ visible: true }).first();

  /** The control with exactly that name if there is one, or else the first whose name holds it. */
  async function control(role, name) {
    await page.getByRole(role, { name }).first().waitFor();
    const scope = await front();
    for (const found of [scope.getByRole(role, { name, exact: true }), scope.getByRole(role, { name })]) {
      if (await found.count()) return found.first();
    }
    return page.getByRole(role, { name }).first();
  }

  const press = (role) => async (name) => {
    await (await control(role, name)).click();
    phone.taps += 1;
  };

  const phone = {
    page,
    taps: 0,
    tap: press('button'),
    choose: press('radio'),
    tick: press('checkbox'),
    tab: press('tab'),
    fill: async (label, value) => (await control('textbox', label)).fill(value),
    valueOf: async (label) => (await control('textbox', label)).inputValue(),
    see: (words) => text(words).waitFor(),
    seeNo: (words) => text(words).waitFor({ state: 'hidden' }),
    /** Loads a screen by its address, as in `open('unit?id=…')`. */
    open: (path) => page.goto(`${server.url}/app/${path}`),
    setOffline: (offline) => page.context().setOffline(offline),
    shot: (path) => page.screenshot({ path }),

    /** Taps the button, and answers its file chooser with `file`: `{ name, mimeType, buffer }`. */
    async chooseFile(buttonName, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), phone.tap(buttonName)]);
      await chooser.setFiles(file);
    },

    async pin(digits) {
      await page.getByRole('button', { name: digits[0], exact: true, disabled: false }).last().waitFor();
      await page.keyboard.type(digits);
    },

    /** Reads a code with a scanner that types it and presses Enter. */
    async scan(code) {
      for (const [index, part] of code.split('\u001d').entries()) {
        if (index) await page.keyboard.press('Control+]');
        await page.keyboard.type(part);
      }
      await page.keyboard.press('Enter');
    },

    /** From the Sign-in screen, through the hosted page and the mailed code. */
    async signIn({ email }) {
      const mailed = server.mail.length;
      const [popup] = await Promise.all([page.waitForEvent('popup'), phone.tap(/^Sign in/)]);
      await popup.getByLabel('Work email').fill(email);
      await popup.getByRole('button', { name: 'Send code' }).click();
      const field = popup.getByLabel('Code', { exact: true });
      await field.waitFor();
      const message = await waitUntil(() => server.mail.slice(mailed).findLast((mail) => mail.to === email));
      await field.fill(codeIn(message));
      await Promise.all([
        popup.waitForEvent('close'),
        popup.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true }),
      ]);
      await page
        .getByRole('button', { name: /^(Profile|Back)$/ })
        .first()
        .waitFor();
      phone.taps = 0;
    },
  };
  return phone;
}

import qrcode from 'qrcode';
import { html } from '../../backend/src/lib/html.js';
import { DEMO_USERS } from '../demo/index.js';

const copyable = (text, look) =>
  html`<button class="copy ${look}" data-copy="${text}" aria-label="Copy ${text}">${text}</button>`;

const letter = ({ to, subject, text, code, sent_at: sentAt }) =>
  html`<li>
    <details>
      <summary>
        <strong>${to}</strong><small>${subject} · ${sentAt.toTimeString().slice(0, 8)}</small>
      </summary>
      <p>${text}</p>
    </details>
    ${code && copyable(code, 'figure large')}
  </li>`;

export const mailList = (messages) =>
  messages.length
    ? html`${messages.map(letter)}`
    : html`<li><p>No mail yet. Sign-in codes and invitations show here as they are sent.</p></li>`;

const person = ({ name, email, role, pin, wards }) =>
  html`<li>
    <div>
      <strong>${name}</strong> <span class="role">${role}</span>
      <small>${wards.join(', ') || 'No ward yet'}</small>
      ${copyable(email, 'email')}
    </div>
    <div class="pin">
      <small>PIN</small>${pin ? copyable(pin, 'figure') : html`<small>not set yet</small>`}
    </div>
  </li>`;

const phone = async (url) =>
  html`<section class="phone">
    <div>
      <h2>On a phone</h2>
      <p>Join this computer's network, and scan the code with Expo Go.</p>
      ${copyable(url, 'email')}
    </div>
    <img
      src="${await qrcode.toDataURL(url, { margin: 2, width: 264 })}"
      alt="QR code for ${url}"
      width="132"
    />
  </section>`;

export const devPage = async ({ browserUrl, phoneUrl }, messages) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Demo hospital · Twinlatch</title>
        <link rel="icon" href="/auth/logo.svg" />
        <link rel="stylesheet" href="/auth/page.css" />
        <link rel="stylesheet" href="/dev/assets/dev.css" />
        <script src="/dev/assets/dev.js" defer></script>
      </head>
      <body>
        <header>
          <img src="/auth/logo.svg" alt="" width="56" height="56" />
          <h1 class="name">Demo hospital</h1>
          <p>Everyone here is invented, and no mail leaves this computer.</p>
        </header>
        <main>
          <div class="column">
            <section>
              <h2>Sign in</h2>
              <ol>
                <li>Copy a demo user's email.</li>
                <li>Open the app, tap Sign in and paste it.</li>
                <li>Copy the code from the mailbox below.</li>
              </ol>
              <p>To witness a restricted drug, choose a colleague and type their PIN.</p>
              <nav>
                <a class="open" href="${browserUrl}" target="_blank">Open the app</a>
                <a class="plain" href="/dev/scan" target="_blank">Things to scan</a>
              </nav>
            </section>
            <section>
              <h2>Mailbox</h2>
              <ul id="mail" aria-live="polite">
                ${mailList(messages)}
              </ul>
            </section>
            ${phoneUrl && (await phone(phoneUrl))}
          </div>
          <section>
            <h2>Demo users</h2>
            <ul>
              ${DEMO_USERS.map(person)}
            </ul>
          </section>
        </main>
      </body>
    </html>`;

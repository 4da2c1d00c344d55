import { CODE_LENGTH, CODE_LIFE_MS, MINUTE } from '@twinlatch/rules';
import { html } from '../lib/html.js';

const page = (title, content) =>
  String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="theme-color" content="#007A89" />
          <title>${title} · Twinlatch</title>
          <link rel="icon" href="/auth/logo.svg" />
          <link rel="stylesheet" href="/auth/page.css" />
          <script src="/auth/page.js" defer></script>
        </head>
        <body>
          <header>
            <img src="/auth/logo.svg" alt="" width="80" height="80" />
            <p class="name">Twinlatch</p>
            <p>Ward medicines, accounted for</p>
          </header>
          <main>
            <h1>${title}</h1>
            ${content}
          </main>
        </body>
      </html>`,
  );

const addressOf = (authorization) => `/auth/authorize?${new URLSearchParams(authorization)}`;

const form = (authorization, hidden, content) =>
  html`<form method="post" action="${addressOf(authorization)}" novalidate>
    ${Object.entries(hidden).map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)}
    ${content}
  </form>`;

const field = ({ name, label, value, refusal }, attributes) =>
  html`<label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      value="${value}"
      required
      autofocus
      ${attributes}
      ${refusal && html`aria-describedby="problem" aria-invalid="${String(Boolean(refusal.fields))}"`}
    />
    ${refusal && html`<p id="problem" class="problem" role="alert">${refusal.message}</p>`}`;

export const emailPage = (authorization, { email, refusal } = {}) =>
  page('Sign in', [
    html`<p>Use the address that your unit administrator invited. We will send you a code.</p>`,
    form(authorization, { step: 'email' }, [
      field(
        { name: 'email', label: 'Work email', value: email, refusal },
        html`type="email" autocomplete="email" autocapitalize="none" spellcheck="false" maxlength="254"`,
      ),
      html`<button>Send code</button>`,
    ]),
    html`<p class="help">No account yet? Ask your unit administrator to invite you.</p>`,
  ]);

export const codePage = (authorization, { email, code, refusal, resent }) =>
  page('Check your email', [
    html`<p>
      If <strong>${email}</strong> has an account, ${resent ? 'a new' : 'a'} code of ${CODE_LENGTH} digits is
      on its way. It works for ${CODE_LIFE_MS / MINUTE}&nbsp;minutes.
    </p>`,
    form(authorization, { step: 'code', email }, [
      field(
        { name: 'code', label: 'Code', value: code, refusal },
        html`class="code" inputmode="numeric" autocomplete="one-time-code" maxlength="20"`,
      ),
      html`<button>Sign in</button>`,
    ]),
    html`<div class="others">
      ${form(authorization, { step: 'resend', email }, html`<button class="plain">Send a new code</button>`)}
      <a class="plain" href="${addressOf(authorization)}">Change email</a>
    </div>`,
    html`<p class="help">
      Nothing after a minute? Look in your junk folder, or ask your unit administrator.
    </p>`,
  ]);

export const problemPage = (refusal) =>
  page('Sign-in cannot start', html`<p role="alert">${refusal.message}</p>`);

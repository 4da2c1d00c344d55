import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';
import { reportFailure } from '../middleware/failures.js';
import { signInPolicy } from '../middleware/headers.js';
import { callerOf, limitEachCaller } from '../middleware/rateLimit.js';
import { redirectUris } from '../services/oauth.js';
import { enterCode, mailCode, readAuthorization } from '../services/signIn.js';
import { codePage, emailPage, problemPage } from '../views/signInPages.js';

const PAGE = '/auth/authorize';

const ASSETS = {
  'page.css': '../views/assets/page.css',
  'page.js': '../views/assets/page.js',
  'logo.svg': '../views/assets/logo.svg',
  'regular.ttf': '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'bold.ttf': '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};

const text = (value) => (typeof value === 'string' ? value : '');

function checkLink(req, res, next) {
  res.locals.authorization = readAuthorization(req.ctx, req.query);
  next();
}

/** `step` names the form that was sent: `email`, `resend` or `code`. */
async function submit(req, res) {
  const { authorization } = res.locals;
  const form = { step: req.body?.step, email: text(req.body?.email), code: text(req.body?.code) };
  res.locals.form = form;
  if (form.step === 'code') {
    res.redirect(303, await enterCode(req.ctx, authorization, form));
  } else {
    await mailCode(req.ctx, authorization, { email: form.email, caller: callerOf(req) });
    res.send(codePage(authorization, { email: form.email, resent: form.step === 'resend' }));
  }
}

/** Shows a failure on the form that it came from, with what was typed. */
function showFailure(error, req, res, _next) {
  const refusal = reportFailure(req.ctx.log, error, req);
  const { authorization, form } = res.locals;
  const formPage = ['code', 'resend'].includes(form?.step) ? codePage : emailPage;
  res
    .status(refusal.status)
    .send(authorization ? formPage(authorization, { ...form, refusal }) : problemPage(refusal));
}

/** The hosted sign-in page: plain forms, with no cookie to outlast a user on a shared phone. */
export function signInPage(settings) {
  const router = express.Router({ caseSensitive: true });
  const opened = [signInPolicy(redirectUris(settings)), checkLink];
  const form = express.urlencoded({ limit: '4kb' });
  router.get(PAGE, opened, (_req, res) => res.send(emailPage(res.locals.authorization)), showFailure);
  router.post(PAGE, opened, limitEachCaller(), form, submit, showFailure);

  for (const [name, source] of Object.entries(ASSETS)) {
    const file = fileURLToPath(import.meta.resolve(source));
    router.get(`/auth/${name}`, compression(), (_req, res) =>
      res.set('Cache-Control', 'public, max-age=3600').sendFile(file, { dotfiles: 'allow' }),
    );
  }
  return router;
}

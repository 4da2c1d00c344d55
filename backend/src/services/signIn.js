// The hosted page's two steps. An address with no account takes the same path, except that no mail leaves.
import { setTimeout as sleep } from 'node:timers/promises';
import {
  attempt,
  authorizationSchema,
  badField,
  checkInput,
  CODE_LENGTH,
  CODE_LIFE_MS,
  CODE_TRIES,
  CODE_WINDOW_MS,
  emailField,
  mayMailCode,
  MINUTE,
  Refusal,
} from '@twinlatch/rules';
import { randomDigits } from '../lib/tokens.js';
import * as codes from '../models/signInCodes.js';
import { codeMail } from '../views/codeMail.js';
import { authorize, redirectUris } from './oauth.js';

// An account costs about half a millisecond more work, which many tries could measure.
const ANSWER_AFTER_MS = 50;

/** The authorization request in the page's query. OAuth has unknown parameters ignored. */
export function readAuthorization({ settings }, query) {
  const known = Object.fromEntries(Object.keys(authorizationSchema.fields).map((key) => [key, query[key]]));
  const { refusal } = attempt(() => checkInput(authorizationSchema, known));
  if (refusal || !redirectUris(settings).includes(known.redirect_uri)) {
    const message = 'This sign-in link is not valid. Close this page and tap Sign in again in the app.';
    throw new Refusal('invalid_link', message, { status: 400 });
  }
  return known;
}

function readEmail({ tokens }, typed) {
  const email = typed.trim().toLowerCase();
  if (!emailField().required().isValidSync(email))
    throw badField('email', 'invalid_input', 'Enter your whole email address, such as name@hospital.org.');
  return { email, emailHash: tokens.digest(email) };
}

export async function mailCode(ctx, authorization, { email: typed, caller }) {
  const { tokens, mailer, log, now } = ctx;
  const evenPace = sleep(ANSWER_AFTER_MS);
  const code = randomDigits(CODE_LENGTH);
  const mailed = {
    ...readEmail(ctx, typed),
    callerHash: tokens.digest(caller),
    challenge: authorization.code_challenge,
    codeHash: tokens.digest(code),
  };
  const { user_id: userId } = await ctx.db.transaction(async (db) => {
    await codes.lockMailedCodes(db, mailed.emailHash);
    if (!mayMailCode(await codes.countMailedCodes(db, mailed, new Date(now - CODE_WINDOW_MS)))) {
      const message = `Too many codes have been asked for. Try again in ${CODE_WINDOW_MS / MINUTE} minutes.`;
      throw new Refusal('too_many_codes', message, { status: 429 });
    }
    return codes.insertMailedCode(db, mailed, now);
  });
  // Neither the mail's delay nor its failure may show in the answer.
  if (userId) {
    mailer
      .send(codeMail(mailed.email, code))
      .catch((error) => log.error(`A sign-in code could not be mailed (${error.code ?? error.name}).`));
  }
  await evenPace;
}

function wrongCode(tried) {
  if (!tried.length) return badField('code', 'code_spent', 'That code no longer works. Send a new code.');
  const left = CODE_TRIES - Math.min(...tried.map(({ misses }) => misses));
  const next = left ? `${left} ${left === 1 ? 'try' : 'tries'} left.` : 'No tries are left. Send a new code.';
  return badField('code', 'wrong_code', `That code is not right. ${next}`);
}

/** Gives the address that leads back to the app. Mail can be slow, so an earlier code of this sign-in works too. */
export async function enterCode(ctx, authorization, { email, code: typed }) {
  const code = typed.normalize('NFKC').replace(/[\s-]/g, '');
  if (code.length !== CODE_LENGTH || /\D/.test(code))
    throw badField('code', 'invalid_input', `Enter the ${CODE_LENGTH} digits from the email.`);
  const guess = {
    ...readEmail(ctx, email),
    challenge: authorization.code_challenge,
    codeHash: ctx.tokens.digest(code),
  };
  const limits = { since: new Date(ctx.now - CODE_LIFE_MS), tries: CODE_TRIES };
  const { userId, refusal } = await ctx.db.transaction(async (db) => {
    await codes.lockMailedCodes(db, guess.emailHash);
    const tried = await codes.tryMailedCodes(db, guess, limits);
    const right = tried.find((row) => row.user_id);
    if (!right) return { refusal: wrongCode(tried) };
    await codes.deleteMailedCodesFor(db, guess.emailHash, guess.challenge);
    return { userId: right.user_id };
  });
  if (refusal) throw refusal;
  return authorize(ctx, authorization, userId);
}

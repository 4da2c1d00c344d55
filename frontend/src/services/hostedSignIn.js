import { CLIENT_ID } from '@twinlatch/rules';
import { fromByteArray } from 'base64-js';
import { getRandomValues } from 'expo-crypto';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { signInRedirect } from './appAddress';
import { cipher } from './cipher';

const urlSafe = (base64) => base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
const randomText = () => urlSafe(fromByteArray(getRandomValues(new Uint8Array(32))));

/** True in a browser's sign-in popup, whose only job is to hand its address to the tab that opened it. */
export const handBackSignIn = () => maybeCompleteAuthSession().type === 'success';

/** Gives a function that opens the hosted page, and gives the body for POST /auth/session, or null if it was closed. */
export const createHostedSignIn = (address) => async () => {
  const [verifier, state, redirect] = [randomText(), randomText(), signInRedirect()];
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: CLIENT_ID,
    redirect_uri: redirect,
    state,
    code_challenge: urlSafe(await cipher.digest(verifier)),
    code_challenge_method: 'S256',
  });
  // The phone is shared, so the browser is asked to remember nothing.
  const result = await openAuthSessionAsync(`${address}/auth/authorize?${query}`, redirect, {
    preferEphemeralSession: true,
  });
  if (result.type !== 'success') return null;

  const answer = new URL(result.url).searchParams;
  if (answer.get('state') !== state || !answer.get('code')) throw new Error('The sign-in page gave no code.');
  return { code: answer.get('code'), code_verifier: verifier, redirect_uri: redirect };
};

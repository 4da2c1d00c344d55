// The authorization code flow with PKCE. The library runs the protocol, on the storage that is given here.
import OAuth2Server from '@node-oauth/oauth2-server';
import { AUTHORIZATION_LIFE_MS, CLIENT_ID, Refusal } from '@twinlatch/rules';
import { tokenRefused } from '../lib/tokens.js';
import { insertAuthorizationCode, takeAuthorizationCode } from '../models/signInCodes.js';
import { issueTokens, openSession, redeemRefreshToken } from './sessions.js';

const { Request, Response, ServerError } = OAuth2Server;

// The library reads token requests only as forms.
const AS_FORM = { 'content-type': 'application/x-www-form-urlencoded', 'transfer-encoding': 'chunked' };

/** The only addresses to which a sign-in may return. */
export const redirectUris = ({ publicUrl, appOrigins, extraRedirects = [] }) => [
  ...[new URL(publicUrl).origin, ...appOrigins].map((origin) => `${origin}/app/signed-in`),
  'twinlatch://signed-in',
  ...extraRedirects,
];

function modelFor(ctx) {
  const { db, tokens, now, settings } = ctx;
  const client = {
    id: CLIENT_ID,
    grants: ['authorization_code', 'refresh_token'],
    redirectUris: redirectUris(settings),
  };
  return {
    getClient: (id) => id === CLIENT_ID && client,

    async saveAuthorizationCode(code, _client, user) {
      const hash = tokens.digest(code.authorizationCode);
      await insertAuthorizationCode(db, { ...code, hash, userId: user.id }, now);
      return code;
    },

    async getAuthorizationCode(code) {
      const row = await takeAuthorizationCode(db, tokens.digest(code));
      return (
        row && {
          client,
          user: { id: row.user_id },
          redirectUri: row.redirect_uri,
          codeChallenge: row.code_challenge,
          codeChallengeMethod: 'S256',
          // The library compares with the machine's clock rather than ours.
          expiresAt: new Date(Date.now() + AUTHORIZATION_LIFE_MS - (now - row.created_at)),
        }
      );
    },

    async getRefreshToken(refreshToken) {
      const session = await redeemRefreshToken(ctx, refreshToken);
      return session && { client, user: { id: session.user_id, session } };
    },

    // Both kinds are spent in the step that reads them, which leaves no gap for a second caller.
    revokeAuthorizationCode: () => true,
    revokeToken: () => true,

    async saveToken(_token, _client, user) {
      const answer = await (user.session ? issueTokens(ctx, user.session) : openSession(ctx, user.id));
      return { client, user, accessToken: answer.access_token, answer };
    },
  };
}

const serverFor = (ctx) =>
  new OAuth2Server({
    model: modelFor(ctx),
    requirePKCE: true,
    requireClientAuthentication: { authorization_code: false, refresh_token: false },
  });

/** The address that takes a user who has proved who they are back to the app, with an authorization code. */
export async function authorize(ctx, query, userId) {
  const response = new Response();
  await serverFor(ctx).authorize(new Request({ method: 'GET', headers: {}, query }), response, {
    authenticateHandler: { handle: () => ({ id: userId }) },
  });
  return response.get('location');
}

async function grant(ctx, fields, refusal) {
  const body = { ...fields, client_id: CLIENT_ID };
  try {
    const request = new Request({ method: 'POST', headers: AS_FORM, query: {}, body });
    return (await serverFor(ctx).token(request, new Response())).answer;
  } catch (error) {
    // A database that is away must not read as a refused token, which would sign the user out.
    throw error instanceof ServerError ? (error.inner ?? error) : refusal();
  }
}

const signInFailed = () =>
  new Refusal('sign_in_failed', 'That sign-in could not be finished. Sign in again.', { status: 400 });

export const exchangeCode = (ctx, body) =>
  grant(ctx, { ...body, grant_type: 'authorization_code' }, signInFailed);

export const refreshSession = (ctx, body) =>
  grant(ctx, { ...body, grant_type: 'refresh_token' }, tokenRefused);

// Goes through the hosted sign-in page as a browser would, without one.
import { createHash, randomBytes } from 'node:crypto';
import { CLIENT_ID } from '@twinlatch/rules';
import { apiClient } from '../../dev/lib/apiClient.js';

export const codeIn = (message) => /\d{6,}/.exec(message.text)[0];

/** One sign-in at the server at `url`. `query` replaces parts of the authorization request. */
export function beginSignIn(url, { query, headers } = {}) {
  const verifier = randomBytes(32).toString('base64url');
  const parameters = {
    response_type: 'code',
    client_id: CLIENT_ID,
    redirect_uri: 'twinlatch://signed-in',
    state: randomBytes(8).toString('hex'),
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...query,
  };

  async function visit(options) {
    const address = `${url}/auth/authorize?${new URLSearchParams(parameters)}`;
    const response = await fetch(address, { redirect: 'manual', headers, ...options });
    const location = response.headers.get('location');
    return {
      status: response.status,
      headers: response.headers,
      text: (await response.text()).replace(/\s+/g, ' '),
      location: location && new URL(location),
    };
  }
  const submit = (form) => visit({ method: 'POST', body: new URLSearchParams(form) });

  return {
    parameters,
    open: () => visit(),
    askForCode: (email) => submit({ step: 'email', email }),
    enterCode: (email, code) => submit({ step: 'code', email, code }),
    /** The body for POST /auth/session, from the page's last answer. */
    grantFrom: ({ location }) => ({
      code: location.searchParams.get('code'),
      code_verifier: verifier,
      redirect_uri: parameters.redirect_uri,
    }),
  };
}

/** The body for POST /auth/session, from a server whose `mail` is in this process. */
export async function passHostedPage({ url, mail }, email, options) {
  const page = beginSignIn(url, options);
  await page.askForCode(email);
  const code = codeIn(mail.findLast(({ to }) => to === email));
  return page.grantFrom(await page.enterCode(email, code));
}

/** The answer of POST /auth/session after a whole sign-in. */
export const signInByMail = async (server, email, options) =>
  apiClient(server.url).post('/auth/session', await passHostedPage(server, email, options));

import { CLIENT_ID } from '../signIn.js';
import * as f from './fields.js';

const redirectUri = () => f.required(f.text(500));

export const authorizationSchema = f.shape({
  response_type: f.required(f.oneOf(['code'])),
  client_id: f.required(f.oneOf([CLIENT_ID])),
  redirect_uri: redirectUri(),
  state: f.required(f.text(500).matches(/^[ -~]+$/, 'This must be ASCII text.')),
  code_challenge: f.required(f.text().matches(/^[\w-]{43}$/, 'This must be a SHA-256 in base64url.')),
  code_challenge_method: f.required(f.oneOf(['S256'])),
});

export const sessionSchema = f.shape({
  code: f.required(f.text()),
  code_verifier: f.required(f.text()),
  redirect_uri: redirectUri(),
});

export const refreshSchema = f.shape({ refresh_token: f.required(f.text()) });

import { isIP } from 'node:net';
import { createSecureContext } from 'node:tls';
import { SetupError } from '../lib/command.js';
import { readDatabase, readMailServer } from './connections.js';
import { file, list, need, readAll, whole } from './read.js';
import { WEB_ROOT } from './webRoot.js';

export { readDatabase };

const SECRET_LENGTH = 32;
const LOG_LEVELS = ['error', 'warn', 'info', 'debug'];

function origin(name, text = '') {
  const url = URL.parse(text);
  need(
    url?.protocol === 'https:' && url.href === `${url.origin}/`,
    `${name} must be an https address with no path, such as https://twinlatch.example.org`,
  );
  return url.origin;
}

function secret(env, name) {
  need(
    env[name]?.length >= SECRET_LENGTH,
    `${name} must be at least ${SECRET_LENGTH} random characters. Make them with: openssl rand -hex 32`,
  );
  need(env.TOKEN_SECRET !== env.PIN_PEPPER, 'TOKEN_SECRET and PIN_PEPPER must differ.');
  return env[name];
}

function certificate(env) {
  if (!env.TLS_CERT_FILE && !env.TLS_KEY_FILE) {
    need(
      list(env, 'TRUSTED_PROXIES').length,
      'All traffic must use TLS. Set TLS_CERT_FILE and TLS_KEY_FILE, or name the proxy that holds the certificate in TRUSTED_PROXIES.',
    );
    return null;
  }
  const pair = { cert: file(env, 'TLS_CERT_FILE'), key: file(env, 'TLS_KEY_FILE') };
  const problem = 'TLS_CERT_FILE and TLS_KEY_FILE must hold a certificate and its own key, as PEM.';
  need(pair.cert && pair.key, problem);
  try {
    createSecureContext(pair);
  } catch {
    throw new SetupError(problem);
  }
  return pair;
}

function proxy(text) {
  const [, address, bits = 1] = /^(.*?)(?:\/(\d+))?$/.exec(text);
  need(
    bits >= 1 && bits <= { 4: 32, 6: 128 }[isIP(address)],
    'TRUSTED_PROXIES must list IP addresses or ranges, such as 127.0.0.1, 10.0.4.0/24',
  );
  return text;
}

function sender(env) {
  need(/\S@\S/.test(env.MAIL_FROM), 'MAIL_FROM must be a sender such as Twinlatch <twinlatch@example.org>');
  return env.MAIL_FROM;
}

export function readLogLevel(env, fallback = 'info') {
  const level = env.LOG_LEVEL || fallback;
  need(LOG_LEVELS.includes(level), `LOG_LEVEL must be one of: ${LOG_LEVELS.join(', ')}.`);
  return level;
}

export const readPort = (env, name = 'PORT', fallback = 4000) => whole(env, name, fallback, 65535);

export const readRateLimit = (env) => whole(env, 'RATE_LIMIT_PER_MINUTE', 1200, Number.MAX_SAFE_INTEGER);

/** The production server's settings, from environment variables. */
export const readSettings = (env) => ({
  webRoot: WEB_ROOT,
  host: env.HOST || undefined,
  ...readAll({
    publicUrl: () => origin('PUBLIC_URL', env.PUBLIC_URL),
    appOrigins: () => list(env, 'APP_ORIGINS').map((text) => origin('Each of APP_ORIGINS', text)),
    port: () => readPort(env),
    certificate: () => certificate(env),
    trustedProxies: () => list(env, 'TRUSTED_PROXIES').map(proxy),
    database: () => readDatabase(env),
    mailServer: () => readMailServer(env),
    mailFrom: () => sender(env),
    tokenSecret: () => secret(env, 'TOKEN_SECRET'),
    pinPepper: () => secret(env, 'PIN_PEPPER'),
    rateLimitPerMinute: () => readRateLimit(env),
    logLevel: () => readLogLevel(env),
  }),
});

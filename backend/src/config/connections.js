// The database and the mail server. One on another host is reached over verified TLS, whatever its address asks for.
import { unescape } from 'node:querystring';
import { rootCertificates } from 'node:tls';
import { parseIntoClientConfig } from 'pg-connection-string';
import { SetupError } from '../lib/command.js';
import { file, need } from './read.js';

// Loopback, or the folder of a Unix socket.
const THIS_MACHINE = /^(localhost|127(\.\d+){3}|::1|\/.*)$/i;

const verified = (env) => ({
  rejectUnauthorized: true,
  ...(env.CA_FILE && { ca: [...rootCertificates, file(env, 'CA_FILE')] }),
});

function parseDatabaseUrl(url = '') {
  const problem = 'DATABASE_URL must be an address such as postgres://user:password@localhost:5432/twinlatch';
  need(/^postgres(ql)?:\/\//.test(url), problem);
  let options;
  try {
    options = parseIntoClientConfig(url);
  } catch (error) {
    throw new SetupError(error.path ? `DATABASE_URL names ${error.path}, which cannot be read.` : problem);
  }
  need(options.host && options.database, problem);
  return options;
}

/** pg's options. */
export function readDatabase(env) {
  const options = parseDatabaseUrl(env.DATABASE_URL);
  if (THIS_MACHINE.test(options.host) && !options.ssl) return { ...options };
  const { ca, cert, key } = options.ssl || {};
  return {
    ...options,
    keepAlive: true,
    ssl: { ...verified(env), host: options.host, ...(ca && { ca }), cert, key },
  };
}

/** nodemailer's options. */
export function readMailServer(env) {
  const problem = 'SMTP_URL must be an address such as smtp://user:password@mail.example.org:587';
  const url = URL.parse(env.SMTP_URL ?? '');
  need(/^smtps?:$/.test(url?.protocol) && url.hostname && !url.search, problem);
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const secure = url.protocol === 'smtps:';
  const isLocal = THIS_MACHINE.test(host);
  return {
    host,
    port: Number(url.port || (secure ? 465 : 587)),
    secure,
    requireTLS: !isLocal,
    ignoreTLS: isLocal,
    tls: verified(env),
    ...(url.username && { auth: { user: unescape(url.username), pass: unescape(url.password) } }),
  };
}

import { execFileSync } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A new self-signed certificate for `names`, as text and as files. */
export function makeCertificate(names = 'DNS:localhost,IP:127.0.0.1') {
  const folder = mkdtempSync(join(tmpdir(), 'twinlatch-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  const [certFile, keyFile] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const request = `req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=test -addext subjectAltName=${names}`;
  execFileSync('openssl', [...request.split(' '), '-out', certFile, '-keyout', keyFile], { stdio: 'pipe' });
  return { certFile, keyFile, cert: readFileSync(certFile), key: readFileSync(keyFile) };
}

/** A real SMTP server on a free port. `options` are smtp-server's. Call `next` before the mail is sent. */
export async function startMailServer(options) {
  const inbox = new EventEmitter();
  const smtp = new SMTPServer({
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const [, ...body] = (await text(stream)).split('\r\n\r\n');
      inbox.emit('mail', { to: envelope.rcptTo[0].address, text: body.join('\n\n').replaceAll('=\r\n', '') });
      done();
    },
    ...options,
  });
  // A client that turns the certificate down is an error here, and what some tests expect.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    port: smtp.server.address().port,
    next: async () => (await once(inbox, 'mail', { signal: AbortSignal.timeout(60_000) }))[0],
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

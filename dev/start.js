// npm run dev: the server with the demo hospital, and the app for browsers and phones.
import { createServer } from 'node:http';
import { networkInterfaces } from 'node:os';
import qrcode from 'qrcode';
import { readPort } from '../backend/src/config/settings.js';
import { runCommand } from '../backend/src/lib/command.js';
import { drain, listen } from '../backend/src/lib/listen.js';
import { DEMO_USERS } from './demo/index.js';
import { startBundler, warmUp } from './lib/bundler.js';
import { localOrigins, startDevServer } from './lib/devServer.js';

/** This computer's address as a phone on the same network would reach it. */
const networkAddress = () =>
  Object.entries(networkInterfaces())
    .filter(([name]) => !/^(docker|br-|bridge|veth|virbr|vmnet|utun|tun)/i.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

async function freePort(setting, fallback, host) {
  const port = readPort(process.env, setting, fallback);
  const probe = createServer();
  await listen(probe, { port, host }, setting);
  await drain(probe);
  return port;
}

await runCommand(async () => {
  const chosen = ['0.0.0.0', '::'].includes(process.env.HOST) ? null : process.env.HOST;
  const address = chosen || networkAddress() || '127.0.0.1';
  const loopbackOnly = ['localhost', '127.0.0.1'].includes(address);
  const host = loopbackOnly ? '127.0.0.1' : undefined;
  const apiPort = await freePort('PORT', undefined, host);
  const appPort = await freePort('APP_PORT', 8081, host);
  const app = {
    origins: localOrigins(appPort),
    browserUrl: `http://localhost:${appPort}`,
    phoneUrl: `exp://${address}:${appPort}`,
  };

  const apiUrl = await startDevServer({ host, logLevel: 'warn', app });
  console.log('Building the app. The first time takes about a minute.');
  startBundler({
    port: appPort,
    loopbackOnly,
    env: {
      API_URL: `http://${address}:${apiPort}`,
      WEB_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
    },
  });
  await warmUp(app.browserUrl);

  const [nurse] = DEMO_USERS;
  if (process.stdout.isTTY)
    console.log(await qrcode.toString(app.phoneUrl, { type: 'terminal', small: true }));
  console.log(`
Twinlatch is running. Ctrl-C stops it.

  In a browser             ${app.browserUrl}
  On a phone, in Expo Go   ${app.phoneUrl}
  Mailbox and demo PINs    ${apiUrl}/dev

Sign in as ${nurse.email} (PIN ${nurse.pin}). Her code will show here and in the mailbox.
`);
});

import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const FRONTEND = new URL('../../frontend/', import.meta.url);
const EXPO = fileURLToPath(import.meta.resolve('expo/bin/cli'));

/** Starts Expo's dev server. It and this process end together, whichever goes first. */
export function startBundler({ port, loopbackOnly, env }) {
  const flags = ['--port', port, ...(loopbackOnly ? ['--localhost'] : [])];
  const bundler = spawn(process.execPath, [EXPO, 'start', '--go', ...flags], {
    cwd: FRONTEND,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // Given the terminal itself, it would clear the screen and offer keys that it cannot read.
  bundler.stdout.pipe(process.stdout);
  bundler.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => bundler.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => bundler.kill());
}

/** Has the web bundle made, so that the first visit is not a minute of blank page. */
export async function warmUp(url) {
  let page;
  while (!page) page = await fetch(url).catch(() => sleep(250));
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (script) await (await fetch(new URL(script, url))).arrayBuffer();
}

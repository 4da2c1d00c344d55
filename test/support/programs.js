import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { waitUntil } from './waitUntil.js';

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs a Node program with `env` as its only settings, and ends it with the test `t`. */
export function runProgram(t, args, { env, cwd = new URL('../..', import.meta.url) }) {
  const child = spawn(process.execPath, args, { cwd, env: { PATH: process.env.PATH, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  t.after(() => stop('SIGKILL'));

  async function printed(pattern) {
    await waitUntil(() => pattern.test(output) || child.exitCode !== null, 180_000);
    if (!pattern.test(output))
      throw new Error(`It ended without printing ${pattern}:\n${(await ended).output}`);
  }
  return { ended, printed, stop };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { freePort } from '../../support/programs.js';

const PRODUCTION_ENTRY = fileURLToPath(new URL('../../../backend/server.js', import.meta.url));

/** Starts the production server as a child process, and calls `onLog` with each log entry above level info. */
export async function startServerProcess(env, onLog) {
  const port = await freePort();
  const child = spawn(process.execPath, [PRODUCTION_ENTRY], {
    env: { ...env, HOST: '127.0.0.1', PORT: port },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.on('exit', killChild);
  const exited = once(child, 'exit').finally(() => process.off('exit', killChild));

  await new Promise((resolve, reject) => {
    exited.then(([code]) => reject(new Error(`The server exited with code ${code} before it listened.`)));
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Listening on port')) resolve();
      if (!line.includes('"level":"info"')) onLog(line);
    });
  });

  return {
    url: `http://127.0.0.1:${port}`,
    /** True if the process exited by itself, not by a signal. */
    hasCrashed: () => child.exitCode !== null,
    sendSignal: (signal) => child.kill(signal),
    async kill() {
      killChild();
      await exited;
    },
  };
}

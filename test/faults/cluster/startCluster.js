import assert from 'node:assert/strict';
import { Agent, request } from 'undici';
import { startServer } from '../../support/server.js';
import { startMailServer } from '../../support/tls.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { startServerProcess } from './serverProcess.js';

const INSTANCE_COUNT = 2;

/**
 * Starts two production server processes that reach one throwaway database through a proxy.
 * `control` is an in-process server with a direct connection, for fixtures and checks. It gets no faults.
 */
export async function startCluster() {
  const [control, mailServer] = await Promise.all([
    startServer(),
    startMailServer({ disabledCommands: ['STARTTLS', 'AUTH'] }),
  ]);
  const proxy = await startDatabaseProxy(control.database.url);
  const { tokens } = control.newContext();
  const dispatcher = new Agent();
  const logLines = [];
  const env = {
    DATABASE_URL: proxy.url,
    PUBLIC_URL: 'https://twinlatch.example.test',
    TRUSTED_PROXIES: '127.0.0.1',
    SMTP_URL: `smtp://127.0.0.1:${mailServer.port}`,
    MAIL_FROM: 'twinlatch@example.test',
    TOKEN_SECRET: control.settings.tokenSecret,
    PIN_PEPPER: control.settings.pinPepper,
    RATE_LIMIT_PER_MINUTE: control.settings.rateLimitPerMinute,
  };
  const startInstance = async () => ({
    ...(await startServerProcess(env, (line) => logLines.push(line))),
    activeRequestCount: 0,
  });
  const instances = await Promise.all(Array.from({ length: INSTANCE_COUNT }, startInstance));
  let requestCount = 0;

  /** Posts `body` as `actor` to the instances in turn. Returns null if the connection failed. */
  async function postJson(actor, path, body) {
    requestCount += 1;
    const instance = instances[requestCount % INSTANCE_COUNT];
    const headers = {
      authorization: `Bearer ${tokens.sign(actor.session, new Date())}`,
      'content-type': 'application/json',
      'x-forwarded-proto': 'https',
    };
    const options = { dispatcher, method: 'POST', headers, body: JSON.stringify(body) };
    instance.activeRequestCount += 1;
    try {
      const response = await request(instance.url + path, options);
      return { status: response.statusCode, body: await response.body.json() };
    } catch {
      assert.ok(!instance.hasCrashed(), 'A server process crashed.');
      return null;
    } finally {
      instance.activeRequestCount -= 1;
    }
  }

  async function killAndRestart(instance) {
    await instance.kill();
    instances[instances.indexOf(instance)] = await startInstance();
  }

  async function stop() {
    await Promise.all(instances.map((instance) => instance.kill()));
    proxy.stop();
    await Promise.all([dispatcher.destroy(), mailServer.stop(), control.stop()]);
  }

  return { control, proxy, instances, logLines, postJson, killAndRestart, stop };
}

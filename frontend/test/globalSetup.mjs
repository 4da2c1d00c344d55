// Starts a real server with the demo hospital for each platform, and writes what screens.test.js needs to a file.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findUserByEmail } from '../../backend/src/models/users.js';
import { openSession } from '../../backend/src/services/sessions.js';
import { findDemoRecords, getDemoUser } from '../../test/screens/records.js';
import { VIEWS } from '../../test/screens/views.js';
import { startDemoServers } from '../../test/support/demoServers.js';

async function createFixture(server) {
  const records = await findDemoRecords(server);
  const paramsByView = {};
  const sessionsByLogin = {};
  for (const { name, login, params } of VIEWS.filter((view) => view.login)) {
    paramsByView[name] = await params?.(records);
    const user = await findUserByEmail(server.db, getDemoUser(login).email);
    sessionsByLogin[login] ??= await openSession(server.newContext(), user.id, { locksWhenIdle: false });
  }
  return { url: server.url, records, paramsByView, sessionsByLogin };
}

export default async function setUpDemoServers() {
  // Some views write records, so the platforms cannot share a database.
  const [iosServer, androidServer] = await startDemoServers(2);
  const directory = await mkdtemp(join(tmpdir(), 'twinlatch-jest-'));
  globalThis.stopDemoServers = () =>
    Promise.all([iosServer.stop(), androidServer.stop(), rm(directory, { recursive: true })]);

  const fixtures = { ios: await createFixture(iosServer), android: await createFixture(androidServer) };
  process.env.DEMO_FIXTURES_PATH = join(directory, 'fixtures.json');
  await writeFile(process.env.DEMO_FIXTURES_PATH, JSON.stringify(fixtures));
}

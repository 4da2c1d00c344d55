// An invented hospital, made through the real API on a clock that starts some weeks ago.
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:http';
import { isTimeZone } from '@twinlatch/rules';
import { createContexts } from '../../backend/src/context.js';
import { createApp } from '../../backend/src/createApp.js';
import { createLog } from '../../backend/src/lib/log.js';
import { installMessageClasses } from '../../backend/src/lib/messageClasses.js';
import { endSessionsOf, markSignedIn } from '../../backend/src/models/sessions.js';
import { inviteUser } from '../../backend/src/services/users.js';
import { actAs } from '../lib/actAs.js';
import { createCatalog } from './catalog.js';
import { DEMO_USERS, WARD_NAMES } from './people.js';
import { seededRandom } from './random.js';
import { createTimeline } from './timeline.js';
import { furnishWard } from './ward.js';

export { DEMO_USERS };

const STORIES = new URL('stories/', import.meta.url);

/** The wards keep this computer's time, so that their clocks agree with the reader's. */
function localTimeZone() {
  const { timeZone = '' } = new Intl.DateTimeFormat().resolvedOptions();
  return isTimeZone(timeZone) ? timeZone : 'UTC';
}

async function openHospital(server, { day }) {
  const { admin: first, ...others } = Object.fromEntries(
    DEMO_USERS.map((user) => [user.email.split('@')[0], user]),
  );
  const details = ({ name, email, role }, wardIds) => ({ name, email, role, ward_ids: wardIds });
  const admin = await actAs(server, await inviteUser(server.newContext(), details(first, [])), first.pin);

  const bare = [];
  for (const [key, name] of Object.entries(WARD_NAMES))
    bare.push({ key, ...(await admin.post('/wards', { name, time_zone: server.timeZone })) });

  const people = { admin };
  for (const [key, user] of Object.entries(others)) {
    const wardIds = bare.filter(({ name }) => user.wards.includes(name)).map(({ id }) => id);
    people[key] = await actAs(server, await admin.post('/users', details(user, wardIds)), user.pin);
  }

  const items = await createCatalog(people.rania, day);
  const wards = [];
  for (const ward of bare) wards.push(await furnishWard(ward, { people, items, day }));
  const [surgical, medical] = wards;
  return { people, items, wards, surgical, medical, patients: {} };
}

/**
 * Fills an empty, migrated database. Every file in stories/ exports `plan(demo)`, which puts that
 * feature's steps on the timeline; the steps of all of them are then played in the order of their times.
 * `excludedStories` lists the file names of stories to skip.
 */
export async function loadDemo({
  db,
  settings,
  log,
  now = new Date(),
  timeZone = localTimeZone(),
  excludedStories = [],
}) {
  log.info('Making the demo hospital, with five weeks of history.');
  const timeline = createTimeline(now, timeZone);
  const parts = {
    db,
    settings: { ...settings, rateLimitPerMinute: 1_000_000 },
    log: createLog('error'),
    clock: timeline.tick,
    mailer: { send: async () => {} },
  };
  const app = createApp(parts);
  const http = createServer(installMessageClasses(app), app).listen(0, '127.0.0.1');
  await once(http, 'listening');
  try {
    const url = `http://127.0.0.1:${http.address().port}`;
    const server = { db, url, timeZone, clock: timeline.calendar.now, newContext: createContexts(parts) };
    const hospital = await openHospital(server, timeline.calendar);
    for (const file of readdirSync(STORIES).sort()) {
      if (!file.endsWith('.js') || excludedStories.includes(file)) continue;
      const { plan } = await import(new URL(file, STORIES));
      await plan({ ...hospital, ...timeline.calendar, random: seededRandom(file) });
    }
    await timeline.play();
    for (const person of Object.values(hospital.people)) {
      if (person.pin) await markSignedIn(db, person.id, server.clock());
      await endSessionsOf(db, person.id, now);
    }
  } finally {
    http.close();
    http.closeAllConnections();
  }
}

import { openDatabase } from '../../backend/src/lib/database.js';
import { createLog } from '../../backend/src/lib/log.js';
import { loadDemo } from '../../dev/demo/index.js';
import { copyDatabase, startServer, throwawayDatabase } from './server.js';

// The PIN hashes in a copied database are valid only with the pepper that they were made with.
const SECRETS = { tokenSecret: 'test token secret', pinPepper: 'test PIN pepper' };

async function loadDemoInto(database) {
  const log = createLog('error');
  const db = openDatabase({ connectionString: database.url }, log);
  const settings = { ...SECRETS, publicUrl: 'http://127.0.0.1', appOrigins: [] };
  // The routine rounds take most of the load time, and no view needs them.
  await loadDemo({ db, log, settings, excludedStories: ['rounds.js'] }).finally(() => db.close());
}

/** Starts `serverCount` servers, each on its own copy of the demo hospital. The demo is loaded only once. */
export async function startDemoServers(serverCount) {
  const template = await throwawayDatabase();
  try {
    await loadDemoInto(template);
    const servers = [];
    while (servers.length < serverCount) {
      servers.push(await startServer({ settings: SECRETS, database: await copyDatabase(template.name) }));
    }
    return servers;
  } finally {
    await template.drop();
  }
}

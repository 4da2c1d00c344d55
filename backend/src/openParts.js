import { SetupError } from './lib/command.js';
import { openDatabase } from './lib/database.js';
import { createLog } from './lib/log.js';
import { createMailer } from './lib/mailer.js';
import { migrate } from './lib/migrate.js';
import { checkHealth } from './services/health.js';

/** What the production server and the operator's commands run on, with the database brought up to date. */
export async function openParts(settings) {
  const log = createLog(settings.logLevel);
  const db = openDatabase(settings.database, log);
  await checkHealth({ db }).catch((error) => {
    throw new SetupError(`The database at DATABASE_URL cannot be used: ${error.message || error.code}`);
  });
  for (const { name } of await migrate(settings.database, log)) log.info(`Migrated: ${name}`);
  return { db, mailer: createMailer(settings), settings, log };
}

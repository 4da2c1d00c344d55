import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Brings the database up to date. `connection` holds pg's options. Instances that start together take turns. */
export const migrate = (connection, log) =>
  runner({
    databaseUrl: connection,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => log.debug(message),
  });

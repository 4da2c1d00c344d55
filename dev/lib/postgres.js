import pg from 'pg';
import { SetupError } from '../../backend/src/lib/command.js';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/twinlatch_dev';

/** The address of another database on the server at DATABASE_URL. */
export function databaseUrl(name) {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Turns a failure to connect into what to do about it. */
export function explainAway(error) {
  if (error instanceof SetupError) throw error;
  throw new SetupError(
    `PostgreSQL could not be used (${error.message || error.code}). Start it, or set DATABASE_URL to a server ` +
      'where you may create databases, such as postgres://user:password@localhost:5432/twinlatch_dev',
  );
}

/** Runs one statement on a database, by default the server's maintenance one. */
export async function administer(statement, database = 'postgres') {
  const client = new pg.Client({
    connectionString: databaseUrl(database),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch(explainAway);
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export const createDatabase = (name, template = 'template0') =>
  administer(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  );

export const dropDatabase = (name) =>
  administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);

import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/twinlatch_dev';

/** The address of another database on the server at DATABASE_URL. */
export function databaseUrl(name) {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs one statement on the server's maintenance database. */
export async function administer(statement) {
  const client = new pg.Client({
    connectionString: databaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export const createDatabase = (name) =>
  administer(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);

export const dropDatabase = (name) =>
  administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);

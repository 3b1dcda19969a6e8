import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost/turas';
const EXAMPLE_DATABASE_URL = 'postgres://USER:PASSWORD@localhost/turas';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_CODE = '3D000';

/** Returns `DATABASE_URL` with libpq's default user, and with `databaseName` if given. */
export function getDatabaseUrl(databaseName?: string): URL {
  const text = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(text) || !URL.canParse(text)) {
    throw new Error(`DATABASE_URL must have the form ${EXAMPLE_DATABASE_URL}`);
  }
  const url = new URL(text);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = databaseName ?? url.pathname;
  return url;
}

async function executeSql(databaseUrl: URL, sql: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(sql);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL at ${databaseUrl.host} is not usable (${message || code}). Start it, or set DATABASE_URL=${EXAMPLE_DATABASE_URL} to a role with CREATEDB.`,
      { cause },
    );
  } finally {
    await client.end();
  }
}

function getQuotedName(databaseUrl: URL): string {
  return escapeIdentifier(decodeURIComponent(databaseUrl.pathname.slice(1)));
}

export async function createDatabaseIfMissing(databaseUrl: URL): Promise<void> {
  try {
    await executeSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    const { cause } = error as Error;
    if (!(
      cause instanceof DatabaseError && cause.code === UNKNOWN_DATABASE_CODE
    )) {
      throw error;
    }
    await executeSql(
      getDatabaseUrl('postgres'),
      `CREATE DATABASE ${getQuotedName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

/** Nothing may be connected to `sourceUrl`. */
export async function copyDatabase(
  sourceUrl: URL,
  targetUrl: URL,
): Promise<void> {
  await executeSql(
    getDatabaseUrl('postgres'),
    `CREATE DATABASE ${getQuotedName(targetUrl)} TEMPLATE ${getQuotedName(sourceUrl)}`,
  );
}

export async function dropDatabase(databaseUrl: URL): Promise<void> {
  await executeSql(
    getDatabaseUrl('postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`,
  );
}

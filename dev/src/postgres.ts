import os from 'node:os';
import { ConfigurationError, getErrorMessage } from '@kikir/server/errors';
import { loadEnvironment } from '@kikir/server/settings';
import pg from 'pg';

const MAINTENANCE_DATABASE = 'postgres';
const CONNECTION_TIMEOUT_MS = 5_000;
const LOGIN_HINT =
  'set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT to a role that may create databases.';

let serverUrlPromise: Promise<string> | undefined;

function replaceDatabaseName(serverUrl: string, databaseName: string): string {
  const url = new URL(serverUrl);
  url.pathname = databaseName;
  return url.href;
}

/** DATABASE_URL, or else the passwordless logins of usual local installations. */
function listCandidateUrls(): string[] {
  const configuredUrl = loadEnvironment().DATABASE_URL?.trim();
  if (configuredUrl) {
    return [configuredUrl];
  }
  const username = encodeURIComponent(os.userInfo().username);
  return [
    `postgres://${username}@localhost`,
    `postgres://${username}@localhost?host=/var/run/postgresql`,
    'postgres://postgres@localhost',
  ];
}

async function runMaintenanceQuery(
  serverUrl: string,
  sql: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(serverUrl, MAINTENANCE_DATABASE),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

async function findServerUrl(): Promise<string> {
  const errors: unknown[] = [];
  for (const serverUrl of listCandidateUrls()) {
    try {
      await runMaintenanceQuery(serverUrl, 'SELECT 1');
      return serverUrl;
    } catch (error) {
      errors.push(error);
    }
  }
  throw new ConfigurationError(
    `Cannot connect to PostgreSQL: ${getErrorMessage(errors[0])}\nStart it, or ${LOGIN_HINT}`,
  );
}

function getServerUrl(): Promise<string> {
  serverUrlPromise ??= findServerUrl();
  return serverUrlPromise;
}

/**
 * Creates the database unless it exists, and returns its URL. Only the host and
 * login of DATABASE_URL are used, so the database that it names is never touched.
 */
export async function ensureDatabase(name: string): Promise<string> {
  const serverUrl = await getServerUrl();
  const { rowCount } = await runMaintenanceQuery(
    serverUrl,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(
      serverUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    ).catch((error: unknown) => {
      throw new ConfigurationError(
        `Cannot create the database ${name}: ${getErrorMessage(error)}\nGrant CREATEDB, or ${LOGIN_HINT}`,
      );
    });
  }
  return replaceDatabaseName(serverUrl, name);
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(
    await getServerUrl(),
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`,
  );
}

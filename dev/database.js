import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

import { OperatorError } from '../server/OperatorError.js';
import { loadEnvironment, parseConfig } from '../server/config.js';
import { assertConnectable, createPool } from '../server/db/pool.js';

const DEFAULT_PORT = '5432';
// Debian and its derivatives use the first. Homebrew and Postgres.app use the second.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const MAINTENANCE_DATABASE = 'postgres';
const INSUFFICIENT_PRIVILEGE = '42501';
const SETUP_ADVICE = [
  'Start PostgreSQL and give your user a role that can create databases. On Debian or Ubuntu:',
  '  sudo -u postgres createuser --createdb "$(whoami)"',
  'To use another server or role, set DATABASE_URL, such as postgres://user:secret@host/postgres',
].join('\n');

// psql defaults to the Unix socket and the operating system's user. pg defaults to TCP and $USER.
function getLocalServerUrl({ PGHOST, PGPORT, PGUSER }) {
  const port = PGPORT || DEFAULT_PORT;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${port}`)
  );
  const host = encodeURIComponent(PGHOST || socketDirectory || 'localhost');
  const user = encodeURIComponent(PGUSER || userInfo().username);
  return `postgres://${user}@${host}:${port}`;
}

/** Returns the URL of the database `name` on the server at DATABASE_URL, or else the local one. */
export function getDatabaseUrl(name) {
  const env = loadEnvironment();
  const { databaseUrl } = parseConfig({ DATABASE_URL: env.DATABASE_URL || getLocalServerUrl(env) });
  // `URL` rejects the empty host in "postgres://user@/name?host=/socket". The parameter still wins.
  const url = new URL(databaseUrl.replace('@/', '@localhost/'));
  url.pathname = `/${name}`;
  return url.href;
}

async function withServer(runQueries) {
  const pool = createPool(getDatabaseUrl(MAINTENANCE_DATABASE));
  try {
    await assertConnectable(pool, SETUP_ADVICE);
    await runQueries(pool);
  } catch (error) {
    if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new OperatorError(`PostgreSQL refused: ${error.message}\n${SETUP_ADVICE}`);
  } finally {
    await pool.end();
  }
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function createDatabase(name) {
  await withServer(async (pool) => {
    const { rowCount } = await pool.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount > 0) return;
    // The server's default encoding can be SQL_ASCII, and only template0 allows another.
    await pool.query(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`
    );
  });
  return getDatabaseUrl(name);
}

/** Drops the database `name` if it exists, closing this role's connections to it. */
export async function dropDatabase(name) {
  await withServer(async (pool) => {
    // WITH (FORCE) fails for an ordinary role while an autovacuum worker is connected.
    // A plain DROP stops that worker itself, and waits for the terminated sessions to exit.
    await pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = $1 AND usename = current_user`,
      [name]
    );
    await pool.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
  });
}

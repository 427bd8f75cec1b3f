import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { OperatorError } from '../OperatorError.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const MIGRATIONS_TABLE = 'migrations';

/** Applies the pending migrations in one transaction, and returns their names. */
export async function applyMigrations(pool) {
  // Loading this takes about 0.2 s, which the server and the other commands need not spend.
  const { runner } = await import('node-pg-migrate');
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: MIGRATIONS_TABLE,
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return migrations.map((migration) => migration.name);
  } catch (error) {
    // node-pg-migrate appends a stack to the message.
    throw new OperatorError(`No migration was applied. ${error.message.split('\n')[0]}`);
  } finally {
    client.release();
  }
}

async function listAppliedMigrations(db) {
  const table = await db.query('SELECT to_regclass($1) AS name', [MIGRATIONS_TABLE]);
  if (table.rows[0].name === null) return [];
  const { rows } = await db.query(`SELECT name FROM ${MIGRATIONS_TABLE}`);
  return rows.map((row) => row.name);
}

/** Throws an OperatorError if the database lacks a migration. */
export async function assertMigrated(db) {
  const appliedNames = await listAppliedMigrations(db);
  const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => path.basename(fileName, '.sql'))
    .filter((name) => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new OperatorError(
      `The database has pending migrations: ${pendingNames.join(', ')}\n` +
        'Run: npm run admin -- migrate'
    );
  }
}

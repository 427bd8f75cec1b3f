import { loadEnvironment, parseConfig } from '../config.js';
import { assertMigrated } from '../db/migrations.js';
import { assertConnectable, createPool } from '../db/pool.js';

const DEVELOPMENT_ADVICE = 'For the database of npm run dev, use npm run dev:admin instead.';

async function openDatabase({ requiresMigrations }) {
  try {
    const pool = createPool(parseConfig(loadEnvironment()).databaseUrl);
    await assertConnectable(pool);
    if (requiresMigrations) await assertMigrated(pool);
    return pool;
  } catch (error) {
    error.message += `\n${DEVELOPMENT_ADVICE}`;
    throw error;
  }
}

/** Runs `runCommand(pool)` on the database at DATABASE_URL, then closes the pool. */
export async function withDatabase(runCommand, { requiresMigrations = true } = {}) {
  const pool = await openDatabase({ requiresMigrations });
  try {
    return await runCommand(pool);
  } finally {
    await pool.end();
  }
}

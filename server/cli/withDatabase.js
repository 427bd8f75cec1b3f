import { loadEnvironment, parseConfig } from '../config.js';
import { assertMigrated } from '../db/migrations.js';
import { assertConnectable, createPool } from '../db/pool.js';

/** Runs `runCommand(pool)` on the database at DATABASE_URL, then closes the pool. */
export async function withDatabase(runCommand, { requiresMigrations = true } = {}) {
  const pool = createPool(parseConfig(loadEnvironment()).databaseUrl);
  try {
    await assertConnectable(pool);
    if (requiresMigrations) await assertMigrated(pool);
    return await runCommand(pool);
  } finally {
    await pool.end();
  }
}

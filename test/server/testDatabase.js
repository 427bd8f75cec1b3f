import { randomBytes } from 'node:crypto';

import { createDatabase, dropDatabase } from '../../dev/database.js';
import { applyMigrations } from '../../server/db/migrations.js';
import { createPool } from '../../server/db/pool.js';

/** Creates a throwaway database with no rows. Call `drop` when the test ends. */
export async function createTestDatabase({ isMigrated = true } = {}) {
  const name = `yau_lok_test_${randomBytes(8).toString('hex')}`;
  const url = await createDatabase(name);
  const pool = createPool(url);
  // Tests never crash PostgreSQL, so a commit need not wait for a busy disk.
  await pool.query(`ALTER DATABASE ${name} SET synchronous_commit = off`);
  if (isMigrated) await applyMigrations(pool);

  async function dropTestDatabase() {
    await pool.end();
    await dropDatabase(name);
  }

  return { url, pool, drop: dropTestDatabase };
}

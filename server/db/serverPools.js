import { createPool } from './pool.js';

const SHORT_TIMEOUTS = { connectionTimeoutMs: 2000, queryTimeoutMs: 2000 };
const LONG_TIMEOUTS = { connectionTimeoutMs: 5000, queryTimeoutMs: 30_000 };

/** Creates one pool per kind of work, so that a burst of one kind cannot starve another. */
export function createServerPools(databaseUrl) {
  return {
    // Reads the live state for each snapshot.
    refresh: createPool(databaseUrl, { ...SHORT_TIMEOUTS, maxConnections: 1 }),
    // Reads the network after an import, and prunes old rows.
    bulk: createPool(databaseUrl, { ...LONG_TIMEOUTS, maxConnections: 2 }),
    reports: createPool(databaseUrl, { ...SHORT_TIMEOUTS, maxConnections: 8 }),
    diagnostics: createPool(databaseUrl, { ...SHORT_TIMEOUTS, maxConnections: 4 }),
  };
}

export async function closePools(pools) {
  await Promise.all(Object.values(pools).map((pool) => pool.end()));
}

import { createPool } from './pool.js';

const BULK_QUERY_TIMEOUT_MS = 30_000;

/** Creates one pool per kind of work, so that a burst of one kind cannot starve another. */
export function createServerPools({ databaseUrl, databaseTimeoutMs }) {
  const timeouts = { connectionTimeoutMs: databaseTimeoutMs, queryTimeoutMs: databaseTimeoutMs };
  return {
    // Reads the live state for each snapshot.
    refresh: createPool(databaseUrl, { ...timeouts, maxConnections: 1 }),
    // Reads everything at start-up and the network after an import, and prunes old rows.
    bulk: createPool(databaseUrl, { queryTimeoutMs: BULK_QUERY_TIMEOUT_MS, maxConnections: 2 }),
    reports: createPool(databaseUrl, { ...timeouts, maxConnections: 8 }),
    diagnostics: createPool(databaseUrl, { ...timeouts, maxConnections: 4 }),
  };
}

export async function closePools(pools) {
  await Promise.all(Object.values(pools).map((pool) => pool.end()));
}

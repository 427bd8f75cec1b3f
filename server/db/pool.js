import pg from 'pg';

import { OperatorError } from '../OperatorError.js';

const DEFAULT_CONNECTION_TIMEOUT_MS = 10_000;
const DEFAULT_QUERY_TIMEOUT_MS = 120_000;

// A lost connection also rejects the query that uses it, and the pool drops the client.
// Without a listener, the client's "error" event would end the process.
function ignoreConnectionError() {}

/** Creates a connection pool. The default timeouts suit commands such as an import. */
export function createPool(
  databaseUrl,
  {
    connectionTimeoutMs = DEFAULT_CONNECTION_TIMEOUT_MS,
    queryTimeoutMs = DEFAULT_QUERY_TIMEOUT_MS,
    maxConnections,
  } = {}
) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: connectionTimeoutMs,
    // pg enforces this one, so it also applies when PostgreSQL does not answer.
    query_timeout: queryTimeoutMs,
    // PostgreSQL enforces these two, so an unreachable client does not keep its locks.
    statement_timeout: queryTimeoutMs,
    idle_in_transaction_session_timeout: queryTimeoutMs,
    // A connection to a server that does not answer never finishes closing.
    allowExitOnIdle: true,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}

/** Runs `runQueries(client)` in one transaction, and returns its result after the commit. */
export async function withTransaction(pool, runQueries) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await runQueries(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back. ROLLBACK would wait on a server that does not answer.
    client.release(error);
    throw error;
  }
}

/** Throws an OperatorError that ends with `advice` if the database refuses a connection. */
export async function assertConnectable(
  pool,
  advice = 'Check that it is running, and the host, database, user and password in DATABASE_URL.'
) {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    // A host with several addresses fails with an AggregateError, whose message is empty.
    const reason = error.message || error.code;
    throw new OperatorError(`Cannot connect to PostgreSQL: ${reason}\n${advice}`);
  }
}

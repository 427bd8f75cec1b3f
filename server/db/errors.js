import pg from 'pg';

// https://www.postgresql.org/docs/current/errcodes-appendix.html
const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only transaction, as on a standby
  '25P03', // idle-in-transaction timeout
  '28', // invalid authorization
  '3D', // unknown database
  '53', // insufficient resources
  '55', // database closed to connections, or lock timeout
  '57', // shutdown, start-up or statement timeout
];
// pg gives its own connection and timeout errors no code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|Query read timeout|timeout exceeded|Client .* not queryable)/;

/** Tells an outage or overload of PostgreSQL from a defect in a query or in its caller. */
export function isDatabaseUnavailable(error) {
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PREFIXES.some((prefix) => error.code.startsWith(prefix));
  }
  // A host with several addresses fails with an AggregateError of socket errors.
  const isSocketError = (error.errors?.[0] ?? error).syscall !== undefined;
  return isSocketError || UNAVAILABLE_MESSAGE_PATTERN.test(error.message);
}

/** Returns log fields for a failed operation: the cause of an outage, or else the stack. */
export function describeFailure(error) {
  return isDatabaseUnavailable(error) ? { outage: error.code ?? error.message } : { err: error };
}

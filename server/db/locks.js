/** Waits for the advisory lock `name`, and holds it until the transaction of `client` ends. */
export async function acquireTransactionLock(client, name) {
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
}

/** Returns a number that changes with every committed write to the network or the content. */
export async function readDataVersion(db) {
  const { rows } = await db.query('SELECT version FROM data_version');
  return Number(rows[0].version);
}

/** Blocks other writers of the network and the content until the client's transaction ends. */
export async function lockDataVersion(client) {
  await client.query('SELECT FROM data_version FOR UPDATE');
}

import { createHash, randomBytes } from 'node:crypto';

// 128 random bits cannot be guessed, so a fast unsalted hash is enough to store them.
const TOKEN_BYTES = 16;

export function hashToken(token) {
  return createHash('sha256').update(token).digest('hex');
}

/**
 * Registers a vehicle, or gives a revoked one a new token. Only the token's hash is stored.
 * Returns the token, or null if the vehicle already has one.
 */
export async function addVehicle(db, { vehicleId, routeId }) {
  const token = randomBytes(TOKEN_BYTES).toString('hex');
  const { rowCount } = await db.query(
    `INSERT INTO vehicles (id, route_id, token_hash) VALUES ($1, $2, $3)
     ON CONFLICT (id) DO UPDATE SET route_id = excluded.route_id, token_hash = excluded.token_hash
     WHERE vehicles.token_hash IS NULL`,
    [vehicleId, routeId, hashToken(token)]
  );
  return rowCount > 0 ? token : null;
}

/** Revokes a vehicle's token and deletes its position. Returns false for an unknown vehicle. */
export async function revokeVehicle(db, vehicleId) {
  const { rowCount } = await db.query('UPDATE vehicles SET token_hash = NULL WHERE id = $1', [
    vehicleId,
  ]);
  if (rowCount === 0) return false;
  await db.query('DELETE FROM vehicle_states WHERE vehicle_id = $1', [vehicleId]);
  return true;
}

export async function listVehicles(db) {
  const { rows } = await db.query(
    `SELECT id, route_id AS "routeId", token_hash IS NULL AS "isRevoked",
            last_report_at AS "lastReportAt"
     FROM vehicles ORDER BY id`
  );
  return rows;
}

export async function listTokenHashes(db) {
  const { rows } = await db.query('SELECT token_hash FROM vehicles WHERE token_hash IS NOT NULL');
  return rows.map((row) => row.token_hash);
}

/**
 * Records that a token was used, which locks its vehicle until the transaction ends.
 * Returns { vehicleId, routeId }, or null if no vehicle has that token.
 */
export async function recordTokenUse(client, tokenHash, nowMs) {
  const { rows } = await client.query(
    `UPDATE vehicles SET last_report_at = $2 WHERE token_hash = $1
     RETURNING id AS "vehicleId", route_id AS "routeId"`,
    [tokenHash, new Date(nowMs)]
  );
  return rows[0] ?? null;
}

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
  const { rowCount } = await db.query(
    `WITH revoked AS (UPDATE vehicles SET token_hash = NULL WHERE id = $1 RETURNING id),
          deleted AS (DELETE FROM vehicle_states WHERE vehicle_id IN (SELECT id FROM revoked))
     SELECT id FROM revoked`,
    [vehicleId]
  );
  return rowCount > 0;
}

/** Returns every registered vehicle. `tokenHash` is null for a revoked one. */
export async function listVehicles(db) {
  const { rows } = await db.query(
    `SELECT id, route_id AS "routeId", token_hash AS "tokenHash", last_report_at AS "lastReportAt"
     FROM vehicles ORDER BY id`
  );
  return rows;
}

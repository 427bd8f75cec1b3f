import { HOUR_MS } from '@yau-lok/domain';

import { acquireTransactionLock } from './locks.js';

/** A silent vehicle's state still holds its departure claims, and identifies repeated reports. */
export const STATE_RETENTION_MS = 6 * HOUR_MS;

export async function listVehicleStates(db) {
  const { rows } = await db.query('SELECT state FROM vehicle_states ORDER BY vehicle_id');
  return rows.map((row) => row.state);
}

/**
 * Locks a route until the transaction ends. Returns the `state` of one vehicle, which can be null
 * or on another route, and the `otherStates` of the route, with only their `claims`.
 */
export async function lockRouteStates(client, { routeId, vehicleId }) {
  await acquireTransactionLock(client, `route:${routeId}`);
  const { rows } = await client.query(
    `SELECT
       (SELECT state FROM vehicle_states WHERE vehicle_id = $2) AS state,
       coalesce(json_agg(json_build_object('claims', state->'claims') ORDER BY vehicle_id), '[]')
         AS "otherStates"
     FROM vehicle_states WHERE route_id = $1 AND vehicle_id <> $2`,
    [routeId, vehicleId]
  );
  return rows[0];
}

export async function saveVehicleState(db, state) {
  await db.query(
    `INSERT INTO vehicle_states (vehicle_id, route_id, state, reported_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (vehicle_id) DO UPDATE
     SET route_id = excluded.route_id, state = excluded.state, reported_at = excluded.reported_at`,
    [state.vehicleId, state.routeId, state, new Date(state.reportedAtMs)]
  );
}

export async function pruneVehicleStates(db, nowMs) {
  await db.query('DELETE FROM vehicle_states WHERE reported_at < $1', [
    new Date(nowMs - STATE_RETENTION_MS),
  ]);
}

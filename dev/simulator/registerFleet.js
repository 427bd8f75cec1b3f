import { addVehicle, revokeVehicle } from '../../server/db/vehicles.js';
import { indexBy } from '../../server/import/collections.js';

/**
 * Gives a new random token to each vehicle that `records` name, as { vehicleId, routeId }, and
 * deletes its stored position. Returns the tokens by vehicle id.
 */
export async function registerFleet(pool, records) {
  const tokensByVehicleId = new Map();
  for (const [vehicleId, { routeId }] of indexBy(records, (record) => record.vehicleId)) {
    await revokeVehicle(pool, vehicleId);
    tokensByVehicleId.set(vehicleId, await addVehicle(pool, { vehicleId, routeId }));
  }
  return tokensByVehicleId;
}

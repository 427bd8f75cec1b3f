import { indexBy } from '../../server/collections.js';
import { addVehicle, revokeVehicle } from '../../server/db/vehicles.js';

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

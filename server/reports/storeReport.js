import { applyReport } from './applyReport.js';
import { insertCompletedTrip } from '../db/completedTrips.js';
import { lockRouteStates, saveVehicleState } from '../db/vehicleStates.js';

/**
 * Applies a report to the stored states, within the transaction of `client`.
 * Returns { discardReason }, which is null if the report was stored.
 */
export async function storeReport(client, { networkIndex, report }) {
  if (!networkIndex.routesById.has(report.routeId)) return { discardReason: 'unknown_route' };

  // Under the route's lock, two processes neither claim one departure nor apply one report twice.
  const { state, otherStates } = await lockRouteStates(client, report);
  const result = applyReport({ networkIndex, state, otherStates, report });
  if (result.state === state) return { discardReason: 'outdated_or_inaccurate' };

  await saveVehicleState(client, result.state);
  for (const trip of result.completedTrips) await insertCompletedTrip(client, trip);
  return { discardReason: null };
}

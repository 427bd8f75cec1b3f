import { pruneCompletedTrips } from './db/completedTrips.js';
import { pruneDiagnostics } from './db/diagnostics.js';
import { describeFailure } from './db/errors.js';
import { pruneVehicleStates } from './db/vehicleStates.js';

/** Deletes the rows that are past retention. A failure is logged, and left to the next call. */
export async function pruneDatabase({ pool, nowMs, logger }) {
  try {
    await pruneVehicleStates(pool, nowMs);
    await pruneCompletedTrips(pool, nowMs);
    await pruneDiagnostics(pool, nowMs);
  } catch (error) {
    logger.error(describeFailure(error), 'Pruning failed');
  }
}

import { findNominalTrip } from './nominalTrips.js';

export function hasEstimatedTimes(estimates) {
  return estimates.some(({ estimatedAtMs }) => estimatedAtMs !== null);
}

// A stop remains only if neither source has passed or skipped it.
function mergeEstimates(operatorEstimates, vehicleEstimates) {
  const [preferred, other] = hasEstimatedTimes(operatorEstimates)
    ? [operatorEstimates, vehicleEstimates]
    : [vehicleEstimates, operatorEstimates];
  const otherStopIndexes = new Set(other.map(({ stopIndex }) => stopIndex));
  return preferred.filter(({ stopIndex }) => otherStopIndexes.has(stopIndex));
}

/**
 * Merges each of a direction's `vehicleTrips` into the operator's update of the same trip, so that
 * no trip is listed twice. Returns the merged `operatorTrips` and the remaining `vehicleTrips`.
 */
export function mergeTripUpdates({ tripUpdates, vehicleTrips, nominalTrips, runTimeMs }) {
  const unmatchedTrips = new Set(vehicleTrips);
  const matchesByUpdate = new Map();

  function matchUpdates(isSameTrip) {
    for (const update of tripUpdates.filter((candidate) => !matchesByUpdate.has(candidate))) {
      const getDeviationMs = (trip) => Math.abs(trip.departureMs - update.departureMs);
      const [match] = [...unmatchedTrips]
        .filter((trip) => getDeviationMs(trip) < runTimeMs && isSameTrip(update, trip))
        .sort((first, second) => getDeviationMs(first) - getDeviationMs(second));
      if (unmatchedTrips.delete(match)) matchesByUpdate.set(update, match);
    }
  }

  function hasSameNominalTrip(update, trip) {
    // A vehicle that is under way is running some other trip than the cancelled one.
    if (update.isExtra || (update.isCanceled && trip.claim)) return false;
    const nominalTrip = findNominalTrip(nominalTrips, update.departureMs);
    return nominalTrip && nominalTrip === findNominalTrip(nominalTrips, trip.departureMs);
  }

  matchUpdates((update, trip) => update.vehicleId === trip.vehicleId);
  matchUpdates(hasSameNominalTrip);

  const operatorTrips = tripUpdates.map((update) => {
    if (!matchesByUpdate.has(update)) return update;
    const { vehicleId, estimates } = matchesByUpdate.get(update);
    return {
      ...update,
      vehicleId: update.vehicleId ?? vehicleId,
      estimates: mergeEstimates(update.estimates, estimates),
    };
  });
  return { operatorTrips, vehicleTrips: [...unmatchedTrips] };
}

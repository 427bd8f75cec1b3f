import { groupBy } from '../collections.js';

function toForecastTrip(forecast, claim) {
  const { vehicleId, directionId, departureMs, estimates } = forecast;
  return {
    vehicleId,
    directionId,
    departureMs: claim?.departureMs ?? departureMs,
    claim,
    estimates,
  };
}

// Without a forecast, the departure keeps its timetable rows at the stops not yet passed.
function toUnforecastTrip(networkIndex, vehicleId, claim) {
  const { directionId, departureMs, nextStopIndex } = claim;
  const { stopIds } = networkIndex.directionsById.get(directionId);
  const estimates = stopIds
    .map((_, stopIndex) => ({ stopIndex, estimatedAtMs: null }))
    .slice(nextStopIndex ?? stopIds.length);
  return { vehicleId, directionId, departureMs, claim, estimates };
}

/**
 * Joins forecasts and claims into { vehicleId, directionId, departureMs, claim, estimates }. A trip
 * that has not departed has no claim. `estimates` lists the stops that the trip will still serve.
 */
export function listVehicleTrips({ networkIndex, vehicleStates, forecasts }) {
  const forecastsByVehicleId = groupBy(forecasts, (forecast) => forecast.vehicleId);
  return vehicleStates.flatMap(({ vehicleId, claims }) => {
    const openClaim = claims.find((claim) => claim.nextStopIndex !== null);
    const forecastTrips = (forecastsByVehicleId.get(vehicleId) ?? []).map((forecast) =>
      toForecastTrip(forecast, forecast.tripId === openClaim?.tripId ? openClaim : undefined)
    );
    const unforecastTrips = claims
      .filter((claim) => !forecastTrips.some((trip) => trip.claim === claim))
      .filter((claim) => networkIndex.directionsById.has(claim.directionId))
      .map((claim) => toUnforecastTrip(networkIndex, vehicleId, claim));
    return [...forecastTrips, ...unforecastTrips];
  });
}

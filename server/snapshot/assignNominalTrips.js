import { hasEstimatedTimes } from './mergeTripUpdates.js';
import { findClaimedTrip, findNominalTrip } from './nominalTrips.js';

function compareDepartures(first, second) {
  return first.departureMs - second.departureMs;
}

/**
 * Gives each live trip of one direction a `nominalTrip`, and no two the same one. Operators name
 * their departures, so they come first, then stored claims, then vehicles that have yet to depart.
 * An extra trip is scheduled from its own start time, with `stopOffsetsSeconds`.
 */
export function assignNominalTrips({
  operatorTrips,
  vehicleTrips,
  nominalTrips,
  stopOffsetsSeconds,
}) {
  const claimedTrips = new Set();
  const nominalTripsByLiveTrip = new Map();

  function assignTrips(liveTrips, findTrip) {
    for (const liveTrip of liveTrips.filter((trip) => !nominalTripsByLiveTrip.get(trip))) {
      const nominalTrip = findTrip(liveTrip);
      claimedTrips.add(nominalTrip);
      nominalTripsByLiveTrip.set(liveTrip, nominalTrip);
    }
  }

  function findNearestTrip({ departureMs, isExtra }) {
    return isExtra ? undefined : findNominalTrip(nominalTrips, departureMs, claimedTrips);
  }

  const departedTrips = vehicleTrips.filter((trip) => trip.claim);
  const upcomingTrips = vehicleTrips.filter((trip) => !trip.claim);
  assignTrips(operatorTrips, (trip) => findClaimedTrip(nominalTrips, trip, claimedTrips));
  assignTrips(operatorTrips.toSorted(compareDepartures), findNearestTrip);
  assignTrips(departedTrips, ({ claim }) => findClaimedTrip(nominalTrips, claim, claimedTrips));
  assignTrips(upcomingTrips.toSorted(compareDepartures), findNearestTrip);

  // Without a nominal trip, a silent or parked vehicle has no timetable times to fall back on.
  const listedVehicleTrips = vehicleTrips.filter(
    (trip) => nominalTripsByLiveTrip.get(trip) || hasEstimatedTimes(trip.estimates)
  );
  return {
    liveTrips: [...operatorTrips, ...listedVehicleTrips].map((trip) => {
      const extraTrip = { departureMs: trip.departureMs, stopOffsetsSeconds, isLastTrip: false };
      return { ...trip, nominalTrip: nominalTripsByLiveTrip.get(trip) ?? extraTrip };
    }),
    unclaimedTrips: nominalTrips.filter((trip) => !claimedTrips.has(trip)),
  };
}

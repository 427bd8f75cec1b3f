import {
  computeScheduledArrivals,
  getScheduledTimeMs,
  isArrivalTimeVisible,
  MAX_LISTED_ARRIVALS,
  SECOND_MS,
  selectNextArrivals,
} from '@yau-lok/domain';

import { assignNominalTrips } from './assignNominalTrips.js';
import { formatInstant } from './formatInstant.js';
import { listVehicleTrips } from './listVehicleTrips.js';
import { mergeTripUpdates } from './mergeTripUpdates.js';
import { groupBy } from '../collections.js';
import { getScheduledTrips, getStopOffsetsSeconds } from '../forecast/schedule.js';

function listStopTimes({ vehicleId, nominalTrip, estimates }) {
  return estimates.map(({ stopIndex, estimatedAtMs }) => ({
    vehicleId,
    nominalTrip,
    stopIndex,
    estimatedAtMs,
  }));
}

function computeEstimatedArrivals({ stopTimes, direction, stopIndex, nowMs }) {
  const fetchedAt = new Date(nowMs).toISOString();
  return stopTimes
    .filter(
      ({ estimatedAtMs }) => estimatedAtMs !== null && isArrivalTimeVisible(estimatedAtMs, nowMs)
    )
    .sort((first, second) => first.estimatedAtMs - second.estimatedAtMs)
    .slice(0, MAX_LISTED_ARRIVALS)
    .map(({ vehicleId, nominalTrip, estimatedAtMs }) => ({
      routeId: direction.routeId,
      directionId: direction.id,
      stopId: direction.stopIds[stopIndex],
      stopIndex,
      scheduledAt: formatInstant(getScheduledTimeMs(nominalTrip, stopIndex)),
      estimatedAt: formatInstant(estimatedAtMs),
      vehicleId,
      isLastTrip: nominalTrip.isLastTrip,
      fetchedAt,
    }));
}

// Three service dates hold up to a thousand trips, which would be sorted again for every stop. None
// is listed that has ended, or that departs after the next three have all reached their last stop.
function selectListableTrips(trips, lastStopIndex, nowMs) {
  const getEndMs = (trip) => getScheduledTimeMs(trip, lastStopIndex);
  const nextTrips = trips.filter((trip) => trip.departureMs >= nowMs).slice(0, MAX_LISTED_ARRIVALS);
  const horizonMs = Math.max(nowMs, ...nextTrips.map(getEndMs));
  return trips.filter(
    (trip) => trip.departureMs <= horizonMs && isArrivalTimeVisible(getEndMs(trip), nowMs)
  );
}

function buildDirectionArrivals({ networkIndex, direction, vehicleTrips, tripUpdates, nowMs }) {
  const nominalTrips = getScheduledTrips(networkIndex, direction, nowMs);
  const stopOffsetsSeconds = getStopOffsetsSeconds(networkIndex, direction, nowMs);
  const runTimeMs = stopOffsetsSeconds.at(-1) * SECOND_MS;
  const { liveTrips, unclaimedTrips } = assignNominalTrips({
    ...mergeTripUpdates({ tripUpdates, vehicleTrips, nominalTrips, runTimeMs }),
    nominalTrips,
    stopOffsetsSeconds,
  });
  const timetableTrips = selectListableTrips(unclaimedTrips, direction.stopIds.length - 1, nowMs);
  const stopTimesByIndex = groupBy(liveTrips.flatMap(listStopTimes), ({ stopIndex }) => stopIndex);

  return direction.stopIds.flatMap((_, stopIndex) => {
    const stopTimes = stopTimesByIndex.get(stopIndex) ?? [];
    const trips = stopTimes
      .filter(({ estimatedAtMs }) => estimatedAtMs === null)
      .map(({ nominalTrip }) => nominalTrip)
      .concat(timetableTrips);
    const arrivals = [
      ...computeEstimatedArrivals({ stopTimes, direction, stopIndex, nowMs }),
      ...computeScheduledArrivals({ trips, direction, stopIndex, nowMs }),
    ];
    return selectNextArrivals(arrivals, nowMs);
  });
}

/** Returns the next Arrival records at every stop of each direction, with each trip listed once. */
export function buildArrivals({ networkIndex, vehicleStates, forecasts, tripUpdates, nowMs }) {
  const vehicleTrips = listVehicleTrips({ networkIndex, vehicleStates, forecasts });
  const vehicleTripsByDirectionId = groupBy(vehicleTrips, (trip) => trip.directionId);
  const tripUpdatesByDirectionId = groupBy(tripUpdates, (update) => update.directionId);
  return [...networkIndex.directionsById.values()].flatMap((direction) =>
    buildDirectionArrivals({
      networkIndex,
      direction,
      vehicleTrips: vehicleTripsByDirectionId.get(direction.id) ?? [],
      tripUpdates: tripUpdatesByDirectionId.get(direction.id) ?? [],
      nowMs,
    })
  );
}

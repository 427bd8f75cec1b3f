import {
  computeScheduledArrivals,
  getScheduledTimeMs,
  SECOND_MS,
  selectNextArrivals,
} from '@yau-lok/domain';

import { assignNominalTrips } from './assignNominalTrips.js';
import { mergeTripUpdates } from './mergeTripUpdates.js';
import { getScheduledTrips, getStopOffsetsSeconds } from '../forecast/schedule.js';
import { groupBy } from '../import/collections.js';

function toEstimatedArrival({ trip, stopIndex, estimatedAtMs }, direction, fetchedAt) {
  return {
    routeId: direction.routeId,
    directionId: direction.id,
    stopId: direction.stopIds[stopIndex],
    stopIndex,
    scheduledAt: new Date(getScheduledTimeMs(trip.nominalTrip, stopIndex)).toISOString(),
    estimatedAt: new Date(estimatedAtMs).toISOString(),
    vehicleId: trip.vehicleId,
    isLastTrip: trip.nominalTrip.isLastTrip,
    fetchedAt,
  };
}

/** Returns the next Arrival records at every stop of `direction`, from live trips and timetable. */
export function buildArrivals({ networkIndex, direction, vehicleTrips, tripUpdates, nowMs }) {
  const nominalTrips = getScheduledTrips(networkIndex, direction, nowMs);
  const stopOffsetsSeconds = getStopOffsetsSeconds(networkIndex, direction, nowMs);
  const runTimeMs = stopOffsetsSeconds.at(-1) * SECOND_MS;
  const { liveTrips, unclaimedTrips } = assignNominalTrips({
    ...mergeTripUpdates({ tripUpdates, vehicleTrips, nominalTrips, runTimeMs }),
    nominalTrips,
    stopOffsetsSeconds,
  });
  const stopTimesByIndex = groupBy(
    liveTrips.flatMap((trip) => trip.estimates.map((estimate) => ({ trip, ...estimate }))),
    (stopTime) => stopTime.stopIndex
  );
  const fetchedAt = new Date(nowMs).toISOString();

  return direction.stopIds.flatMap((_, stopIndex) => {
    const stopTimes = stopTimesByIndex.get(stopIndex) ?? [];
    const estimatedArrivals = stopTimes
      .filter(({ estimatedAtMs }) => estimatedAtMs !== null)
      .map((stopTime) => toEstimatedArrival(stopTime, direction, fetchedAt));
    const trips = stopTimes
      .filter(({ estimatedAtMs }) => estimatedAtMs === null)
      .map(({ trip }) => trip.nominalTrip)
      .concat(unclaimedTrips);
    const scheduledArrivals = computeScheduledArrivals({ trips, direction, stopIndex, nowMs });
    return selectNextArrivals([...estimatedArrivals, ...scheduledArrivals], nowMs);
  });
}

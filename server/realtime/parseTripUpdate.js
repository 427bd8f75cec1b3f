import { SECOND_MS } from '@yau-lok/domain';

import { toFeedVehicleId } from './feedVehicleId.js';
import { isFresh } from './freshness.js';
import { predictStopTimes } from './predictStopTimes.js';
import { resolveDuplicatedTrip, resolveTrip } from './resolveTrip.js';

// gtfs-realtime-bindings 1.1 predates DELETED, and decodes it as its number.
const DELETED = 7;
const CANCELED_RELATIONSHIPS = ['CANCELED', DELETED];
const TIMETABLE_RELATIONSHIPS = ['SCHEDULED', 'UNSCHEDULED', ...CANCELED_RELATIONSHIPS];

function findTrip(tripUpdate, relationship, context) {
  if (relationship === 'DUPLICATED') return resolveDuplicatedTrip(tripUpdate, context);
  if (!TIMETABLE_RELATIONSHIPS.includes(relationship)) return null;
  return resolveTrip(tripUpdate.trip, context);
}

function listRemainingStopTimes(stopTimes, measuredAtMs) {
  const servedStopTimes = stopTimes.filter((stopTime) => !stopTime.isSkipped);
  const lastPassedIndex = servedStopTimes.findLastIndex(
    ({ departureMs }) => departureMs !== null && departureMs < measuredAtMs
  );
  return servedStopTimes.slice(lastPassedIndex + 1);
}

function listEstimates(tripUpdate, trip, { networkIndex, header, nowMs }) {
  const timestampSeconds = tripUpdate.timestamp || header.timestamp;
  const stopTimes = predictStopTimes({ tripUpdate, trip, stopsById: networkIndex.stopsById });
  const measuredAtMs = Math.min(timestampSeconds * SECOND_MS, nowMs);
  // A stale update loses its predictions. Its skipped and passed stops remain true.
  const hasPredictions = isFresh(timestampSeconds, nowMs);
  // A vehicle that has arrived and not yet departed is at the stop now.
  let latestMs = measuredAtMs;
  return listRemainingStopTimes(stopTimes, measuredAtMs).map((stopTime) => {
    const { stopIndex, arrivalMs, departureMs } = stopTime;
    if (!hasPredictions || arrivalMs === null) return { stopIndex, estimatedAtMs: null };
    latestMs = Math.max(latestMs, stopIndex === 0 ? departureMs : arrivalMs);
    return { stopIndex, estimatedAtMs: latestMs };
  });
}

/**
 * Converts a TripUpdate to the form that `buildLiveSnapshot` takes, or returns null. `estimates`
 * has the stops that the trip will still serve, with a null time where there is no prediction.
 */
export function parseTripUpdate(tripUpdate, context) {
  const relationship = tripUpdate.trip.scheduleRelationship ?? 'SCHEDULED';
  const trip = findTrip(tripUpdate, relationship, context);
  if (!trip) return null;
  const { vehicle } = tripUpdate;
  const isCanceled = CANCELED_RELATIONSHIPS.includes(relationship);
  return {
    tripId: trip.tripId,
    directionId: trip.directionId,
    departureMs: trip.departureMs,
    vehicleId: toFeedVehicleId(trip.direction.routeId, vehicle?.id || vehicle?.label),
    isExtra: relationship === 'DUPLICATED',
    isCanceled,
    estimates: isCanceled ? [] : listEstimates(tripUpdate, trip, context),
  };
}

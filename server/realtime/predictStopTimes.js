import { getScheduledTimeMs, HOUR_MS, SECOND_MS } from '@yau-lok/domain';

// A larger deviation is a producer's error, such as a time in milliseconds.
const MAX_DELAY_MS = 6 * HOUR_MS;

function findStopIndex({ stopSequence, stopId }, trip, stopsById) {
  if (trip.stopSequences.includes(stopSequence)) return trip.stopSequences.indexOf(stopSequence);
  const { stopIds } = trip.direction;
  const isMatch = (id) => id === stopId || stopsById.get(id).platformIds.includes(stopId);
  const stopIndex = stopIds.findIndex(isMatch);
  // Only stop_sequence can identify a stop that the trip visits twice.
  return stopIndex === stopIds.findLastIndex(isMatch) ? stopIndex : -1;
}

/** Returns the delay of a StopTimeEvent, or null. Its time takes precedence over its delay. */
function getDelayMs({ time, delay } = {}, scheduledMs) {
  if (!time && delay === undefined) return null;
  const delayMs = time ? time * SECOND_MS - scheduledMs : delay * SECOND_MS;
  return Math.abs(delayMs) <= MAX_DELAY_MS ? delayMs : null;
}

function getScheduledTimes(trip, stopIndex) {
  const arrivalMs = getScheduledTimeMs(trip, stopIndex);
  const dwellSeconds = trip.stopDwellsSeconds?.[stopIndex] ?? 0;
  return { arrivalMs, departureMs: arrivalMs + dwellSeconds * SECOND_MS };
}

function getStopDelays(stopTimeUpdate, scheduled, upstreamDelayMs) {
  if (!stopTimeUpdate || stopTimeUpdate.scheduleRelationship === 'SKIPPED') {
    return { arrivalDelayMs: upstreamDelayMs, departureDelayMs: upstreamDelayMs };
  }
  if (stopTimeUpdate.scheduleRelationship === 'NO_DATA') {
    return { arrivalDelayMs: null, departureDelayMs: null };
  }
  const arrivalDelayMs = getDelayMs(stopTimeUpdate.arrival, scheduled.arrivalMs);
  const departureDelayMs = getDelayMs(stopTimeUpdate.departure, scheduled.departureMs);
  return {
    arrivalDelayMs: arrivalDelayMs ?? departureDelayMs,
    departureDelayMs: departureDelayMs ?? arrivalDelayMs,
  };
}

/**
 * Returns { stopIndex, isSkipped, arrivalMs, departureMs } for every stop of `trip`. A delay applies
 * until the next StopTimeUpdate that is not SKIPPED. An unknown time is null.
 */
export function predictStopTimes({ tripUpdate, trip, stopsById }) {
  const updatesByStopIndex = new Map(
    tripUpdate.stopTimeUpdate.map((update) => [findStopIndex(update, trip, stopsById), update])
  );
  const firstPredictedIndex = trip.direction.stopIds.findIndex((_, stopIndex) => {
    const update = updatesByStopIndex.get(stopIndex);
    return update?.arrival ?? update?.departure;
  });
  let delayMs = getDelayMs({ delay: tripUpdate.delay });
  return trip.direction.stopIds.map((_, stopIndex) => {
    const update = updatesByStopIndex.get(stopIndex);
    const scheduled = getScheduledTimes(trip, stopIndex);
    const { arrivalDelayMs, departureDelayMs } = getStopDelays(update, scheduled, delayMs);
    delayMs = departureDelayMs;
    // A producer may drop a passed stop's update once the stop's scheduled time has passed too.
    const fallbackDepartureMs = stopIndex < firstPredictedIndex ? scheduled.departureMs : null;
    return {
      stopIndex,
      isSkipped: update?.scheduleRelationship === 'SKIPPED',
      arrivalMs: delayMs === null ? null : scheduled.arrivalMs + arrivalDelayMs,
      departureMs:
        delayMs === null ? fallbackDepartureMs : scheduled.departureMs + departureDelayMs,
    };
  });
}

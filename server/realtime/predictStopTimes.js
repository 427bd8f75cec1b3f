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

function getStopDelays(stopTimeUpdate, scheduledMs, upstreamDelayMs) {
  if (!stopTimeUpdate || stopTimeUpdate.scheduleRelationship === 'SKIPPED') {
    return { arrivalDelayMs: upstreamDelayMs, departureDelayMs: upstreamDelayMs };
  }
  if (stopTimeUpdate.scheduleRelationship === 'NO_DATA') {
    return { arrivalDelayMs: null, departureDelayMs: null };
  }
  const arrivalDelayMs = getDelayMs(stopTimeUpdate.arrival, scheduledMs);
  const departureDelayMs = getDelayMs(stopTimeUpdate.departure, scheduledMs);
  return {
    arrivalDelayMs: arrivalDelayMs ?? departureDelayMs,
    departureDelayMs: departureDelayMs ?? arrivalDelayMs,
  };
}

/**
 * Returns { stopIndex, isSkipped, arrivalMs, departureMs } for every stop of `trip`. A delay applies
 * until the next StopTimeUpdate that is not SKIPPED. Times are null where the delay is unknown.
 */
export function predictStopTimes({ tripUpdate, trip, stopsById }) {
  const updatesByStopIndex = new Map(
    tripUpdate.stopTimeUpdate.map((update) => [findStopIndex(update, trip, stopsById), update])
  );
  let delayMs = getDelayMs({ delay: tripUpdate.delay });
  return trip.direction.stopIds.map((_, stopIndex) => {
    const update = updatesByStopIndex.get(stopIndex);
    const scheduledMs = getScheduledTimeMs(trip, stopIndex);
    const { arrivalDelayMs, departureDelayMs } = getStopDelays(update, scheduledMs, delayMs);
    delayMs = departureDelayMs;
    return {
      stopIndex,
      isSkipped: update?.scheduleRelationship === 'SKIPPED',
      arrivalMs: delayMs === null ? null : scheduledMs + arrivalDelayMs,
      departureMs: delayMs === null ? null : scheduledMs + departureDelayMs,
    };
  });
}

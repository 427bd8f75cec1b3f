import { interpolateLinearly } from './interpolate.js';
import { hasTime } from './validateTripTimes.js';

/**
 * Offsets count from the departure at the first stop to the arrival at each later stop. Only a trip
 * that is scheduled to wait at a later stop has `stopDwellsSeconds`.
 */
export function buildSchedule(trip, direction) {
  const { stopTimes, frequencies } = trip;
  const startSeconds = stopTimes[0].departure_time;
  const arrivalSeconds = stopTimes.map(
    (stopTime, stopIndex) =>
      stopTime.arrival_time ??
      interpolateArrival(stopTimes, direction.stopProgressMeters, stopIndex)
  );
  const stopDwellsSeconds = stopTimes.map((stopTime, stopIndex) =>
    stopIndex > 0 && hasTime(stopTime) ? stopTime.departure_time - stopTime.arrival_time : 0
  );
  return {
    tripId: trip.trip_id,
    directionId: direction.id,
    serviceId: trip.service_id,
    // The stop times of a trip with frequencies give only its run times.
    startSeconds: frequencies[0]?.start_time ?? startSeconds,
    stopOffsetsSeconds: arrivalSeconds.map((seconds) => Math.max(0, seconds - startSeconds)),
    ...(stopDwellsSeconds.some((seconds) => seconds > 0) && { stopDwellsSeconds }),
    stopSequences: stopTimes.map((stopTime) => stopTime.stop_sequence),
    headwayBands: frequencies.map((row) => ({
      startSeconds: row.start_time,
      endSeconds: row.end_time,
      headwaySeconds: row.headway_secs,
    })),
  };
}

function interpolateArrival(stopTimes, stopProgressMeters, stopIndex) {
  const previousIndex = stopTimes.slice(0, stopIndex).findLastIndex(hasTime);
  const nextIndex = stopIndex + stopTimes.slice(stopIndex).findIndex(hasTime);
  const points = [
    [stopProgressMeters[previousIndex], stopTimes[previousIndex].departure_time],
    [stopProgressMeters[nextIndex], stopTimes[nextIndex].arrival_time],
  ];
  return Math.round(interpolateLinearly(points, stopProgressMeters[stopIndex]));
}

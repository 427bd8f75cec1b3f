import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

// The tolerances of Transit's ETA Accuracy Benchmark, by the time left until the true arrival.
export const BUCKETS = [
  { endMinutes: 3, maxEarlySeconds: 30, maxLateSeconds: 90 },
  { endMinutes: 6, maxEarlySeconds: 60, maxLateSeconds: 150 },
  { endMinutes: 10, maxEarlySeconds: 60, maxLateSeconds: 210 },
  { endMinutes: 15, maxEarlySeconds: 90, maxLateSeconds: 270 },
];

export function findBucket(horizonMs) {
  return BUCKETS.find(({ endMinutes }) => horizonMs < endMinutes * MINUTE_MS);
}

/** `errorMs` is the true time minus the estimate, so it is negative for an early vehicle. */
export function isAccurate({ maxEarlySeconds, maxLateSeconds }, errorMs) {
  return -maxEarlySeconds * SECOND_MS <= errorMs && errorMs <= maxLateSeconds * SECOND_MS;
}

export function getStopKey({ vehicleId, directionId }, stopIndex) {
  return `${vehicleId} ${directionId} ${stopIndex}`;
}

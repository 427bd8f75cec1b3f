import { SECOND_MS } from '@yau-lok/domain';

/** The limit that the GTFS-Realtime best practices set for trip updates and vehicle positions. */
export const MAX_DATA_AGE_MS = 90 * SECOND_MS;

/** A timestamp that is missing, or as far in the future as a stale one is old, is not fresh. */
export function isFresh(timestampSeconds, nowMs) {
  if (timestampSeconds === undefined) return false;
  return Math.abs(nowMs - timestampSeconds * SECOND_MS) <= MAX_DATA_AGE_MS;
}

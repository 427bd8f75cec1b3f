import { isTimetableExpired, SECOND_MS } from '@yau-lok/domain';

const MAX_FRESH_AGE_MS = 60 * SECOND_MS;

/** Returns "offline", "unavailable", "outdated", "timetableExpired" or null, in that priority. */
export function getBannerStatus({ status, records }, timetables, nowMs) {
  if (status === 'offline' || status === 'unavailable') return status;
  if (records.some(({ fetchedAt }) => nowMs - Date.parse(fetchedAt) > MAX_FRESH_AGE_MS)) {
    return 'outdated';
  }
  return isTimetableExpired(timetables, nowMs) ? 'timetableExpired' : null;
}

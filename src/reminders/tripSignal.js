import { SECOND_MS } from '@yau-lok/domain';

// A fix is { lat, lon, timeMs, accuracyMeters, heading, speedMetersPerSecond }. The last three are
// null when unknown.

const MAX_FIX_AGE_MS = 20 * SECOND_MS;
const MAX_ACCURACY_METERS = 100;

/** Drops old and inaccurate fixes. Returns the rest in time order, on the corrected clock. */
export function selectUsableFixes(fixes, { nowMs, deviceNowMs }) {
  // Android can stamp a fix with satellite time, which is right even if the device's clock is not.
  const getAgeMs = ({ timeMs }) =>
    Math.min(Math.abs(deviceNowMs - timeMs), Math.abs(nowMs - timeMs));
  return fixes
    .filter((fix) => (fix.accuracyMeters ?? Infinity) <= MAX_ACCURACY_METERS)
    .filter((fix) => getAgeMs(fix) <= MAX_FIX_AGE_MS)
    .map((fix) => ({ ...fix, timeMs: nowMs - getAgeMs(fix) }))
    .sort((first, second) => first.timeMs - second.timeMs);
}

export function getTimeSinceFixMs({ startedAt, lastFixAt }, nowMs) {
  return nowMs - Date.parse(lastFixAt ?? startedAt);
}

/** Returns "locating", "good", "weak", "offRoute" or "unavailable". */
export function getTripSignal(trip, nowMs) {
  if (trip.signal === 'unavailable') return trip.signal;
  return getTimeSinceFixMs(trip, nowMs) > MAX_FIX_AGE_MS ? 'weak' : trip.signal;
}

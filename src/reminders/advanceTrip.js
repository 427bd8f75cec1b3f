import { SECOND_MS } from '@yau-lok/domain';

import { getBoardDistanceMeters, isAtVehicleSpeed, matchFix } from './matchFix';
import { findReminder } from './reminderLists';
import { ALERT_DISTANCE_METERS, getRide, getRideProgress, isWithinAlertRadius } from './ride';
import { getLatestLoopProgressMeters } from './routeCandidates';
import { markFired, updateTrip } from './transitions';
import { getTimeSinceFixMs } from './tripSignal';

// Position error can put a vehicle that stands at the stop this far beyond it.
const PASSED_TOLERANCE_METERS = 60;
const MIN_GAP_MS = 10 * SECOND_MS;
// One outlying fix must not show and announce that the rider has left the route.
const OFF_ROUTE_DELAY_MS = 20 * SECOND_MS;

// A route can pass near a stop long before serving it, so this measures along the route only.
function getFinalAlertKind({ direction, alightIndex }, match, mayHaveMoved) {
  if (!match) return null;
  const alightMeters = direction.stopProgressMeters[alightIndex];
  if (match.progressMeters - alightMeters > PASSED_TOLERANCE_METERS) return 'passed';
  // `progressMeters` lags in a turning loop, so the latest pass counts too. It does not count for
  // a vehicle that stands, because noise would eventually raise the alert at the wrong stop.
  const loopMeters = mayHaveMoved ? getLatestLoopProgressMeters(match.candidates) : 0;
  const remainingMeters = alightMeters - Math.max(match.progressMeters, loopMeters);
  return remainingMeters <= ALERT_DISTANCE_METERS ? 'arriving' : null;
}

function getFirstAlertKind({ network, reminder, ride, match, fix }) {
  if (reminder.state === 'fired') return null;
  const alertMeters = ride.direction.stopProgressMeters[ride.alertIndex];
  const hasPassedAlertStop = match !== null && match.progressMeters >= alertMeters;
  return hasPassedAlertStop || isWithinAlertRadius(network, ride, fix) ? 'getReady' : null;
}

function locateTrip({ network, ride, trip, fix }) {
  const match = matchFix({ network, ride, trip, fix }) ?? trip.match;
  const isOnRoute = match && fix.timeMs - Date.parse(match.matchedAt) < OFF_ROUTE_DELAY_MS;
  return {
    ...trip,
    match,
    lastFixAt: new Date(fix.timeMs).toISOString(),
    signal: isOnRoute ? 'good' : 'offRoute',
    startDistanceMeters: trip.startDistanceMeters ?? getBoardDistanceMeters(network, ride, fix),
  };
}

function applyFix(state, network, fix) {
  if (!state.trip) return state;
  const reminder = findReminder(state.reminders, state.trip.reminderId);
  const ride = getRide(network, reminder);
  const trip = locateTrip({ network, ride, trip: state.trip, fix });
  const { match, lastFixAt } = trip;

  const mayHaveMoved =
    isAtVehicleSpeed(fix) || getTimeSinceFixMs(state.trip, fix.timeMs) >= MIN_GAP_MS;
  const kind =
    getFinalAlertKind(ride, match, mayHaveMoved) ??
    getFirstAlertKind({ network, reminder, ride, match, fix });
  if (!kind) return { ...state, trip };
  const { remainingStopCount, remainingMeters } = getRideProgress(ride, match);
  const reminderId = reminder.id;
  return {
    ...markFired(state, reminderId, fix.timeMs),
    trip: kind === 'getReady' ? trip : null,
    alert: { reminderId, kind, remainingStopCount, remainingMeters, givenAt: lastFixAt },
  };
}

/**
 * The transition for one location update. `state.alert` is replaced only when an alert is due, by
 * the later one if both are. A final alert ends the trip.
 */
export function advanceTrip(state, network, usableFixes) {
  if (usableFixes.length === 0 && state.trip?.signal === 'locating') {
    return updateTrip(state, { signal: 'weak' });
  }
  return usableFixes.reduce((current, fix) => applyFix(current, network, fix), state);
}

import { SECOND_MS } from '@yau-lok/domain';

import { isAtVehicleSpeed, matchFix } from './matchFix';
import { findReminder } from './reminderLists';
import { ALERT_DISTANCE_METERS, getRide, getRideProgress, isWithinAlertRadius } from './ride';
import { getLatestLoopProgressMeters } from './routeCandidates';
import { markFired, updateTrip } from './transitions';
import { getTimeSinceFixMs } from './tripSignal';

// Position error can put a vehicle that stands at the stop this far beyond it.
const PASSED_TOLERANCE_METERS = 60;
const MIN_GAP_MS = 10 * SECOND_MS;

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

function applyFix(state, network, fix) {
  if (!state.trip) return state;
  const reminder = findReminder(state.reminders, state.trip.reminderId);
  const ride = getRide(network, reminder);
  const fixMatch = matchFix({ network, ride, match: state.trip.match, fix });
  const match = fixMatch ?? state.trip.match;
  const lastFixAt = new Date(fix.timeMs).toISOString();
  const nextState = updateTrip(state, { match, lastFixAt, signal: fixMatch ? 'good' : 'offRoute' });

  const mayHaveMoved =
    isAtVehicleSpeed(fix) || getTimeSinceFixMs(state.trip, fix.timeMs) >= MIN_GAP_MS;
  const kind =
    getFinalAlertKind(ride, match, mayHaveMoved) ??
    getFirstAlertKind({ network, reminder, ride, match, fix });
  if (!kind) return nextState;
  const { remainingStopCount, remainingMeters } = getRideProgress(ride, match);
  const reminderId = reminder.id;
  return {
    ...markFired(nextState, reminderId, fix.timeMs),
    trip: kind === 'getReady' ? nextState.trip : null,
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

import { matchFix } from './matchFix';
import { findReminder } from './reminderLists';
import { ALERT_DISTANCE_METERS, getRide, getRideProgress, isWithinAlertRadius } from './ride';
import { markFired, updateTrip } from './transitions';

// Position error can put a vehicle that stands at the stop this far beyond it.
const PASSED_TOLERANCE_METERS = 60;

function getMetersToStop(ride, match, stopIndex) {
  return match ? ride.direction.stopProgressMeters[stopIndex] - match.progressMeters : Infinity;
}

function getDueAlertKind({ network, reminder, ride, match, fix }) {
  // A route can pass near a stop long before serving it, so the final alert ignores the radius.
  const remainingMeters = getMetersToStop(ride, match, ride.alightIndex);
  if (remainingMeters < -PASSED_TOLERANCE_METERS) return 'passed';
  if (remainingMeters <= ALERT_DISTANCE_METERS) return 'arriving';
  if (reminder.state === 'fired') return null;
  const hasPassedAlertStop = getMetersToStop(ride, match, ride.alertIndex) <= 0;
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

  const kind = getDueAlertKind({ network, reminder, ride, match, fix });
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

import { getArrivalTimeMs, MINUTE_MS } from '@yau-lok/domain';

import { getNotifyTimeMs } from './drafts';

// A vehicle returns on its next round, which takes about twice this long on the shortest route.
const VEHICLE_WINDOW_MS = 10 * MINUTE_MS;
const MIN_RESCHEDULE_SHIFT_MS = MINUTE_MS;

/** Returns the fields by which findTargetArrival recognises `arrival` in a later refresh. */
export function getTargetFields(arrival) {
  return {
    directionId: arrival.directionId,
    boardStopId: arrival.stopId,
    boardStopIndex: arrival.stopIndex,
    targetVehicleId: arrival.vehicleId,
    targetScheduledAt: arrival.scheduledAt,
    targetArrivalAt: arrival.estimatedAt ?? arrival.scheduledAt,
  };
}

export function setTarget(reminder, arrival) {
  const notifyAt = new Date(getNotifyTimeMs(arrival, reminder.walkMinutes)).toISOString();
  return { ...reminder, ...getTargetFields(arrival), notifyAt };
}

function getShiftMs(reminder, arrival) {
  return Math.abs(getArrivalTimeMs(arrival) - Date.parse(reminder.targetArrivalAt));
}

/** Returns the one of `arrivals` that `reminder` follows, or undefined. */
export function findTargetArrival(reminder, arrivals) {
  const stopArrivals = arrivals.filter(
    ({ directionId, stopId, stopIndex }) =>
      directionId === reminder.directionId &&
      stopId === reminder.boardStopId &&
      stopIndex === reminder.boardStopIndex
  );
  const isSameDeparture = ({ scheduledAt }) =>
    Date.parse(scheduledAt) === Date.parse(reminder.targetScheduledAt);
  if (reminder.targetVehicleId === null) return stopArrivals.find(isSameDeparture);

  const vehicleArrivals = stopArrivals
    .filter(({ vehicleId }) => vehicleId === reminder.targetVehicleId)
    .sort((first, second) => getShiftMs(reminder, first) - getShiftMs(reminder, second));
  return (
    vehicleArrivals.find(isSameDeparture) ??
    vehicleArrivals.find((arrival) => getShiftMs(reminder, arrival) <= VEHICLE_WINDOW_MS)
  );
}

/** The shift is measured from the stored target, so that a slow drift accumulates. */
export function followTargetArrival(reminder, arrivals) {
  const arrival = findTargetArrival(reminder, arrivals);
  if (!arrival) return reminder;
  if (getShiftMs(reminder, arrival) < MIN_RESCHEDULE_SHIFT_MS) {
    return { ...reminder, targetVehicleId: arrival.vehicleId };
  }
  return setTarget(reminder, arrival);
}

import { setTarget } from './targetArrival';

/** Returns the Reminder record for a valid `draft`. */
export function createReminder(draft, id, nowMs) {
  const { type, routeId, directionId, boardStopId, alightStopId, stopsBefore, walkMinutes } = draft;
  const reminder = {
    id,
    type,
    routeId,
    directionId,
    boardStopId,
    alightStopId: null,
    stopsBefore: null,
    walkMinutes: null,
    targetArrivalAt: null,
    notifyAt: null,
    state: 'scheduled',
    createdAt: new Date(nowMs).toISOString(),
    endedAt: null,
  };
  return type === 'arrival'
    ? setTarget({ ...reminder, walkMinutes, alarmAt: null }, draft.arrival)
    : { ...reminder, alightStopId, stopsBefore };
}

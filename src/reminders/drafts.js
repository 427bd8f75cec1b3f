import { getArrivalTimeMs, isBoardable } from '@yau-lok/domain';
import { subMinutes } from 'date-fns/subMinutes';

import { isReminderActive } from './reminderLists';
import { getRide } from './ride';

// A draft is the content of the Reminder Setup form: { type, routeId, directionId, boardStopId },
// with { walkMinutes, arrival } or { alightStopId, stopsBefore }, and `id` when it edits a reminder.

export const MIN_WALK_MINUTES = 1;
export const MAX_WALK_MINUTES = 60;
export const DEFAULT_WALK_MINUTES = 5;
export const STOPS_BEFORE_OPTIONS = [1, 2];
export const DEFAULT_STOPS_BEFORE = 1;
export const MAX_ACTIVE_REMINDERS = 10;

export function isWalkMinutesValid(walkMinutes) {
  return (
    Number.isInteger(walkMinutes) &&
    walkMinutes >= MIN_WALK_MINUTES &&
    walkMinutes <= MAX_WALK_MINUTES
  );
}

export function getNotifyTimeMs(arrival, walkMinutes) {
  return subMinutes(getArrivalTimeMs(arrival), walkMinutes).getTime();
}

export function isArrivalReachable(arrival, walkMinutes, nowMs) {
  return getNotifyTimeMs(arrival, walkMinutes) >= nowMs;
}

/** Returns the other reminder with the same type, route and stops, which saving would replace. */
export function findDuplicate(activeReminders, draft) {
  return activeReminders.find(
    (reminder) =>
      reminder.id !== draft.id &&
      reminder.type === draft.type &&
      reminder.routeId === draft.routeId &&
      reminder.boardStopId === draft.boardStopId &&
      (draft.type === 'arrival' || reminder.alightStopId === draft.alightStopId)
  );
}

function validateArrivalFields({ boardStopId, walkMinutes, arrival }, direction, nowMs) {
  if (!isBoardable(direction, direction.stopIds.indexOf(boardStopId))) return 'notBoardable';
  if (!isWalkMinutesValid(walkMinutes)) return 'invalidWalkMinutes';
  if (!arrival) return 'missingArrival';
  return isArrivalReachable(arrival, walkMinutes, nowMs) ? null : 'tooClose';
}

function validateGetOffFields(draft, network) {
  if (!draft.alightStopId) return 'missingAlightStop';
  if (!STOPS_BEFORE_OPTIONS.includes(draft.stopsBefore)) return 'invalidStopsBefore';
  return getRide(network, draft) ? null : 'alightBeforeBoard';
}

function validateFields(draft, network, nowMs) {
  const direction = network.directionsById.get(draft.directionId);
  const isServed = (stopId) => direction?.stopIds.includes(stopId);
  if (!isServed(draft.boardStopId)) return 'stopNotServed';
  if (draft.type === 'arrival') return validateArrivalFields(draft, direction, nowMs);
  if (draft.alightStopId && !isServed(draft.alightStopId)) return 'stopNotServed';
  return validateGetOffFields(draft, network);
}

export function isLimitReached(activeReminders, draft) {
  const replacedIds = [draft.id, findDuplicate(activeReminders, draft)?.id];
  const otherReminders = activeReminders.filter(
    (reminder) => isReminderActive(reminder) && !replacedIds.includes(reminder.id)
  );
  return otherReminders.length >= MAX_ACTIVE_REMINDERS;
}

/** Returns the reason for which `draft` cannot be saved, or null. */
export function validateDraft({ draft, network, activeReminders, nowMs }) {
  const limitRefusal = isLimitReached(activeReminders, draft) ? 'limitReached' : null;
  return validateFields(draft, network, nowMs) ?? limitRefusal;
}

function toTargetArrival(reminder) {
  const { targetArrivalAt, targetScheduledAt, targetVehicleId } = reminder;
  const isEstimated = targetVehicleId !== null || targetArrivalAt !== targetScheduledAt;
  return {
    routeId: reminder.routeId,
    directionId: reminder.directionId,
    stopId: reminder.boardStopId,
    stopIndex: reminder.boardStopIndex,
    scheduledAt: targetScheduledAt,
    estimatedAt: isEstimated ? targetArrivalAt : null,
    vehicleId: targetVehicleId,
  };
}

/** Returns the draft that edits `reminder`. The other type's fields get their defaults. */
export function createDraft(reminder) {
  const { id, type, routeId, directionId, boardStopId, alightStopId } = reminder;
  return {
    id,
    type,
    routeId,
    directionId,
    boardStopId,
    alightStopId,
    stopsBefore: reminder.stopsBefore ?? DEFAULT_STOPS_BEFORE,
    walkMinutes: reminder.walkMinutes ?? DEFAULT_WALK_MINUTES,
    arrival: type === 'arrival' ? toTargetArrival(reminder) : null,
  };
}

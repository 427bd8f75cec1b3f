import { getDistanceMeters } from '@yau-lok/domain';

import { isVisitBoardable, listDirectionVisits, listStopVisits } from '../../arrivals/stopVisits';
import { createDraft, DEFAULT_STOPS_BEFORE, DEFAULT_WALK_MINUTES } from '../../reminders/drafts';

// A form holds the fields of both types of reminder, so that switching type loses nothing.
const DEFAULT_FIELDS = {
  walkMinutesText: String(DEFAULT_WALK_MINUTES),
  chosenArrival: null,
  alightStopId: null,
  stopsBefore: DEFAULT_STOPS_BEFORE,
};

export function createForm({ type, directionId, stopId }) {
  return { ...DEFAULT_FIELDS, type, directionId, boardStopId: stopId };
}

/** With `isCopy`, saving the form creates a new reminder and keeps `reminder`. */
export function createFormFromReminder(reminder, isCopy) {
  const draft = createDraft(reminder);
  return {
    id: isCopy ? undefined : reminder.id,
    type: draft.type,
    directionId: draft.directionId,
    boardStopId: draft.boardStopId,
    walkMinutesText: String(draft.walkMinutes),
    chosenArrival: reminder.endedAt ? null : draft.arrival,
    alightStopId: draft.alightStopId,
    stopsBefore: draft.stopsBefore,
  };
}

/** Returns the visit at which the rider gets on, or undefined if the network no longer has it. */
export function findBoardVisit(network, { directionId, boardStopId }) {
  const direction = network.directionsById.get(directionId);
  if (!direction) return undefined;
  return listDirectionVisits(network, direction).find(({ stop }) => stop.id === boardStopId);
}

/** Returns the first boardable visit at a favourite stop, else at a campus stop, else anywhere. */
export function findDefaultVisit(network, favouriteStops) {
  const favouriteVisits = favouriteStops
    .filter(({ stopId }) => network.stopsById.has(stopId))
    .flatMap(({ stopId, routeIds }) =>
      listStopVisits(network, network.stopsById.get(stopId), routeIds)
    );
  const allVisits = [...network.directionsById.values()].flatMap((direction) =>
    listDirectionVisits(network, direction)
  );
  const campusVisits = allVisits.filter(({ stop }) => stop.isCampus);
  return [...favouriteVisits, ...campusVisits, ...allVisits].find(isVisitBoardable);
}

/**
 * Returns, for each direction, its boardable visit that is nearest to `stop`. From a campus stop,
 * the other campus stops come before any that is off campus.
 */
export function listNearestVisits(network, stop) {
  const getRank = (visit) => (stop.isCampus && visit.stop.isCampus ? 0 : 1);
  const getDistance = (visit) => getDistanceMeters(stop, visit.stop);
  const compareVisits = (first, second) =>
    getRank(first) - getRank(second) || getDistance(first) - getDistance(second);
  return [...network.directionsById.values()].map(
    (direction) =>
      listDirectionVisits(network, direction).filter(isVisitBoardable).sort(compareVisits)[0]
  );
}

/** Returns the changes to `form` when the rider gets on at another visit. */
export function getBoardingChanges(form, { direction, stop }) {
  const isSameDirection = direction.id === form.directionId;
  if (isSameDirection && stop.id === form.boardStopId) return {};
  return {
    directionId: direction.id,
    boardStopId: stop.id,
    chosenArrival: null,
    alightStopId: isSameDirection ? form.alightStopId : null,
  };
}

export function toDraft({ walkMinutesText, chosenArrival, ...fields }, route) {
  return {
    ...fields,
    routeId: route.id,
    walkMinutes: Number(walkMinutesText),
    arrival: chosenArrival,
  };
}

import { getPositionAlongLine, MAX_REPORT_AGE_MS } from '@yau-lok/domain';

import { getNextStopIndex } from './networkIndex.js';

export function createVehicleState(vehicleId, route) {
  return {
    vehicleId,
    routeId: route.id,
    geometryId: route.geometryId,
    reportedAtMs: null,
    offRouteSinceMs: null,
    position: null,
    motion: null,
    candidates: [],
    trip: null,
  };
}

/** Removes every coordinate from a state. The trip stays, in case the vehicle resumes it. */
export function markOffDuty(state) {
  return { ...state, position: null, motion: null };
}

/** Tells whether a state is recent and was matched on the route's present lines and stops. */
export function isStateCurrent({ routesById }, state, nowMs) {
  return (
    routesById.get(state.routeId)?.geometryId === state.geometryId &&
    nowMs - state.reportedAtMs <= MAX_REPORT_AGE_MS
  );
}

export function isOnDuty(networkIndex, state, nowMs) {
  return state.position !== null && isStateCurrent(networkIndex, state, nowMs);
}

/** Returns the Vehicle record that riders see, or null for an off-duty or silent vehicle. */
export function toVehicleRecord({ networkIndex, state, nowMs }) {
  if (!isOnDuty(networkIndex, state, nowMs)) return null;
  const [firstDirection] = networkIndex.routesById.get(state.routeId).directions;
  const { directionId, progressMeters } = state.trip ??
    state.candidates[0] ?? { directionId: firstDirection.id, progressMeters: 0 };
  const direction = networkIndex.directionsById.get(directionId);
  const heading =
    state.motion.heading ?? getPositionAlongLine(direction.line, progressMeters).heading;
  return {
    id: state.vehicleId,
    routeId: state.routeId,
    directionId,
    ...state.position,
    heading: Math.round(heading) % 360,
    reportedAt: new Date(state.reportedAtMs).toISOString(),
    nextStopIndex: getNextStopIndex(direction, progressMeters),
  };
}

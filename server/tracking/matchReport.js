import { listProjections, MINUTE_MS } from '@yau-lok/domain';

import { updateCandidates } from './candidates.js';
import { followTrip, interruptTrip } from './followTrip.js';
import { updateMotion } from './motion.js';
import { listObservations } from './observations.js';
import { assignPattern } from './patterns.js';
import { createVehicleState, isStateCurrent, markOffDuty } from './vehicleState.js';

const MAX_ACCURACY_METERS = 100;
const MAX_DETOUR_METERS = 1000;
const MAX_DETOUR_MS = 10 * MINUTE_MS;

function isUsable(state, { reportedAtMs, accuracyMeters }) {
  const isNewer = state === null || reportedAtMs > state.reportedAtMs;
  return isNewer && (accuracyMeters ?? 0) <= MAX_ACCURACY_METERS;
}

function toFix({ lat, lon, reportedAtMs, heading, accuracyMeters }) {
  // Trackers send a heading of exactly 0 when they have none.
  return { lat, lon, reportedAtMs, heading: heading || null, accuracyMeters: accuracyMeters ?? 0 };
}

function matchOffRouteFix(route, state, fix) {
  const { lat, lon, reportedAtMs } = fix;
  const offRouteSinceMs = state.offRouteSinceMs ?? reportedAtMs;
  const offDutyState = markOffDuty({ ...state, reportedAtMs, offRouteSinceMs });
  if (reportedAtMs - offRouteSinceMs >= MAX_DETOUR_MS) {
    return {
      state: { ...offDutyState, candidates: [], trip: null },
      completedTrips: interruptTrip(state.trip),
    };
  }
  const isDetour = route.directions.some(
    ({ line }) => listProjections(line, fix, MAX_DETOUR_METERS).length > 0
  );
  // The trip outlives a distant fix, which may be a single GPS jump.
  if (!isDetour) return { state: offDutyState, completedTrips: [] };
  const motion = updateMotion(state.motion, fix);
  return { state: { ...offDutyState, position: { lat, lon }, motion }, completedTrips: [] };
}

function matchFix({ networkIndex, route, state, fix }) {
  const { lat, lon, reportedAtMs } = fix;
  const motion = updateMotion(state.motion, fix);
  const isMoving = motion !== state.motion;
  const elapsedMs = reportedAtMs - (state.reportedAtMs ?? reportedAtMs);
  const observations = listObservations(route, fix, { isMoving, elapsedMs });
  if (observations.length === 0) return matchOffRouteFix(route, state, fix);
  const candidates = updateCandidates({
    networkIndex,
    candidates: state.candidates,
    observations,
    isMoving,
  });
  const { trip, completedTrips } = followTrip({ networkIndex, state, candidates, fix });
  const match = assignPattern(networkIndex, { trip, candidates });
  const position = { lat, lon };
  return {
    state: { ...state, reportedAtMs, offRouteSinceMs: null, position, motion, ...match },
    completedTrips,
  };
}

/**
 * Applies one report to a vehicle's state, which is null at first. Returns the new `state` and the
 * `completedTrips` for the history. A discarded report returns the same state object.
 */
export function matchReport({ networkIndex, state, report }) {
  const route = networkIndex.routesById.get(report.routeId);
  if (route === undefined || !isUsable(state, report)) return { state, completedTrips: [] };
  const fix = toFix(report);
  if (state?.routeId === route.id && isStateCurrent(networkIndex, state, fix.reportedAtMs)) {
    return matchFix({ networkIndex, route, state, fix });
  }
  const initialState = {
    ...createVehicleState(report.vehicleId, route),
    // Silence must not put an off-duty vehicle back on the map.
    offRouteSinceMs: state?.offRouteSinceMs ?? null,
  };
  return {
    state: matchFix({ networkIndex, route, state: initialState, fix }).state,
    completedTrips: interruptTrip(state?.trip ?? null),
  };
}

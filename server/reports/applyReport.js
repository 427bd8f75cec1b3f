import { advanceClaim, completeClaim } from '../snapshot/claims.js';
import { matchReport } from '../tracking/matchReport.js';

function updateClaims({ networkIndex, previousState, trip, completedTrips, otherStates }) {
  let claims = previousState?.claims ?? [];
  const previousTrip = previousState?.trip;
  if (previousTrip && previousTrip.id !== trip?.id) {
    const endedTrip = completedTrips.find(({ id }) => id === previousTrip.id) ?? previousTrip;
    claims = completeClaim({ networkIndex, claims, endedTrip, nextTrip: trip });
  }
  if (trip === null) return claims;
  const otherClaims = otherStates.flatMap((otherState) => otherState.claims);
  return advanceClaim({ networkIndex, claims, trip, otherClaims });
}

/**
 * Matches `report`, then updates the vehicle's claims on nominal departures. `otherStates` belong to
 * the route's other vehicles. A discarded report returns the same `state` object.
 */
export function applyReport({ networkIndex, state: previousState, otherStates, report }) {
  const { state, completedTrips } = matchReport({ networkIndex, state: previousState, report });
  if (state === previousState) return { state, completedTrips };
  const { trip } = state;
  const claims = updateClaims({ networkIndex, previousState, trip, completedTrips, otherStates });
  return { state: { ...state, claims }, completedTrips };
}

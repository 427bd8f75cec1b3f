import { getDistanceMeters, SECOND_MS } from '@yau-lok/domain';

import { getRideStop } from './ride';
import { getEarliestProgressMeters, linkCandidates, listCandidates } from './routeCandidates';

const MIN_VEHICLE_SPEED_METERS_PER_SECOND = 4;
const AT_STOP_RADIUS_METERS = 75;
const WALKING_RADIUS_METERS = 600;
const MAX_BACKTRACK_METERS = 150;

export function isAtVehicleSpeed({ speedMetersPerSecond }) {
  return (speedMetersPerSecond ?? 0) >= MIN_VEHICLE_SPEED_METERS_PER_SECOND;
}

// The heading of a phone that stands or walks says nothing about the vehicle's direction.
function listFixCandidates(ride, fix) {
  const heading = isAtVehicleSpeed(fix) ? fix.heading : null;
  return listCandidates(ride.direction, { ...fix, heading });
}

// The walk to the boarding stop can follow or cross a later part of the route. It is not progress.
function listFirstCandidates(network, ride, fix) {
  const distanceMeters = getDistanceMeters(fix, getRideStop(network, ride, ride.boardIndex));
  if (isAtVehicleSpeed(fix) || distanceMeters > WALKING_RADIUS_METERS) {
    return listFixCandidates(ride, fix);
  }
  if (distanceMeters > AT_STOP_RADIUS_METERS) return [];
  const progressMeters = ride.direction.stopProgressMeters[ride.boardIndex];
  return [{ progressMeters, offsetMeters: distanceMeters, cost: 0 }];
}

function listNextCandidates(match, ride, fix) {
  const elapsedSeconds = Math.abs(fix.timeMs - Date.parse(match.matchedAt)) / SECOND_MS;
  return linkCandidates(match.candidates, listFixCandidates(ride, fix), elapsedSeconds);
}

/**
 * Returns the trip's position on its route after `fix`, or null if `fix` is not on the route.
 * `match` is the last such result, or null. `progressMeters` does not decrease during a ride.
 */
export function matchFix({ network, ride, match, fix }) {
  const candidates = match
    ? listNextCandidates(match, ride, fix)
    : listFirstCandidates(network, ride, fix);
  if (candidates.length === 0) return null;

  const progressMeters = getEarliestProgressMeters(candidates);
  // A rider who is behind the first matched position had not boarded there, so the count restarts.
  const isOrigin = !match || progressMeters < match.originMeters - MAX_BACKTRACK_METERS;
  return {
    matchedAt: new Date(fix.timeMs).toISOString(),
    originMeters: isOrigin ? progressMeters : match.originMeters,
    progressMeters: isOrigin ? progressMeters : Math.max(progressMeters, match.progressMeters),
    candidates,
  };
}

import { getDistanceMeters, SECOND_MS } from '@yau-lok/domain';

import { AT_STOP_RADIUS_METERS, getRideStop } from './ride';
import { getEarliestProgressMeters, linkCandidates, listCandidates } from './routeCandidates';

const MIN_VEHICLE_SPEED_METERS_PER_SECOND = 4;
const WALKING_RADIUS_METERS = 600;
const MIN_DEPARTURE_METERS = 75;
const MAX_BACKTRACK_METERS = 150;

export function isAtVehicleSpeed({ speedMetersPerSecond }) {
  return (speedMetersPerSecond ?? 0) >= MIN_VEHICLE_SPEED_METERS_PER_SECOND;
}

// The heading of a phone that stands or walks says nothing about the vehicle's direction.
function listFixCandidates(ride, fix) {
  const heading = isAtVehicleSpeed(fix) ? fix.heading : null;
  return listCandidates(ride.direction, { ...fix, heading });
}

export function getBoardDistanceMeters(network, ride, fix) {
  return getDistanceMeters(fix, getRideStop(network, ride, ride.boardIndex));
}

// The walk to the boarding stop can follow or cross a later part of the route. It is not progress.
function listFirstCandidates({ network, ride, trip, fix }) {
  const distanceMeters = getBoardDistanceMeters(network, ride, fix);
  // A vehicle in a queue is as slow as a pedestrian, and a fix can lack a speed.
  const isDeparting =
    distanceMeters - (trip.startDistanceMeters ?? distanceMeters) > MIN_DEPARTURE_METERS;
  if (isAtVehicleSpeed(fix) || isDeparting || distanceMeters > WALKING_RADIUS_METERS) {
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
 * Returns the position of `trip` on its route after `fix`, or null if `fix` is not on the route.
 * `trip.match` is the last such result, or null. `progressMeters` does not decrease during a ride.
 */
export function matchFix({ network, ride, trip, fix }) {
  const { match } = trip;
  const candidates = match
    ? listNextCandidates(match, ride, fix)
    : listFirstCandidates({ network, ride, trip, fix });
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

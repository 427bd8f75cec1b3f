import { createRecording } from './trip.js';
import { findNominalDepartureMs } from '../forecast/schedule.js';

/**
 * Positions cannot tell apart the patterns that share a first stop until their roads fork. Returns
 * the one whose departure is nearest to `timeMs`, or `directionId` itself if none is nearer.
 */
function selectPatternId(networkIndex, directionId, timeMs) {
  const { directionsById } = networkIndex;

  function getDeviationMs(id) {
    const nominalMs = findNominalDepartureMs(networkIndex, directionsById.get(id), timeMs);
    return nominalMs === null ? Infinity : Math.abs(nominalMs - timeMs);
  }

  const { siblingIds } = directionsById.get(directionId);
  return siblingIds.reduce(
    (bestId, id) => (getDeviationMs(id) < getDeviationMs(bestId) ? id : bestId),
    directionId
  );
}

/** Moves a waiting `trip` to the pattern that is due, and makes that its best candidate. */
export function assignPattern(networkIndex, { trip, candidates }) {
  if (trip === null || trip.hasDeparted) return { trip, candidates };
  const directionId = selectPatternId(networkIndex, trip.directionId, trip.endedAtMs);
  if (directionId === trip.directionId) return { trip, candidates };
  const previous = networkIndex.directionsById.get(trip.directionId);
  const { lineId, departureMeters } = networkIndex.directionsById.get(directionId);
  const progressMeters = trip.progressMeters - previous.departureMeters + departureMeters;
  return {
    trip: { ...trip, directionId, lineId, ...createRecording(progressMeters, trip.endedAtMs) },
    candidates: [
      { directionId, progressMeters, matchedAtMs: trip.endedAtMs, cost: 0 },
      ...candidates,
    ],
  };
}

import { createRouteLine, getPositionAlongLine } from '@yau-lok/domain';

import { emitFix } from './location.js';
import { loadRuntime } from '../../src/runtime.js';
import { tripProgressAtom } from '../../src/state/trip.js';

// 100 m/s, so the 11M reaches Hang Hau in about 45 s.
const STEP_METERS = 25;
const STEP_INTERVAL_MS = 250;
const REPORTED_SPEED_METERS_PER_SECOND = 12;

function getProgressMeters({ direction, alightIndex, remainingMeters }) {
  return direction.stopProgressMeters[alightIndex] - remainingMeters;
}

function emitFixAt(direction, progressMeters) {
  const position = getPositionAlongLine(createRouteLine(direction.shape), progressMeters);
  return emitFix({ ...position, speedMetersPerSecond: REPORTED_SPEED_METERS_PER_SECOND });
}

/**
 * Moves the preview's phone along the route of each started trip. With "ride" set to "manual" in
 * sessionStorage it stands still until `window.previewRide.moveTo({ stopIndex, offsetMeters })`.
 */
export async function startRideReplay(adapters) {
  const { store } = await loadRuntime(adapters);
  let positionMeters = 0;

  // A new trip starts at its boarding stop, and a reloaded page continues from stored progress.
  function syncPosition(progress) {
    const previousMeters = progress.hasPosition ? positionMeters : 0;
    positionMeters = Math.max(previousMeters, getProgressMeters(progress));
  }

  async function moveOneStep() {
    const progress = store.get(tripProgressAtom);
    if (!progress) return;
    syncPosition(progress);
    positionMeters += STEP_METERS;
    await emitFixAt(progress.direction, positionMeters);
  }

  async function moveTo({ stopIndex, offsetMeters = 0 }) {
    const progress = store.get(tripProgressAtom);
    const targetMeters = progress.direction.stopProgressMeters[stopIndex] + offsetMeters;
    syncPosition(progress);
    do {
      positionMeters = Math.min(positionMeters + STEP_METERS, targetMeters);
      await emitFixAt(progress.direction, positionMeters);
    } while (positionMeters < targetMeters);
  }

  window.previewRide = { moveTo };
  if (sessionStorage.getItem('ride') !== 'manual') setInterval(moveOneStep, STEP_INTERVAL_MS);
}

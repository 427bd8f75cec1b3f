import { jest } from '@jest/globals';

import { buildFix, getStop } from '../fixtures/reminders.js';

/** A location service that replays the coordinates that a test passes to `replay`. */
export function createFakeLocation({
  locationPermission = 'undetermined',
  locationAnswer = 'granted',
  position = getStop('hkust-north'),
}) {
  let permission = locationPermission;
  let isTracking = false;
  let handleFixes = null;

  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      if (permission === 'undetermined') permission = locationAnswer;
      return permission;
    }),
    getPosition: jest.fn(async () => buildFix(position)),
    defineTask(handler) {
      handleFixes = handler;
    },
    startTracking: jest.fn(async () => {
      isTracking = true;
    }),
    stopTracking: jest.fn(async () => {
      isTracking = false;
    }),

    get isTracking() {
      return isTracking;
    },
    /** Delivers each of `positions` as one update, while tracking is on. See buildFix. */
    async replay(positions) {
      for (const nextPosition of positions) {
        if (isTracking) await handleFixes([buildFix(nextPosition)]);
      }
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
  };
}

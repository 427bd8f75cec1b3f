import { locationPermission } from './permission.js';

// Presets in sessionStorage: "position" is "<lat>,<lon>", and "locationSignal" is "weak" or "none".

const CAMPUS_POSITION = '22.3375,114.2630';
const GOOD_ACCURACY_METERS = 10;
const WEAK_ACCURACY_METERS = 500;

let handleFixes = null;
let isTracking = false;

function createFix(fields) {
  const isWeak = sessionStorage.getItem('locationSignal') === 'weak';
  const accuracyMeters = isWeak ? WEAK_ACCURACY_METERS : GOOD_ACCURACY_METERS;
  return {
    heading: null,
    speedMetersPerSecond: null,
    ...fields,
    accuracyMeters,
    timeMs: Date.now(),
  };
}

function hasSignal() {
  return sessionStorage.getItem('locationSignal') !== 'none';
}

/** Passes a fix to the location task while tracking is on, and waits for the task. */
export async function emitFix(fields) {
  if (isTracking && hasSignal()) await handleFixes([createFix(fields)]);
}

export const location = {
  getPermission: locationPermission.getState,
  requestPermission: locationPermission.request,

  async getPosition() {
    if (!hasSignal()) throw new Error('No location fix: locationSignal is "none"');
    const position = sessionStorage.getItem('position') ?? CAMPUS_POSITION;
    const [lat, lon] = position.split(',').map(Number);
    return createFix({ lat, lon });
  },

  defineTask(handler) {
    handleFixes = handler;
  },

  async startTracking() {
    isTracking = true;
  },

  async stopTracking() {
    isTracking = false;
  },
};

import { SECOND_MS } from '@yau-lok/domain';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'trip-location';
const FIX_INTERVAL_MS = 2 * SECOND_MS;
const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

// iOS reports an unknown value as a negative number. Android reports it as 0.
function toKnownValue(value) {
  return value > 0 ? value : null;
}

function toFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timeMs: timestamp,
    accuracyMeters: toKnownValue(coords.accuracy),
    heading: toKnownValue(coords.heading),
    speedMetersPerSecond: toKnownValue(coords.speed),
  };
}

async function toPermission({ granted, canAskAgain, ios, android }) {
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

export const location = {
  /** Resolves to "granted", "approximate", "denied", "undetermined" or "disabled". */
  async getPermission() {
    return toPermission(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    const permission = await toPermission(await Location.requestForegroundPermissionsAsync());
    // Android allows another prompt after the first refusal.
    return permission === 'undetermined' ? 'denied' : permission;
  },

  /** Resolves to one fix. expo-location has no timeout of its own. */
  getPosition() {
    return new Promise((resolve, reject) => {
      const timeout = setTimeout(
        () => reject(new Error(`No location fix within ${POSITION_TIMEOUT_MS} ms`)),
        POSITION_TIMEOUT_MS
      );
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
        .then(toFix)
        .then(resolve, reject)
        .finally(() => clearTimeout(timeout));
    });
  },

  /** Sets the function that receives fixes during tracking. A location error yields no fixes. */
  defineTask(handleFixes) {
    TaskManager.defineTask(TASK_NAME, ({ data, error }) =>
      handleFixes(error ? [] : data.locations.map(toFix))
    );
  },

  /**
   * Starts or restarts updates that continue with the screen locked, on foreground permission.
   * The app must be in the foreground. Android shows `title` and `body` until stopTracking.
   */
  startTracking({ title, body }) {
    return Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: FIX_INTERVAL_MS,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    });
  },

  async stopTracking() {
    // Stopping a task that is not registered rejects.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};

import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { location } from './location';

jest.mock('expo-location');
jest.mock('expo-task-manager');

const COORDS = { latitude: 22.33, longitude: 114.26, accuracy: 8, heading: 90, speed: 12 };
const EXPECTED_FIX = {
  lat: 22.33,
  lon: 114.26,
  timeMs: 1000,
  accuracyMeters: 8,
  heading: 90,
  speedMetersPerSecond: 12,
};

async function runTask(taskBody) {
  const handleFixes = jest.fn();
  location.defineTask(handleFixes);
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  await executeTask(taskBody);
  return handleFixes.mock.lastCall[0];
}

beforeEach(() => {
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

test('tracks with its task at high accuracy, without pauses, in a foreground service', async () => {
  location.defineTask(jest.fn());
  const [taskName] = TaskManager.defineTask.mock.lastCall;

  await location.startTracking({ title: 'On the way', body: 'To Hang Hau' });

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, {
    accuracy: Location.Accuracy.High,
    timeInterval: 2000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'On the way', notificationBody: 'To Hang Hau' },
  });
});

test.each([
  [true, 1],
  [false, 0],
])('when tracking is %p, stopping makes %i native calls', async (isTracking, expectedCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isTracking);

  await location.stopTracking();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
});

test('requests only the foreground permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await location.requestPermission()).toBe('granted');
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a refused prompt as denied, even if the system allows another', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });

  expect(await location.requestPermission()).toBe('denied');
});

test.each([
  [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (response, expectedPermission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.getPermission()).toBe(expectedPermission);
});

test('reports that location is turned off on the phone', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await location.getPermission()).toBe('disabled');
});

test('passes the task’s locations on as fixes', async () => {
  const data = { locations: [{ coords: COORDS, timestamp: 1000 }] };

  expect(await runTask({ data })).toEqual([EXPECTED_FIX]);
});

test('passes an unknown heading and speed on as null', async () => {
  const data = { locations: [{ coords: { ...COORDS, heading: -1, speed: -1 }, timestamp: 1000 }] };

  expect(await runTask({ data })).toMatchObject([{ heading: null, speedMetersPerSecond: null }]);
});

test('passes a location error on as an update without fixes', async () => {
  expect(await runTask({ data: null, error: { code: 0 } })).toEqual([]);
});

test('returns one position', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: COORDS, timestamp: 1000 });

  expect(await location.getPosition()).toEqual(EXPECTED_FIX);
});

test('rejects when no position comes within 15 s', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const position = location.getPosition();
  jest.advanceTimersByTime(15_000);

  await expect(position).rejects.toThrow('No location fix within 15000 ms');
});

import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

import { matchReport } from './matchReport.js';
import { campusIndex, locateOnLine, ScriptedVehicle } from '../../test/server/scriptedFleet.js';

// About 400 m and 2 km to the east of 11M.
const { lat, lon } = locateOnLine('11M_0', 2000);
const DETOUR_POSITION = { lat, lon: lon + 0.004 };
const DISTANT_POSITION = { lat, lon: lon + 0.02 };

function startTrip() {
  return new ScriptedVehicle().driveAlong('11M_0', { toMeters: 1800 });
}

describe('an unusable report', () => {
  test.each([
    ['repeats the last time', () => ({})],
    ['is out of order', (timeMs) => ({ reportedAtMs: timeMs - SECOND_MS })],
    ['is inaccurate', (timeMs) => ({ reportedAtMs: timeMs + SECOND_MS, accuracyMeters: 500 })],
    ['names an unknown route', (timeMs) => ({ reportedAtMs: timeMs + SECOND_MS, routeId: '99' })],
  ])('leaves the same state object when it %s', (_, getFields) => {
    const { state, lastReport, timeMs } = startTrip();
    const report = { ...lastReport, ...getFields(timeMs) };

    expect(matchReport({ networkIndex: campusIndex, state, report }).state).toBe(state);
  });
});

describe('a vehicle off its route', () => {
  test('is drawn where it is during a detour', () => {
    expect(startTrip().sendReport(DETOUR_POSITION).getRecord()).toMatchObject(DETOUR_POSITION);
  });

  test('is not published beyond 1 km', () => {
    expect(startTrip().sendReport(DISTANT_POSITION).getRecord()).toBeNull();
  });

  test('has no coordinates in its state beyond 1 km', () => {
    const { state } = startTrip().sendReport(DISTANT_POSITION);

    expect(JSON.stringify(state)).not.toMatch(/"lat"|"lon"/);
  });

  test('is off duty after 10 min', () => {
    const vehicle = startTrip()
      .sendReport(DETOUR_POSITION)
      .standFor(10 * MINUTE_MS);

    expect(vehicle.state).toMatchObject({ position: null, motion: null, trip: null });
  });

  test('stays off duty when it reports from there again after a long silence', () => {
    const vehicle = startTrip()
      .sendReport(DETOUR_POSITION)
      .pauseReports(30 * MINUTE_MS);

    expect(vehicle.sendReport().getRecord()).toBeNull();
  });

  test('is on duty again once it is back on the route', () => {
    const vehicle = startTrip()
      .sendReport(DISTANT_POSITION)
      .standFor(20 * MINUTE_MS);

    vehicle.driveAlong('11M_1', { toMeters: 500 });

    expect(vehicle.getRecord()).toMatchObject({ directionId: '11M_1' });
  });

  test('keeps its trip through one distant fix', () => {
    const vehicle = startTrip().sendReport(DISTANT_POSITION);

    vehicle.driveAlong('11M_0', { fromMeters: 2000 });

    expect(vehicle.completedTrips).toMatchObject([{ startMeters: 30 }]);
  });

  test('adds nothing to the history for the stretch of a long detour', () => {
    const vehicle = startTrip()
      .sendReport(DETOUR_POSITION)
      .standFor(5 * MINUTE_MS);

    vehicle.driveAlong('11M_0', { fromMeters: 2000 });

    expect(vehicle.completedTrips).toMatchObject([{ progressMeters: 1800 }, { startMeters: 2000 }]);
  });
});

describe('a route change', () => {
  test('matches the vehicle on the new route', () => {
    const vehicle = startTrip().driveAlong('11_0', { fromMeters: 6000, toMeters: 6100 });

    expect(vehicle.getRecord()).toMatchObject({ routeId: '11', directionId: '11_0' });
  });

  test('completes only the observed part of the old trip', () => {
    const vehicle = startTrip().driveAlong('11_0', { fromMeters: 6000, toMeters: 6100 });

    expect(vehicle.completedTrips).toMatchObject([{ directionId: '11M_0', progressMeters: 1800 }]);
  });
});

test('keeps the state under 3 KB at the end of the longest line', () => {
  const { state } = new ScriptedVehicle().driveAlong('12_0', { toMeters: 20_700 });

  expect(JSON.stringify(state).length).toBeLessThan(3000);
});

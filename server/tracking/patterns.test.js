import { MINUTE_MS } from '@yau-lok/domain';

import { indexNetwork } from './networkIndex.js';
import { NOW_MS } from '../../test/fixtures/time.js';
import { campusNetwork } from '../../test/server/campus.js';
import { ScriptedVehicle } from '../../test/server/scriptedFleet.js';

// 11M_0 leaves at 10:00 and 10:05. This adds an express on the same road at 10:02, which is NOW_MS.
const { routes, timetables } = campusNetwork;
const route = routes.find(({ id }) => id === '11M');
const [direction] = route.directions;
const express = {
  ...direction,
  id: 'express',
  stopIds: direction.stopIds.toSpliced(1, 1),
  stopProgressMeters: direction.stopProgressMeters.toSpliced(1, 1),
};

function createVehicle(pattern, startMs) {
  const schedules = timetables.schedules
    .filter(({ directionId }) => directionId === direction.id)
    .map((schedule) => ({
      ...schedule,
      directionId: pattern.id,
      startSeconds: 10 * 3600 + 120,
      headwayBands: [],
    }));
  const networkIndex = indexNetwork({
    ...campusNetwork,
    routes: [{ ...route, directions: [...route.directions, pattern] }],
    timetables: { ...timetables, schedules: [...timetables.schedules, ...schedules] },
  });
  return new ScriptedVehicle({ networkIndex, startMs });
}

test.each([
  ['express', NOW_MS],
  ['11M_0', NOW_MS + 3 * MINUTE_MS],
])('records a trip as %s when that pattern is due', (directionId, startMs) => {
  const vehicle = createVehicle(express, startMs).driveAlong('11M_0');

  expect(vehicle.completedTrips).toMatchObject([{ directionId, startMeters: 30 }]);
});

test('takes the pattern that is due after a layover', () => {
  const vehicle = createVehicle(express, NOW_MS - 4 * MINUTE_MS);
  vehicle.driveAlong('11M_1', { fromMeters: 4000 }).standFor(3 * MINUTE_MS);

  vehicle.driveAlong('11M_0', { toMeters: 1000 });

  expect(vehicle.state.trip.directionId).toBe('express');
});

test('follows the road when the vehicle does not drive the pattern that is due', () => {
  const [[lat, lon]] = direction.shape;
  const shape = [
    [lat, lon],
    [lat - 0.04, lon],
  ];
  const vehicle = createVehicle({ ...express, shape }, NOW_MS);

  vehicle.driveAlong('11M_0', { toMeters: 600 });

  expect(vehicle.state.trip.directionId).toBe('11M_0');
});

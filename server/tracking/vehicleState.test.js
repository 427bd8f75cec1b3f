import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

import { matchReport } from './matchReport.js';
import { indexNetwork } from './networkIndex.js';
import { toVehicleRecord } from './vehicleState.js';
import { campusNetwork } from '../../test/server/campus.js';
import { locateOnLine, ScriptedVehicle } from '../../test/server/scriptedFleet.js';

function driveTo(toMeters) {
  return new ScriptedVehicle().driveAlong('11M_1', { toMeters });
}

test('publishes the position, direction and next stop', () => {
  const vehicle = driveTo(1000);

  expect(vehicle.getRecord()).toEqual({
    ...locateOnLine('11M_1', 1000),
    id: 'bus-1',
    directionId: '11M_1',
    reportedAt: new Date(vehicle.timeMs).toISOString(),
    nextStopIndex: 2,
  });
});

test('counts a stop as the next one until the vehicle has left it', () => {
  expect(driveTo(680).getRecord().nextStopIndex).toBe(1);
});

test('hides a vehicle that is silent for 11 min', () => {
  expect(
    driveTo(1000)
      .pauseReports(11 * MINUTE_MS)
      .getRecord()
  ).toBeNull();
});

describe('after an import drops the direction of a stored state', () => {
  const routes = campusNetwork.routes.map((route) => ({
    ...route,
    directions: route.directions.slice(0, 1),
  }));
  const networkIndex = indexNetwork({ ...campusNetwork, routes });
  const { state, lastReport, timeMs } = driveTo(1000);

  test('hides the vehicle', () => {
    expect(toVehicleRecord({ networkIndex, state, nowMs: timeMs })).toBeNull();
  });

  test('matches its next report afresh', () => {
    const location = locateOnLine('11M_0', 2000);
    const report = { ...lastReport, ...location, reportedAtMs: timeMs + SECOND_MS };

    expect(matchReport({ networkIndex, state, report }).state.trip.directionId).toBe('11M_0');
  });
});

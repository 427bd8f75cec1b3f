import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

import { indexNetwork } from './networkIndex.js';
import { buildLoopNetwork } from '../../dev/evaluation/loopNetwork.js';
import { NOW_MS } from '../../test/fixtures/time.js';
import { campusIndex, locateOnLine, ScriptedVehicle } from '../../test/server/scriptedFleet.js';

test('waits for the opposite direction after the last stop', () => {
  const { state, completedTrips } = new ScriptedVehicle().driveAlong('11M_0');

  expect(state.trip).toMatchObject({
    directionId: '11M_1',
    hasDeparted: false,
    layoverStartedAtMs: completedTrips[0].endedAtMs,
  });
});

test('keeps the id of a waiting trip when it departs', () => {
  const vehicle = new ScriptedVehicle().driveAlong('11M_0').standFor(3 * MINUTE_MS);
  const { id } = vehicle.state.trip;

  vehicle.driveAlong('11M_1', { toMeters: 500 });

  expect(vehicle.state.trip).toMatchObject({ id, hasDeparted: true });
});

test.each([...campusIndex.directionsById.values()])(
  'rounds the terminus of $id with a layover at the first stop of the way back',
  ({ id, nextDirectionId }) => {
    const { stopIds, departureMeters } = campusIndex.directionsById.get(nextDirectionId);
    const { lat, lon } = campusIndex.stopsById.get(stopIds[0]);
    const vehicle = new ScriptedVehicle().driveAlong(id).pauseReports(MINUTE_MS);
    const { timeMs } = vehicle.sendReport({ lat, lon }).standFor(12 * MINUTE_MS);

    vehicle.driveAlong(nextDirectionId, { toMeters: 1000 });

    expect(vehicle.state.trip).toMatchObject({
      layoverStartedAtMs: vehicle.completedTrips[0].endedAtMs,
      startMeters: departureMeters,
    });
    expect(vehicle.state.trip.departedAtMs).toBeGreaterThan(timeMs);
  }
);

test('ends the trip of a vehicle that stands between the terminus and an earlier pass', () => {
  // 11_1 passes within 10 m of its last stop 135 m before it gets there.
  const vehicle = new ScriptedVehicle().driveAlong('11_1', { toMeters: 11_831, heading: null });

  vehicle.standFor(3 * MINUTE_MS);

  expect(vehicle.state.trip).toMatchObject({ directionId: '11_0', hasDeparted: false });
});

test('waits again after a manoeuvre that returns to the first stop', () => {
  const vehicle = new ScriptedVehicle().driveAlong('11M_0', { toMeters: 50 });

  vehicle.sendReport(locateOnLine('11M_0', 10)).standFor(MINUTE_MS);

  expect(vehicle.state.trip).toMatchObject({ hasDeparted: false, departedAtMs: null });
});

test('does not depart on a fix that is past the first stop by less than its accuracy', () => {
  const vehicle = new ScriptedVehicle().sendReport(locateOnLine('11M_0', 0));

  vehicle.sendReport({ ...locateOnLine('11M_0', 60), accuracyMeters: 50 });

  expect(vehicle.state.trip.hasDeparted).toBe(false);
});

test('waits at the first stop of a loop whose shape runs on past it', () => {
  const network = buildLoopNetwork();
  const [direction] = network.routes[0].directions;
  direction.shape.push(direction.shape[1]);
  const vehicle = new ScriptedVehicle({ networkIndex: indexNetwork(network) });

  vehicle.driveAlong(direction.id, { toMeters: direction.stopProgressMeters.at(-1) });

  expect(Math.abs(vehicle.state.trip.progressMeters)).toBeLessThan(1);
});

test('dates a departure shortly before the first report after a silent layover', () => {
  const vehicle = new ScriptedVehicle({ intervalMs: 5 * MINUTE_MS });

  vehicle.sendReport(locateOnLine('11M_0', 0)).sendReport(locateOnLine('11M_0', 100));

  expect(vehicle.state.trip.departedAtMs).toBeGreaterThan(NOW_MS + 5 * MINUTE_MS - 30 * SECOND_MS);
});

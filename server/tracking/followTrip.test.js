import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

import { campusIndex, locateOnLine, ScriptedVehicle } from '../../test/server/scriptedFleet.js';

describe.each([5, 30])('with a report every %i s and no heading', (intervalSeconds) => {
  test.each([...campusIndex.directionsById.values()])('records $id as one trip', (direction) => {
    const vehicle = new ScriptedVehicle({ intervalMs: intervalSeconds * SECOND_MS });

    vehicle.driveAlong(direction.id, { heading: null });

    expect(vehicle.completedTrips).toMatchObject([
      {
        directionId: direction.id,
        startMeters: direction.departureMeters,
        progressMeters: direction.arrivalMeters,
      },
    ]);
  });
});

describe('on the campus spur of 11_0, whose tip is at 4,219 m', () => {
  test.each([
    ['in', 4000],
    ['out', 4500],
  ])('matches a vehicle on the way %s to that pass', (_, toMeters) => {
    const vehicle = new ScriptedVehicle().driveAlong('11_0', { toMeters, heading: null });

    expect(vehicle.state.trip.progressMeters).toBe(toMeters);
  });

  test('takes no evidence for either way from the drift of a standing vehicle', () => {
    const vehicle = new ScriptedVehicle().driveAlong('11_0', { toMeters: 4150, heading: null });
    const [, wayOut] = vehicle.state.candidates;

    vehicle.sendReport({ ...locateOnLine('11_0', 4135), heading: null });

    expect(vehicle.state.candidates[1].cost).toBeCloseTo(wayOut.cost, 1);
  });
});

describe('a vehicle that joins mid-route', () => {
  const location = locateOnLine('11M_1', 1500);

  test('has no trip while its direction is undecided', () => {
    const vehicle = new ScriptedVehicle().sendReport({ ...location, heading: null });

    expect(vehicle.standFor(5 * MINUTE_MS).state.trip).toBeNull();
  });

  test('gets its direction from one report with a heading', () => {
    expect(new ScriptedVehicle().sendReport(location).state.trip.directionId).toBe('11M_1');
  });

  test('gets its direction from two reports without one', () => {
    const vehicle = new ScriptedVehicle();

    vehicle.driveAlong('11M_1', { fromMeters: 1500, toMeters: 1600, heading: null });

    expect(vehicle.state.trip).toMatchObject({ directionId: '11M_1', departedAtMs: null });
  });
});

describe('a trip under way', () => {
  const startTrip = () => new ScriptedVehicle().driveAlong('11M_0', { toMeters: 1800 });

  test.each([500, 2600, 3900])('is not changed by one fix that jumps to %i m', (meters) => {
    const expected = new ScriptedVehicle().driveAlong('11M_0');
    const vehicle = startTrip().sendReport(locateOnLine('11M_0', meters));

    vehicle.driveAlong('11M_0', { fromMeters: 2000 });

    expect(vehicle.completedTrips).toEqual(expected.completedTrips);
  });

  test('changes direction within four reports of a U-turn', () => {
    const vehicle = startTrip();

    vehicle.driveAlong('11M_1', { fromMeters: 2150, toMeters: 2450, heading: null });

    expect(vehicle.state.trip.directionId).toBe('11M_1');
  });

  test('is not recorded across a long gap', () => {
    const vehicle = startTrip().pauseReports(5 * MINUTE_MS);

    vehicle.driveAlong('11M_0', { fromMeters: 3000 });

    expect(vehicle.completedTrips).toMatchObject([{ progressMeters: 1800 }, { startMeters: 3000 }]);
  });

  test('keeps its id across a long gap', () => {
    const vehicle = startTrip().pauseReports(5 * MINUTE_MS);
    const { id } = vehicle.state.trip;

    vehicle.driveAlong('11M_0', { fromMeters: 3000, toMeters: 3200 });

    expect(vehicle.state.trip).toMatchObject({ id, progressMeters: 3200 });
  });

  test('is not recorded across a frozen position', () => {
    const vehicle = startTrip().standFor(3 * MINUTE_MS);

    vehicle.driveAlong('11M_0', { fromMeters: 2700 });

    const stepSeconds = vehicle.completedTrips.flatMap((trip) => trip.stepSeconds);
    expect(Math.max(...stepSeconds)).toBeLessThan(30);
  });
});

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

import { NOW_MS } from '../../test/fixtures/time.js';
import { forecastFleet, ScriptedVehicle } from '../../test/server/scriptedFleet.js';

// 11M_0 is 3.9 km long, with one stop on the way at 3.2 km. It leaves every 5 min from 10:00.
const TEN_O_CLOCK_MS = NOW_MS - 2 * MINUTE_MS;
const LAST_WEEK_MS = TEN_O_CLOCK_MS - 7 * DAY_MS;

function createVehicles(count, firstStartMs) {
  return Array.from({ length: count }, (_, index) => {
    const startMs = firstStartMs + index * 5 * MINUTE_MS;
    return new ScriptedVehicle({ vehicleId: `past-${index}`, startMs });
  });
}

function driveTrips({ count = 5, startMs = LAST_WEEK_MS, metersPerSecond }) {
  return createVehicles(count, startMs).map((vehicle) =>
    vehicle.driveAlong('11M_0', { metersPerSecond })
  );
}

/** Leaves a vehicle 3 km from campus. */
function startTrip(options) {
  return new ScriptedVehicle(options).driveAlong('11M_0', { toMeters: 900 });
}

function getMinutesToCampus(pastVehicles, vehicle = startTrip()) {
  const [{ estimates }] = forecastFleet([vehicle], { pastVehicles });
  return (estimates.at(-1).estimatedAtMs - vehicle.timeMs) / MINUTE_MS;
}

// The true times over 3 km are 5 and 10 min. These include the early bias.
const FAST = { metersPerSecond: 10, minutes: 4.6 };
const SLOW = { metersPerSecond: 5, minutes: 9.3 };

describe('the travel time', () => {
  test("is the timetable's without history", () => {
    // The timetable's 5.7 min, less the early bias.
    expect(getMinutesToCampus([])).toBeCloseTo(5.1, 0);
  });

  test.each([FAST, SLOW])('is learned from trips at $metersPerSecond m/s', (pace) => {
    expect(getMinutesToCampus(driveTrips(pace))).toBeCloseTo(pace.minutes, 1);
  });

  test('is learned from a single trip', () => {
    expect(getMinutesToCampus(driveTrips({ ...SLOW, count: 1 }))).toBeCloseTo(SLOW.minutes, 1);
  });

  test("is Saturday's on the first Sunday", () => {
    const weekdayTrips = driveTrips({ ...FAST, count: 10, startMs: NOW_MS - 3 * DAY_MS });
    const saturdayTrips = driveTrips({ ...SLOW, startMs: NOW_MS - 2 * DAY_MS });
    const vehicle = startTrip({ startMs: NOW_MS - DAY_MS });

    const minutes = getMinutesToCampus([...weekdayTrips, ...saturdayTrips], vehicle);

    expect(minutes).toBeCloseTo(SLOW.minutes, 0);
  });

  test.each([
    ['one very slow trip', { count: 1, metersPerSecond: 2 }],
    ['trips at another time of day', { ...SLOW, count: 10, startMs: LAST_WEEK_MS + 8 * HOUR_MS }],
    ['trips on a Sunday', { ...SLOW, count: 7, startMs: LAST_WEEK_MS - DAY_MS }],
    ['one slow vehicle ahead', { ...SLOW, count: 1, startMs: NOW_MS - 20 * MINUTE_MS }],
  ])('is hardly changed by %s', (_, otherTrips) => {
    const pastVehicles = [...driveTrips({ ...FAST, count: 6 }), ...driveTrips(otherTrips)];

    expect(getMinutesToCampus(pastVehicles)).toBeCloseTo(FAST.minutes, 0);
  });

  test('follows a jam that held up the last two vehicles', () => {
    const usualTrips = driveTrips({ ...FAST, count: 20, startMs: LAST_WEEK_MS - HOUR_MS });
    const jammedTrips = driveTrips({ ...SLOW, count: 2, startMs: NOW_MS - 20 * MINUTE_MS });

    expect(getMinutesToCampus([...usualTrips, ...jammedTrips])).toBeCloseTo(SLOW.minutes, 0);
  });

  test('counts down during a usual long dwell', () => {
    const driveToStop = (vehicle) => vehicle.driveAlong('11M_0', { toMeters: 3240 });
    const pastVehicles = createVehicles(5, LAST_WEEK_MS).map((vehicle) =>
      driveToStop(vehicle)
        .standFor(15 * MINUTE_MS)
        .driveAlong('11M_0', { fromMeters: 3240 })
    );
    const vehicle = driveToStop(new ScriptedVehicle()).standFor(13 * MINUTE_MS);

    expect(getMinutesToCampus(pastVehicles, vehicle)).toBeCloseTo(3, 0);
  });

  test('includes the wait of an early vehicle where vehicles hold for the timetable', () => {
    const pastVehicles = createVehicles(10, LAST_WEEK_MS).map((vehicle, index) => {
      const holdEndMs = vehicle.timeMs + 10 * MINUTE_MS;
      vehicle.driveAlong('11M_0', { toMeters: 3240, metersPerSecond: 6 + index });
      return vehicle.standFor(holdEndMs - vehicle.timeMs).driveAlong('11M_0', { fromMeters: 3240 });
    });
    const [earlyMs, lateMs] = [14, 7].map((metersPerSecond) => {
      const vehicle = new ScriptedVehicle({ startMs: TEN_O_CLOCK_MS });
      vehicle.driveAlong('11M_0', { toMeters: 3000, metersPerSecond });
      return forecastFleet([vehicle], { pastVehicles })[0].estimates.at(-1).estimatedAtMs;
    });

    expect(Math.abs(lateMs - earlyMs)).toBeLessThan(30 * SECOND_MS);
  });
});

test('lists only the stops not yet left', () => {
  const [{ estimates }] = forecastFleet([
    new ScriptedVehicle().driveAlong('11M_1', { toMeters: 3300 }),
  ]);

  expect(estimates.map(({ stopIndex }) => stopIndex)).toEqual([3, 4, 5, 6]);
});

test('gives no estimate for a vehicle that is silent for 11 min', () => {
  expect(forecastFleet([startTrip().pauseReports(11 * MINUTE_MS)])).toEqual([]);
});

test('does not advance the overdue estimates of a silent vehicle', () => {
  expect(getMinutesToCampus([], startTrip().pauseReports(9 * MINUTE_MS))).toBeLessThan(-2);
});

test('gives no estimate for a vehicle that is parked on the route', () => {
  expect(forecastFleet([startTrip().standFor(20 * MINUTE_MS)])).toEqual([]);
});

test('gives no estimate for an off-duty vehicle', () => {
  expect(forecastFleet([startTrip().sendReport({ lat: 22.5, lon: 114 })])).toEqual([]);
});

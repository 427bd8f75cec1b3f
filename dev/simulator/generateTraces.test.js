import {
  createRouteLine,
  getDistanceMeters,
  getPositionAlongLine,
  listTripsOnDate,
  MINUTE_MS,
  SECOND_MS,
} from '@yau-lok/domain';

import { generateTraces } from './generateTraces.js';
import { groupBy, listUnique } from '../../server/collections.js';
import { campusNetwork } from '../../test/server/campus.js';
import { parseTime } from '../../test/server/liveScenario.js';
import { buildLoopNetwork } from '../evaluation/loopNetwork.js';

const ROUTE_11M = campusNetwork.routes.find((route) => route.id === '11M');

function simulatePeriod(fromTime, toTime, options) {
  return generateTraces({
    network: { ...campusNetwork, routes: [ROUTE_11M] },
    fromMs: parseTime(fromTime),
    toMs: parseTime(toTime),
    seed: 1,
    ...options,
  });
}

/** Returns [previous, next] for the consecutive records of each vehicle. */
function listConsecutivePairs(records) {
  return [...groupBy(records, (record) => record.vehicleId).values()].flatMap((group) =>
    group.slice(1).map((record, index) => [group[index], record])
  );
}

test('one seed always gives the same traces', () => {
  expect(simulatePeriod('10:00', '10:10')).toEqual(simulatePeriod('10:00', '10:10'));
});

test('another seed gives other arrivals', () => {
  expect(simulatePeriod('10:00', '10:10', { seed: 2 }).arrivals).not.toEqual(
    simulatePeriod('10:00', '10:10').arrivals
  );
});

test('every timetable departure is run once', () => {
  const expectedTrips = listTripsOnDate(campusNetwork.timetables, '11M_0', '2027-01-11').filter(
    (trip) => trip.departureMs < parseTime('10:03')
  );

  const { departures } = simulatePeriod('05:00', '10:03');

  expect(
    departures
      .filter(({ directionId }) => directionId === '11M_0')
      .map((departure) => departure.scheduledAtMs)
  ).toEqual(expectedTrips.map((trip) => trip.departureMs));
});

test('a vehicle alternates between the directions', () => {
  const pairs = listConsecutivePairs(simulatePeriod('11:00', '12:00').departures);

  expect(
    listUnique(pairs.map(([previous, next]) => previous.directionId !== next.directionId))
  ).toEqual([true]);
});

test('a vehicle runs a loop repeatedly', () => {
  const { departures } = simulatePeriod('07:00', '12:00', { network: buildLoopNetwork() });

  expect(listConsecutivePairs(departures).length).toBeGreaterThan(departures.length / 2);
});

test('a vehicle never jumps between two reports', () => {
  const { reports } = simulatePeriod('10:00', '10:30', { network: campusNetwork });

  const jumps = listConsecutivePairs(reports).filter(
    ([from, to]) => getDistanceMeters(from, to) > 200
  );

  expect(jumps).toEqual([]);
});

test('a vehicle is 30 m before the stop at its true arrival', () => {
  const [{ shape, stopProgressMeters }] = ROUTE_11M.directions;
  const { reports, arrivals } = simulatePeriod('10:00', '10:10', {
    reportIntervalMs: SECOND_MS / 4,
  });
  const { vehicleId, stopIndex, arrivedAtMs } = arrivals.find(
    ({ directionId }) => directionId === '11M_0'
  );

  const position = reports.find(
    (report) => report.vehicleId === vehicleId && report.reportedAtMs >= arrivedAtMs
  );

  const expected = getPositionAlongLine(createRouteLine(shape), stopProgressMeters[stopIndex] - 30);
  expect(getDistanceMeters(position, expected)).toBeLessThan(20);
});

test('a jam delays the vehicles that drive through it', () => {
  const jam = {
    directionId: '11M_0',
    fromMeters: 1000,
    toMeters: 1500,
    startMs: 0,
    endMs: Infinity,
    speedMetersPerSecond: 1,
  };

  const [[freeArrival], [jammedArrival]] = [[], [jam]].map(
    (jams) => simulatePeriod('06:00', '06:30', { jams }).arrivals
  );

  expect(jammedArrival.arrivedAtMs - freeArrival.arrivedAtMs).toBeGreaterThan(7 * MINUTE_MS);
});

describe('at night', () => {
  function listReportingRouteIds(options) {
    const { reports } = simulatePeriod('02:40', '02:41', { network: campusNetwork, ...options });
    return listUnique(reports.map((report) => report.routeId)).sort();
  }

  test('only the night route reports', () => {
    expect(listReportingRouteIds()).toEqual(['11S']);
  });

  test('runsAllHours keeps the day routes running', () => {
    expect(listReportingRouteIds({ runsAllHours: true })).toEqual([
      '11',
      '11M',
      '11S',
      '12',
      '792M',
    ]);
  });
});

test('runsAllHours does not run the night route by day', () => {
  const { reports } = simulatePeriod('14:00', '14:01', {
    network: campusNetwork,
    runsAllHours: true,
  });

  expect(reports.map((report) => report.routeId)).not.toContain('11S');
});

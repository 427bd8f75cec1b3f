import { DAY_MS, formatCampusTime, MINUTE_MS } from '@yau-lok/domain';

import { campusIndex, forecastFleet, ScriptedVehicle } from '../../test/server/scriptedFleet.js';

// On Monday 11M leaves campus every 5 min from 10:00, and for the last time at 24:00.
function getTimeMs(clockTime) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return Date.parse('2027-01-11T00:00:00+08:00') + (hours * 60 + minutes) * MINUTE_MS;
}

/** The last 600 m before campus take a minute. */
function arriveAtCampus(timeMs, vehicleId = 'bus-1') {
  const vehicle = new ScriptedVehicle({ vehicleId, startMs: timeMs - MINUTE_MS });
  return vehicle.driveAlong('11M_0', { fromMeters: 3290 });
}

function turnRound(arrivalMs, layoverMinutes) {
  return arriveAtCampus(arrivalMs, 'past')
    .standFor(layoverMinutes * MINUTE_MS)
    .driveAlong('11M_1');
}

function listDepartures(vehicles, options) {
  return forecastFleet(vehicles, options)
    .filter(({ hasDeparted }) => !hasDeparted)
    .map(
      ({ vehicleId, departureMs }) =>
        `${vehicleId} ${formatCampusTime(campusIndex.timetables, departureMs)}`
    );
}

test('gives an inbound vehicle an estimate at every stop of its next trip', () => {
  const [, next] = forecastFleet([new ScriptedVehicle().driveAlong('11M_0', { toMeters: 2000 })]);

  expect(next).toMatchObject({ directionId: '11M_1', hasDeparted: false, tripId: null });
  expect(next.estimates.map(({ stopIndex }) => stopIndex)).toEqual([0, 1, 2, 3, 4, 5, 6]);
});

test('gives a waiting vehicle the next nominal departure', () => {
  expect(listDepartures([arriveAtCampus(getTimeMs('10:12'))])).toEqual(['bus-1 10:15']);
});

test('queues waiting vehicles first in, first out', () => {
  const vehicles = [
    arriveAtCampus(getTimeMs('10:13'), 'bus-2'),
    arriveAtCampus(getTimeMs('10:12')),
  ];

  expect(listDepartures(vehicles)).toEqual(['bus-1 10:15', 'bus-2 10:20']);
});

test('skips a nominal departure whose vehicle has left early', () => {
  const departed = new ScriptedVehicle({ vehicleId: 'bus-2', startMs: getTimeMs('10:13') });
  departed.driveAlong('11M_1', { toMeters: 500 });

  expect(listDepartures([arriveAtCampus(getTimeMs('10:14')), departed])).toContain('bus-1 10:20');
});

describe('with history', () => {
  function turnRoundLastWeek({ arrivalIntervalMinutes, layoverMinutes }) {
    const firstArrivalMs = getTimeMs('10:02') - 7 * DAY_MS;
    return Array.from({ length: 10 }, (_, index) =>
      turnRound(firstArrivalMs + index * arrivalIntervalMinutes * MINUTE_MS, layoverMinutes)
    );
  }

  test('uses the learned layover where vehicles ignore the timetable', () => {
    const pastVehicles = turnRoundLastWeek({ arrivalIntervalMinutes: 6, layoverMinutes: 6 });
    const vehicle = arriveAtCampus(getTimeMs('10:32'));

    expect(listDepartures([vehicle], { pastVehicles })).toEqual(['bus-1 10:38']);
  });

  test('skips a nominal departure that is sooner than any layover seen', () => {
    const pastVehicles = turnRoundLastWeek({ arrivalIntervalMinutes: 5, layoverMinutes: 8 });
    const vehicle = arriveAtCampus(getTimeMs('10:31'));

    expect(listDepartures([vehicle], { pastVehicles })).toEqual(['bus-1 10:40']);
  });

  test('gives no departure to a vehicle that has waited 2 min longer than any before', () => {
    const pastVehicles = turnRoundLastWeek({ arrivalIntervalMinutes: 5, layoverMinutes: 3 });
    const vehicle = arriveAtCampus(getTimeMs('10:29')).standFor(5 * MINUTE_MS);

    expect(listDepartures([vehicle], { pastVehicles })).toEqual([]);
  });
});

test('gives no departure to a vehicle that is parked at the terminus', () => {
  expect(listDepartures([arriveAtCampus(getTimeMs('10:12')).standFor(20 * MINUTE_MS)])).toEqual([]);
});

test('does not queue a vehicle behind a parked one', () => {
  const parked = arriveAtCampus(getTimeMs('10:12'), 'bus-2').standFor(20 * MINUTE_MS);

  expect(listDepartures([arriveAtCampus(getTimeMs('10:32')), parked])).toEqual(['bus-1 10:35']);
});

test('gives no departure to a vehicle that has left the terminus by another road', () => {
  const vehicle = arriveAtCampus(getTimeMs('10:12'));

  vehicle.sendReport({ lon: vehicle.lastReport.lon + 0.005 }).standFor(3 * MINUTE_MS);

  expect(listDepartures([vehicle])).toEqual([]);
});

describe('after the last scheduled departure', () => {
  test('gives no departure', () => {
    const pastVehicles = [turnRound(getTimeMs('23:58'), 3)];

    expect(listDepartures([arriveAtCampus(getTimeMs('24:10'))], { pastVehicles })).toEqual([]);
  });

  test('gives a departure while vehicles are still seen leaving', () => {
    const pastVehicles = [turnRound(getTimeMs('24:08'), 2)];
    const vehicle = arriveAtCampus(getTimeMs('24:20'));

    expect(listDepartures([vehicle], { pastVehicles })).toEqual(['bus-1 00:21']);
  });

  test('gives no departure once none has left for 20 min', () => {
    const pastVehicles = [turnRound(getTimeMs('24:08'), 2)];

    expect(listDepartures([arriveAtCampus(getTimeMs('24:32'))], { pastVehicles })).toEqual([]);
  });
});

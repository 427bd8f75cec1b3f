import {
  buildSnapshotAt,
  driveVehicle,
  listRows,
  parseTime,
  selectAtStop,
} from '../../test/server/liveScenario.js';

// This vehicle takes the 10:05 departure, whose nominal time at the last stop is 10:12:32.
const EARLY_TRIP = driveVehicle('A', '11M_0', { '10:03': 0, '10:08': 3931 });

test('without vehicles, a stop lists its next three timetable times', () => {
  expect(listRows(buildSnapshotAt('10:03'), '11M_0', 0)).toEqual([
    '10:05 scheduled',
    '10:10 scheduled',
    '10:15 scheduled',
  ]);
});

test('a timetable time stays listed for two minutes', () => {
  expect(listRows(buildSnapshotAt('10:02'), '11M_0', 0)[0]).toBe('10:00 scheduled');
});

test("a night route lists tomorrow's first departures in the afternoon", () => {
  expect(listRows(buildSnapshotAt('14:00'), '11S_0', 0)).toEqual([
    '00:00 scheduled',
    '00:30 scheduled',
    '01:00 scheduled',
  ]);
});

test("yesterday's last trip is listed after midnight", () => {
  expect(listRows(buildSnapshotAt('00:10'), '11_0', 16)[0]).toBe('00:14 scheduled');
});

test("only the day's last trip is marked", () => {
  const arrivals = selectAtStop(buildSnapshotAt('23:35').arrivals, '11_0', 0);

  expect(arrivals.map((arrival) => arrival.isLastTrip)).toEqual([false, true, false]);
});

test('the last trip stays marked when a vehicle runs it', () => {
  const reports = driveVehicle('A', '11_0', { '23:50': 0, '23:53': 1500 });

  const { arrivals } = buildSnapshotAt('23:53', { reports });

  expect(selectAtStop(arrivals, '11_0', 5)[0]).toMatchObject({ vehicleId: 'A', isLastTrip: true });
});

test('an estimated arrival has every field of the record', () => {
  const { arrivals } = buildSnapshotAt('10:05', { reports: EARLY_TRIP });

  expect(selectAtStop(arrivals, '11M_0', 2)).toContainEqual({
    routeId: '11M',
    directionId: '11M_0',
    stopId: 'hkust-north',
    stopIndex: 2,
    scheduledAt: new Date(parseTime('10:12:32')).toISOString(),
    estimatedAt: expect.stringMatching(/^2027-01-11T02:\d\d:\d\d\.000Z$/),
    vehicleId: 'A',
    isLastTrip: false,
    fetchedAt: new Date(parseTime('10:05')).toISOString(),
  });
});

test('a departure leaves a stop with its vehicle, before its nominal time', () => {
  const snapshot = buildSnapshotAt('10:04', { reports: EARLY_TRIP });

  expect(listRows(snapshot, '11M_0', 0)[0]).toBe('10:10 scheduled');
});

test('a departure does not return after its vehicle has turned round', () => {
  const reports = [...EARLY_TRIP, ...driveVehicle('A', '11M_1', { '10:08:30': 0, '10:10': 800 })];

  expect(listRows(buildSnapshotAt('10:10', { reports }), '11M_0', 2)[0]).toBe('10:17 scheduled');
});

test('a departure does not return when the tracker was silent during the turn', () => {
  const reports = [
    ...driveVehicle('A', '11M_0', { '10:03': 0, '10:06': 2500 }),
    ...driveVehicle('A', '11M_1', { '10:10': 900, '10:11': 1500 }),
  ];

  expect(listRows(buildSnapshotAt('10:11', { reports }), '11M_0', 1)[0]).toBe('10:16 scheduled');
});

test("an inbound vehicle's next departure replaces one timetable row at the terminus", () => {
  const rows = listRows(buildSnapshotAt('10:07:30', { reports: EARLY_TRIP }), '11M_1', 0);

  expect(rows).toEqual(['10:10 A', '10:15 scheduled', '10:20 scheduled']);
});

test('two vehicles that wait at a terminus take different departures', () => {
  const reports = [
    ...driveVehicle('A', '11M_0', { '10:00': 0, '10:07': 3931, '10:08:30': 3931 }),
    ...driveVehicle('B', '11M_0', { '10:01': 0, '10:08': 3931, '10:08:30': 3931 }),
  ];

  const rows = listRows(buildSnapshotAt('10:08:30', { reports }), '11M_1', 0);

  expect(rows).toEqual(['10:10 A', '10:15 B', '10:20 scheduled']);
});

describe('a vehicle that has been silent for 11 minutes', () => {
  // It takes the 10:15 departure, and was last seen between stops 1 and 2.
  const reports = driveVehicle('A', '792M_0', { '10:01': 67, '10:04': 1000 });

  test('has no marker', () => {
    expect(buildSnapshotAt('10:15', { reports }).vehicles).toEqual([]);
  });

  test('leaves the timetable time at the stops ahead of it', () => {
    expect(listRows(buildSnapshotAt('10:15', { reports }), '792M_0', 2)[0]).toBe('10:22 scheduled');
  });

  test('does not return to the stops that it passed', () => {
    expect(listRows(buildSnapshotAt('10:15', { reports }), '792M_0', 1)[0]).toBe('10:48 scheduled');
  });
});

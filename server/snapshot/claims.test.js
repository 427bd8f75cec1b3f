import {
  buildSnapshotAt,
  createFixedTripNetwork,
  driveVehicle,
  listRows,
} from '../../test/server/liveScenario.js';

// 11M_0 reaches stop 1 at 3,243 m after 6:21, and stop 2 at 3,931 m after 7:32.
function listRowsAtStop1(time, reports, network) {
  return listRows(buildSnapshotAt(time, { reports, network }), '11M_0', 1);
}

test('a vehicle that leaves after a nominal departure replaces its row', () => {
  const reports = driveVehicle('A', '11M_0', { '10:01': 0, '10:05': 2000 });

  expect(listRowsAtStop1('10:05:30', reports)).toEqual([
    '10:06 A',
    '10:11 scheduled',
    '10:16 scheduled',
  ]);
});

test('a vehicle that leaves nearer to the next nominal departure takes that one', () => {
  const reports = driveVehicle('A', '11M_0', { '10:04': 0, '10:06': 1000 });

  expect(listRowsAtStop1('10:06', reports)).toEqual([
    '10:06 scheduled',
    '10:11 A',
    '10:16 scheduled',
  ]);
});

test('a vehicle keeps its departure when it falls a headway behind', () => {
  const reports = driveVehicle('A', '11M_0', { '10:00': 0, '10:09': 1500 });

  expect(listRowsAtStop1('10:09', reports)).toContain('10:06 A');
});

test('a second vehicle takes the nearest departure that is unclaimed', () => {
  const reports = [
    ...driveVehicle('A', '11M_0', { '10:05': 0, '10:09': 2000 }),
    ...driveVehicle('B', '11M_0', { '10:06': 0, '10:09': 1500 }),
  ];

  expect(listRowsAtStop1('10:09', reports)).toEqual(['10:11 A', '10:16 B', '10:21 scheduled']);
});

test('with no departure free within one headway, a vehicle is scheduled from its own start', () => {
  const reports = [
    ...driveVehicle('A', '11M_0', { '10:05': 0, '10:09': 2000 }),
    ...driveVehicle('B', '11M_0', { '10:06': 0, '10:09': 1500 }),
    ...driveVehicle('C', '11M_0', { '10:07': 0, '10:09': 1000 }),
  ];

  expect(listRowsAtStop1('10:09', reports)).toEqual(['10:11 A', '10:16 B', '10:13 C']);
});

test('a vehicle that joins mid-route takes the departure that would be there', () => {
  const reports = driveVehicle('A', '11M_0', { '10:09': 2000, '10:10': 2500 });

  expect(listRowsAtStop1('10:10', reports)[0]).toBe('10:11 A');
});

test('a vehicle keeps its departure across a gap in its reports', () => {
  const reports = [
    ...driveVehicle('A', '11M_0', { '10:00': 0, '10:02': 1000 }),
    ...driveVehicle('A', '11M_0', { '10:09': 2000, '10:10': 2500 }),
  ];

  expect(listRowsAtStop1('10:10', reports)).toContain('10:06 A');
});

test('a vehicle that changes route releases its departure', () => {
  const reports = [
    ...driveVehicle('A', '11M_0', { '10:03': 0, '10:03:30': 250 }),
    ...driveVehicle('A', '11_0', { '10:03:35': 1300, '10:04:30': 1800 }),
  ];

  expect(listRows(buildSnapshotAt('10:04:30', { reports }), '11M_0', 0)[0]).toBe('10:05 scheduled');
});

test('a vehicle takes the nearest fixed trip', () => {
  const network = createFixedTripNetwork('11M_0', ['10:00', '10:20', '10:40']);
  const reports = driveVehicle('A', '11M_0', { '10:08': 0, '10:10': 1000 });

  expect(listRowsAtStop1('10:10', reports, network)[0]).toBe('10:06 A');
});

test('a vehicle that is an hour from any fixed trip is extra', () => {
  const network = createFixedTripNetwork('11M_0', ['09:00', '18:00']);
  const reports = driveVehicle('A', '11M_0', { '10:00': 0, '10:02': 1000 });

  expect(listRowsAtStop1('10:02', reports, network).slice(0, 2)).toEqual([
    '10:06 A',
    '18:06 scheduled',
  ]);
});

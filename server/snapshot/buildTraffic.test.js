import {
  buildSnapshotAt,
  driveVehicle,
  parseTime,
  selectAtStop,
} from '../../test/server/liveScenario.js';

// 11M_1 has stops at 0, 669, 2,739 and 3,302 m, and its timetable covers about 500 m a minute.
const FREE_TRIP = driveVehicle('A', '11M_1', { '10:00': 0, '10:06': 3000 });
const JAMMED_TRIP = driveVehicle('A', '11M_1', {
  '10:00': 0,
  '10:02': 1000,
  '10:08': 1500,
  '10:11': 3000,
});
const STUCK_TRIP = driveVehicle('A', '11M_1', { '10:00': 0, '10:03': 1500, '10:20': 1500 });

function getLevel(time, reports, stopIndex = 2) {
  return selectAtStop(buildSnapshotAt(time, { reports }).traffic, '11M_1', stopIndex)[0].level;
}

function listLevels(time, reports) {
  return new Set(buildSnapshotAt(time, { reports }).traffic.map(({ level }) => level));
}

test('traffic is unknown everywhere without vehicles', () => {
  expect(listLevels('10:00', [])).toEqual(new Set(['unknown']));
});

test('a pass at the usual speed is smooth, as of the time it ended', () => {
  const { traffic } = buildSnapshotAt('10:06', { reports: FREE_TRIP });

  const [record] = selectAtStop(traffic, '11M_1', 2);
  expect(record).toMatchObject({ routeId: '11M', level: 'smooth' });
  expect(Date.parse(record.updatedAt)).toBeCloseTo(parseTime('10:05:22'), -4);
});

test('a stop is unknown until a vehicle has driven its whole approach', () => {
  expect(getLevel('10:04', FREE_TRIP)).toBe('unknown');
});

test('the first stop shows the road ahead of it', () => {
  expect(getLevel('10:02', FREE_TRIP, 0)).toBe('smooth');
});

test('a completed trip is evidence for 20 minutes', () => {
  const reports = driveVehicle('A', '11M_1', { '10:00': 0, '10:09': 4636 });

  expect([getLevel('10:24', reports), getLevel('10:26', reports)]).toEqual(['smooth', 'unknown']);
});

test('a pass that takes 40% longer than usual is slow', () => {
  const reports = driveVehicle('A', '11M_1', { '10:00': 0, '10:08:30': 3000 });

  expect(getLevel('10:08:30', reports)).toBe('slow');
});

test('a vehicle that is still in a queue shows congestion within three minutes', () => {
  expect(getLevel('10:04:30', JAMMED_TRIP)).toBe('congested');
});

test('a vehicle at a standstill shows congestion after three minutes', () => {
  expect(getLevel('10:06', STUCK_TRIP)).toBe('congested');
});

test('a jam does not affect the stop before it', () => {
  expect(getLevel('10:11', JAMMED_TRIP, 1)).toBe('smooth');
});

test('congestion stays while the next vehicle has yet to pass the jam', () => {
  const reports = [...JAMMED_TRIP, ...driveVehicle('B', '11M_1', { '10:10': 0, '10:12': 1000 })];

  expect(getLevel('10:12', reports)).toBe('congested');
});

test('congestion clears when the next vehicle passes freely', () => {
  const reports = [...JAMMED_TRIP, ...driveVehicle('B', '11M_1', { '10:10': 0, '10:16': 3000 })];

  expect(getLevel('10:16', reports)).toBe('smooth');
});

test('a standing vehicle is no jam once another has overtaken it', () => {
  const reports = [...STUCK_TRIP, ...driveVehicle('B', '11M_1', { '10:03': 0, '10:09': 3000 })];

  expect(getLevel('10:09', reports)).toBe('smooth');
});

test('a vehicle that has stood for over 10 minutes is no evidence', () => {
  expect(getLevel('10:14', STUCK_TRIP)).toBe('unknown');
});

test('a red signal is no jam', () => {
  const reports = driveVehicle('A', '11M_1', {
    '10:00': 0,
    '10:03': 1500,
    '10:03:50': 1500,
    '10:06:50': 3000,
  });

  expect(getLevel('10:06:50', reports)).toBe('smooth');
});

test('five minutes of boarding is no jam', () => {
  const reports = driveVehicle('A', '11M_1', {
    '10:00': 0,
    '10:01:20': 669,
    '10:06:20': 669,
    '10:11': 3000,
  });

  expect(listLevels('10:11', reports)).toEqual(new Set(['smooth', 'unknown']));
});

test('a layover is no jam', () => {
  const reports = [
    ...driveVehicle('A', '11M_0', { '10:00': 0, '10:07': 3931, '10:15': 3931 }),
    ...driveVehicle('A', '11M_1', { '10:15:05': 0, '10:17': 1000 }),
  ];

  expect(listLevels('10:17', reports)).toEqual(new Set(['smooth', 'unknown']));
});

test('two red signals 100 m apart are no queue', () => {
  const reports = driveVehicle('A', '11M_1', {
    '10:00': 0,
    '10:03': 1500,
    '10:03:45': 1500,
    '10:04': 1600,
    '10:04:45': 1600,
    '10:07:30': 3000,
  });

  expect(getLevel('10:07:30', reports)).toBe('slow');
});

test('a queue past stops that are 130 m apart is congestion', () => {
  // 792M_1 has stops at 5,087, 5,219 and 5,343 m.
  const reports = driveVehicle('A', '792M_1', {
    '10:00': 4000,
    '10:03': 5000,
    '10:08:30': 5500,
    '10:10': 6200,
  });

  expect(listLevels('10:10', reports)).toContain('congested');
});

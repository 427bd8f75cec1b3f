import {
  buildSnapshotAt,
  driveVehicle,
  listRows,
  parseTime,
  selectAtStop,
} from '../../test/server/liveScenario.js';
import { NEXT_TRIP, parseEntities } from '../../test/server/operatorFeed.js';

// 792M_0 leaves at 09:45 and every 30 minutes after, and reaches campus 22:43 later.
const CAMPUS_STOP_INDEX = 13;
const CURRENT_TRIP = { ...NEXT_TRIP, startTime: '09:45:00' };
const LATER_ROWS = ['10:37 scheduled', '11:07 scheduled'];
const BUS_REPORTS = driveVehicle('792M:7', '792M_0', { '09:45': 67, '10:02': 5400 });

function buildSnapshot(tripUpdate, reports) {
  const { tripUpdates } = parseEntities([{ tripUpdate }]);
  return buildSnapshotAt('10:02', { tripUpdates, reports });
}

function listCampusRows(tripUpdate, reports) {
  return listRows(buildSnapshot(tripUpdate, reports), '792M_0', CAMPUS_STOP_INDEX);
}

test('a trip update gives an estimate without a position', () => {
  expect(listCampusRows({ trip: CURRENT_TRIP, delay: 60 })).toEqual([
    '10:07 estimated',
    ...LATER_ROWS,
  ]);
});

test('a frequency trip with its own start time replaces the nearest departure', () => {
  const trip = { ...CURRENT_TRIP, startTime: '09:49:10', scheduleRelationship: 'UNSCHEDULED' };

  expect(listCampusRows({ trip, delay: 0 })).toEqual(['10:07 estimated', ...LATER_ROWS]);
});

test('a cancelled trip is not listed', () => {
  const trip = { ...CURRENT_TRIP, scheduleRelationship: 'CANCELED' };

  expect(listCampusRows({ trip })).toEqual([...LATER_ROWS, '11:37 scheduled']);
});

test('a trip is not listed at a stop that it skips', () => {
  const stopTimeUpdate = [{ stopSequence: 14, scheduleRelationship: 'SKIPPED' }];

  expect(listCampusRows({ trip: CURRENT_TRIP, stopTimeUpdate }, BUS_REPORTS)).toEqual([
    ...LATER_ROWS,
    '11:37 scheduled',
  ]);
});

test('a stop without a prediction keeps its timetable row', () => {
  const stopTimeUpdate = [{ stopSequence: 20, arrival: { delay: 60 } }];

  expect(listCampusRows({ trip: CURRENT_TRIP, stopTimeUpdate })).toEqual([
    '10:07 scheduled',
    ...LATER_ROWS,
  ]);
});

test('a duplicated trip is listed beside the timetable', () => {
  const trip = { tripId: CURRENT_TRIP.tripId, scheduleRelationship: 'DUPLICATED' };
  const tripProperties = { startDate: '20270111', startTime: '09:50:00' };

  expect(listCampusRows({ trip, tripProperties, delay: 0 })).toEqual([
    '10:07 scheduled',
    '10:12 estimated',
    '10:37 scheduled',
  ]);
});

describe('a bus with both positions and a trip update', () => {
  test('is listed once when the update names no vehicle', () => {
    expect(listCampusRows({ trip: CURRENT_TRIP, delay: 60 }, BUS_REPORTS)).toEqual([
      '10:07 792M:7',
      ...LATER_ROWS,
    ]);
  });

  test('runs the departure that the operator names, not the nearest one', () => {
    const trip = { ...CURRENT_TRIP, startTime: '09:15:00' };

    expect(listCampusRows({ trip, vehicle: { id: '7' }, delay: 1860 }, BUS_REPORTS)).toEqual([
      '10:07 scheduled',
      '09:37 792M:7',
      '10:37 scheduled',
    ]);
  });

  test("shows the operator's prediction", () => {
    const { arrivals } = buildSnapshot({ trip: CURRENT_TRIP, delay: 600 }, BUS_REPORTS);

    const [{ estimatedAt }] = selectAtStop(arrivals, '792M_0', CAMPUS_STOP_INDEX);
    expect(Date.parse(estimatedAt)).toBe(parseTime('10:17:43'));
  });

  test('leaves a stop that its position has passed', () => {
    const snapshot = buildSnapshot({ trip: CURRENT_TRIP, delay: 600 }, BUS_REPORTS);

    expect(listRows(snapshot, '792M_0', 6)[0]).toBe('10:29 scheduled');
  });

  test('keeps its own estimate when the update has no prediction', () => {
    const stopTimeUpdate = [{ stopSequence: 1, scheduleRelationship: 'NO_DATA' }];

    expect(listCampusRows({ trip: CURRENT_TRIP, stopTimeUpdate }, BUS_REPORTS)).toEqual([
      '10:07 792M:7',
      ...LATER_ROWS,
    ]);
  });

  test('stays listed when the departure that it claimed is cancelled', () => {
    const trip = { ...CURRENT_TRIP, scheduleRelationship: 'CANCELED' };

    expect(listCampusRows({ trip }, BUS_REPORTS)).toEqual(['10:07 792M:7', ...LATER_ROWS]);
  });
});

test("a silent bus's claim does not restore a cancelled trip", () => {
  const reports = BUS_REPORTS.filter((report) => report.reportedAtMs < parseTime('09:50'));
  const trip = { ...CURRENT_TRIP, scheduleRelationship: 'CANCELED' };

  expect(listCampusRows({ trip }, reports)).toEqual([...LATER_ROWS, '11:37 scheduled']);
});

import {
  addCalendarDays,
  getDayType,
  getTimetableStatus,
  isServiceActive,
  listAdjacentServiceDates,
} from './serviceDates.js';

const TIMETABLES = {
  utcOffsets: [{ fromMs: 0, offsetMinutes: 480 }],
  endDate: '2027-12-31',
  holidays: ['2027-02-06', '2027-02-08'],
};
const WEEKDAY_SERVICE = {
  daysOfWeek: [1, 2, 3, 4, 5],
  startDate: '2027-01-01',
  endDate: '2027-12-31',
  addedDates: ['2028-01-08'],
  removedDates: ['2027-02-08'],
};

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
});

test.each([
  ['a Friday', 'weekday', '2027-02-05'],
  ['a Saturday', 'saturday', '2027-02-13'],
  ['a Sunday', 'holiday', '2027-02-07'],
  ['a public holiday on a Saturday', 'holiday', '2027-02-06'],
  ['a public holiday on a Monday', 'holiday', '2027-02-08'],
])('the day type of %s is %s', (_, expected, date) => {
  expect(getDayType(TIMETABLES, date)).toBe(expected);
});

test.each([
  ['its first date', '2027-01-01'],
  ['its last date', '2027-12-31'],
  ['an added Saturday after its last date', '2028-01-08'],
])('a weekday service runs on %s', (_, date) => {
  expect(isServiceActive(WEEKDAY_SERVICE, date)).toBe(true);
});

test.each([
  ['a Saturday', '2027-01-09'],
  ['a removed Monday', '2027-02-08'],
  ['a weekday before its first date', '2026-12-31'],
  ['a weekday after its last date', '2028-01-03'],
])('a weekday service does not run on %s', (_, date) => {
  expect(isServiceActive(WEEKDAY_SERVICE, date)).toBe(false);
});

test('adjacent service dates surround the campus date, not the UTC date', () => {
  const nowMs = Date.parse('2027-01-11T00:10+08:00');

  expect(listAdjacentServiceDates(TIMETABLES, nowMs)).toEqual([
    '2027-01-10',
    '2027-01-11',
    '2027-01-12',
  ]);
});

test.each([
  ['2027-11-30T23:59', 'valid'],
  ['2027-12-01T00:00', 'expiring'],
  ['2027-12-31T23:59', 'expiring'],
  ['2028-01-01T00:00', 'expired'],
])('at %s campus time the timetable is %s', (time, expected) => {
  expect(getTimetableStatus(TIMETABLES, Date.parse(`${time}+08:00`))).toBe(expected);
});

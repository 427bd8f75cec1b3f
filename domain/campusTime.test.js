import {
  formatCampusTime,
  formatServiceSeconds,
  getCampusDate,
  getCampusSecondsOfDay,
  getServiceDateStartMs,
} from './campusTime.js';

const HONG_KONG = { utcOffsets: [{ fromMs: Date.parse('2026-01-01'), offsetMinutes: 480 }] };
const NEW_YORK = {
  utcOffsets: [
    { fromMs: Date.parse('2025-10-01'), offsetMinutes: -240 },
    { fromMs: Date.parse('2025-11-02T06:00Z'), offsetMinutes: -300 },
  ],
};

test.each([
  ['2027-01-10T15:59Z', '2027-01-10'],
  ['2027-01-10T16:00Z', '2027-01-11'],
])('the campus date at %s is %s', (time, expected) => {
  expect(getCampusDate(HONG_KONG, Date.parse(time))).toBe(expected);
});

test('formats campus time on the 24-hour clock', () => {
  expect(formatCampusTime(HONG_KONG, Date.parse('2027-01-11T10:02:59Z'))).toBe('18:02');
});

test.each([
  ['2025-11-02T05:59Z', '01:59'],
  ['2025-11-02T06:00Z', '01:00'],
])('across a clock change, %s is %s', (time, expected) => {
  expect(formatCampusTime(NEW_YORK, Date.parse(time))).toBe(expected);
});

test('the first offset also applies before its start', () => {
  expect(formatCampusTime(NEW_YORK, Date.parse('2025-09-01T12:00Z'))).toBe('08:00');
});

test('counts seconds from campus midnight', () => {
  expect(getCampusSecondsOfDay(HONG_KONG, Date.parse('2027-01-11T00:01:30+08:00'))).toBe(90);
});

test('formats the service time 24:15 as 00:15', () => {
  expect(formatServiceSeconds((24 * 60 + 15) * 60)).toBe('00:15');
});

test('a service date starts at campus midnight', () => {
  expect(getServiceDateStartMs(HONG_KONG, '2027-01-11')).toBe(Date.parse('2027-01-11T00:00+08:00'));
});

test('on the day of a clock change, a service date starts 12 hours before noon', () => {
  expect(getServiceDateStartMs(NEW_YORK, '2025-11-02')).toBe(Date.parse('2025-11-02T00:00-05:00'));
});

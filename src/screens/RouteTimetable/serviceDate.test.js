import { findServiceDate } from './serviceDate';
import { timetables } from '../../api/bundledNetwork.json';

test('returns the date itself when it has the day type', () => {
  expect(findServiceDate(timetables, 'weekday', '2027-01-11')).toBe('2027-01-11');
});

test('skips a Saturday that is a public holiday', () => {
  expect(findServiceDate(timetables, 'saturday', '2027-02-05')).toBe('2027-02-13');
});

test('returns an earlier date when the calendar ends first', () => {
  expect(findServiceDate(timetables, 'saturday', '2027-12-30')).toBe('2027-12-18');
});

import { findNextDeparture } from './departures';
import { getVisit, NETWORK } from '../../test/fixtures/appNetwork';

const { timetables } = NETWORK;
const MONDAY = '2027-01-11';
const CAMPUS_VISIT = getVisit('11M_1', 0);

function findNextAt(campusTime) {
  return findNextDeparture(timetables, CAMPUS_VISIT, Date.parse(`${campusTime}+08:00`));
}

test('keeps a departure as the next one until its minute ends', () => {
  expect(findNextAt(`${MONDAY}T10:05:59`).clockTime).toBe('10:05');
});

test('finds a departure at 24:00 on the previous service date', () => {
  expect(findNextAt('2027-01-12T00:00:30')).toMatchObject({
    serviceDate: MONDAY,
    clockTime: '00:00',
  });
});

test('finds the first departure of the morning after the last one', () => {
  expect(findNextAt('2027-01-12T00:01:00').clockTime).toBe('06:40');
});

test('finds no departure after the calendar ends', () => {
  expect(findNextAt('2028-01-10T10:00:00')).toBeNull();
});

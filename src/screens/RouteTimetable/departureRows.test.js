import { listDepartureRows } from './departureRows';
import { getVisit, NETWORK } from '../../../test/fixtures/appNetwork';
import { findNextDeparture, listDepartures } from '../../arrivals/departures';

const { timetables } = NETWORK;
const MONDAY = '2027-01-11';

function listRows(directionId, clockTime) {
  const visit = getVisit(directionId, 0);
  return listDepartureRows({
    departures: listDepartures(timetables, visit, MONDAY),
    nextDeparture: findNextDeparture(timetables, visit, Date.parse(`${MONDAY}T${clockTime}+08:00`)),
    expansionsByKey: {},
  });
}

function describeBands(rows) {
  return rows
    .filter(({ type }) => type === 'band')
    .map(({ departures }) => `${departures[0].clockTime}-${departures.at(-1).clockTime}`);
}

function listShownTimes(rows) {
  return rows
    .filter(({ type }) => type === 'times')
    .flatMap(({ departures }) => departures.map(({ clockTime }) => clockTime));
}

test('merges adjacent bands that have one headway', () => {
  expect(describeBands(listRows('11_0', '04:00'))).toContain('16:45-20:55');
});

test('puts all past departures in one band, and starts another at the next departure', () => {
  const bands = describeBands(listRows('11M_1', '12:01'));

  expect(bands.slice(0, 2)).toEqual(['06:40-12:00', '12:05-16:25']);
});

test('shows each time of the current band, and of no other', () => {
  const times = listShownTimes(listRows('11M_1', '12:01'));

  expect([times[0], times.at(-1), times.length]).toEqual(['12:05', '16:25', 53]);
});

test('shows a short timetable whole, past departures included', () => {
  expect(listShownTimes(listRows('11S_0', '03:00'))).toHaveLength(9);
});

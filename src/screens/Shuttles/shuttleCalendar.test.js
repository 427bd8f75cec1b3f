import { findFirstDeparture, getNextMorningDate, isShuttleActive } from './shuttleCalendar';
import { buildShuttle } from '../../../test/fixtures/content';
import { timetables } from '../../api/bundledNetwork.json';

test.each([
  ['2027-01-11', false],
  ['2027-01-12', true],
  ['2027-01-14', true],
  ['2027-01-15', false],
])('term dates are inclusive: active on %s is %s', (date, expectedIsActive) => {
  const service = buildShuttle({ validFrom: '2027-01-12', validUntil: '2027-01-14' });

  expect(isShuttleActive(service, timetables, date)).toBe(expectedIsActive);
});

test.each([
  ['03:59', '2027-01-11'],
  ['04:00', '2027-01-12'],
  ['23:59', '2027-01-12'],
])('on 11 January at %s, the next morning is %s', (time, expectedDate) => {
  const nowMs = Date.parse(`2027-01-11T${time}+08:00`);

  expect(getNextMorningDate(timetables, nowMs)).toBe(expectedDate);
});

describe('first departure', () => {
  test('lists every service that leaves at the earliest time', () => {
    const services = [
      buildShuttle({ origin: 'Hang Hau', departures: ['08:30'] }),
      buildShuttle({ origin: 'Diamond Hill', departures: ['08:15', '09:00'] }),
      buildShuttle({ origin: 'Tseung Kwan O', departures: ['08:15'] }),
    ];

    expect(findFirstDeparture(services, timetables, '2027-01-12')).toEqual({
      date: '2027-01-12',
      time: '08:15',
      services: services.slice(1),
    });
  });

  test('skips public holidays without service', () => {
    expect(findFirstDeparture([buildShuttle()], timetables, '2027-02-06').date).toBe('2027-02-10');
  });

  test('skips to the start of the next term', () => {
    const services = [buildShuttle({ validFrom: '2027-09-01' })];

    expect(findFirstDeparture(services, timetables, '2027-06-01').date).toBe('2027-09-01');
  });

  test('is null after the last term', () => {
    const services = [buildShuttle({ validUntil: '2027-05-31' })];

    expect(findFirstDeparture(services, timetables, '2027-06-01')).toBeNull();
  });
});

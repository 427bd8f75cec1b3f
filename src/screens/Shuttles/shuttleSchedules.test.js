import { getCurrentDayType, getShuttleTimetable } from './shuttleSchedules';
import { buildShuttle } from '../../../test/fixtures/content';
import { timetables } from '../../api/bundledNetwork.json';

const MONDAY = '2027-01-11';
const SATURDAY = '2027-01-16';
const LATE_SHUTTLE = buildShuttle({ origin: 'HKUST', departures: ['23:00', '24:15'] });

function createInput(campusDateTime, services = [buildShuttle()]) {
  return { services, timetables, nowMs: Date.parse(`${campusDateTime}+08:00`) };
}

function listSchedules(input, dayType = getCurrentDayType(input)) {
  return getShuttleTimetable({ ...input, dayType }).originGroups.flat();
}

function listDepartures(input, dayType) {
  return listSchedules(input, dayType).flatMap(({ departures }) =>
    departures.map(({ time, status }) => `${time} ${status}`)
  );
}

describe('next departure', () => {
  test.each([
    ['10:14:59', '10:15 next'],
    ['10:15:59', '10:15 next'],
    ['10:16:00', '10:30 next'],
  ])('compares at minute precision: at %s, %s', (time, expectedDeparture) => {
    expect(listDepartures(createInput(`${MONDAY}T${time}`))).toContain(expectedDeparture);
  });

  test('marks one per service and origin', () => {
    const services = [
      buildShuttle({ departures: ['10:15', '10:30'] }),
      buildShuttle({ name: 'To Hang Hau', departures: ['11:00'] }),
      buildShuttle({ origin: 'Hang Hau', departures: ['12:00'] }),
    ];

    const departures = listDepartures(createInput(`${MONDAY}T10:02`, services));

    expect(departures).toEqual(['10:15 next', '10:30 later', '11:00 next', '12:00 next']);
  });

  test('marks none on another day type', () => {
    const departures = listDepartures(createInput(`${SATURDAY}T10:02`), 'weekday');

    expect(departures).toEqual(['10:00 later', '10:15 later', '10:30 later']);
  });

  test('ends the schedule after the last departure', () => {
    const [schedule] = listSchedules(createInput(`${MONDAY}T10:31`));

    expect(schedule).toMatchObject({ hasEnded: true, nextDepartureMs: null });
  });
});

describe('a departure at 24:15', () => {
  test('shows as 00:15, last in its day', () => {
    const input = createInput(`${MONDAY}T22:00`, [LATE_SHUTTLE]);

    expect(listDepartures(input)).toEqual(['23:00 next', '00:15 later']);
  });

  test('is next on Saturday at 00:10, on the weekday timetable', () => {
    const input = createInput(`${SATURDAY}T00:10`, [LATE_SHUTTLE]);

    expect(listDepartures(input)).toEqual(['23:00 past', '00:15 next']);
  });

  test('no longer selects the weekday timetable on Saturday at 00:16', () => {
    expect(getCurrentDayType(createInput(`${SATURDAY}T00:16`, [LATE_SHUTTLE]))).toBe('saturday');
  });

  test('is not next on Monday at 00:10, because it did not run on Sunday', () => {
    expect(listDepartures(createInput(`${MONDAY}T00:10`, [LATE_SHUTTLE]))).toContain('23:00 next');
  });

  test('does not keep other services on yesterday', () => {
    const input = createInput('2027-01-12T00:10', [LATE_SHUTTLE, buildShuttle()]);

    expect(listDepartures(input)).toEqual(expect.arrayContaining(['00:15 next', '10:00 next']));
  });

  test('comes after today’s 00:05', () => {
    const services = [buildShuttle({ departures: ['00:05', '24:15'] })];

    expect(listDepartures(createInput('2027-01-12T00:02', services))).toContain('00:05 next');
  });

  test('still runs in the night after the last day of term', () => {
    const services = [{ ...LATE_SHUTTLE, validUntil: MONDAY }];

    expect(listDepartures(createInput('2027-01-12T00:10', services))).toContain('00:15 next');
  });
});

test.each(['2027-02-06', '2027-02-07', '2027-02-08'])('selects holiday on %s', (date) => {
  expect(getCurrentDayType(createInput(`${date}T10:00`))).toBe('holiday');
});

test('groups schedules by origin, with ended origins last', () => {
  const services = [
    buildShuttle({ origin: 'Hang Hau', departures: ['08:30'] }),
    buildShuttle({ origin: 'HKUST', name: 'To Hang Hau' }),
    buildShuttle({ origin: 'Diamond Hill' }),
    buildShuttle({ origin: 'HKUST', name: 'To Diamond Hill' }),
  ];
  const input = createInput(`${MONDAY}T10:02`, services);

  const origins = listSchedules(input).map(({ service }) => service.origin);

  expect(origins).toEqual(['HKUST', 'HKUST', 'Diamond Hill', 'Hang Hau']);
});

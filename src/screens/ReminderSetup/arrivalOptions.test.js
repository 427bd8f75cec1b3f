import { getArrivalTimeMs, MINUTE_MS } from '@yau-lok/domain';

import { getArrivalOptions } from './arrivalOptions';
import { buildArrival } from '../../../test/fixtures/records';
import { getTimeAfter, NOW_MS } from '../../../test/fixtures/time';

const TIMETABLE = [3, 6, 9, 12, 15, 18, 21].map((minutes) =>
  buildArrival({ scheduledAt: getTimeAfter(minutes) })
);

/** Returns the options with each arrival as its wait in minutes. */
function getWaitOptions(fields) {
  const { arrivals, selectedArrival, hasLaterArrivals } = getArrivalOptions({
    stopArrivals: TIMETABLE,
    scheduledArrivals: TIMETABLE,
    chosenArrival: null,
    walkMinutes: 5,
    laterCount: 0,
    nowMs: NOW_MS,
    ...fields,
  });
  const getWait = (arrival) => arrival && (getArrivalTimeMs(arrival) - NOW_MS) / MINUTE_MS;
  return { waits: arrivals.map(getWait), selectedWait: getWait(selectedArrival), hasLaterArrivals };
}

test('adds and selects the first reachable timetable time after a long walk', () => {
  expect(getWaitOptions({ walkMinutes: 16 })).toMatchObject({
    waits: [3, 6, 9, 18],
    selectedWait: 18,
  });
});

test('does not repeat the departure of a vehicle that runs early', () => {
  const stopArrivals = [
    buildArrival({ scheduledAt: getTimeAfter(9), estimatedAt: getTimeAfter(7) }),
  ];

  expect(getWaitOptions({ stopArrivals, laterCount: 1 }).waits).toEqual([7, 12]);
});

test('keeps a chosen later time selected after it becomes too close', () => {
  expect(getWaitOptions({ chosenArrival: TIMETABLE[3], walkMinutes: 16 })).toMatchObject({
    waits: [3, 6, 9, 12, 18],
    selectedWait: 12,
  });
});

test('follows a chosen timetable time once a vehicle takes it', () => {
  const stopArrivals = [
    buildArrival({ scheduledAt: getTimeAfter(9), estimatedAt: getTimeAfter(11) }),
  ];

  expect(getWaitOptions({ stopArrivals, chosenArrival: TIMETABLE[2] }).selectedWait).toBe(11);
});

test('lists a chosen vehicle that left the feed once, at its chosen time', () => {
  const chosenArrival = buildArrival({
    scheduledAt: getTimeAfter(9),
    estimatedAt: getTimeAfter(8),
  });

  expect(getWaitOptions({ chosenArrival })).toMatchObject({ waits: [3, 6, 8], selectedWait: 8 });
});

test('selects the first reachable arrival once the chosen one has gone', () => {
  const chosenArrival = buildArrival({ scheduledAt: getTimeAfter(-3) });

  expect(getWaitOptions({ chosenArrival }).selectedWait).toBe(6);
});

test('offers no later times at the end of the timetable', () => {
  expect(getWaitOptions({ laterCount: 4 }).hasLaterArrivals).toBe(false);
});

test('selects nothing when no arrival is reachable', () => {
  expect(getWaitOptions({ walkMinutes: 60 }).selectedWait).toBeNull();
});

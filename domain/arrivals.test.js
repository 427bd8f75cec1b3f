import {
  getArrivalTimeMs,
  isArrivalTimeVisible,
  isBoardable,
  selectNextArrivals,
} from './arrivals.js';
import { MINUTE_MS, SECOND_MS } from './campusTime.js';

const NOW_MS = Date.parse('2027-01-11T10:00+08:00');

function buildArrival(scheduledMinutes, estimatedMinutes = null) {
  const toIsoTime = (minutes) => new Date(NOW_MS + minutes * MINUTE_MS).toISOString();
  return {
    scheduledAt: toIsoTime(scheduledMinutes),
    estimatedAt: estimatedMinutes === null ? null : toIsoTime(estimatedMinutes),
  };
}

test('an estimate overrides the scheduled time', () => {
  expect(getArrivalTimeMs(buildArrival(5, 7))).toBe(NOW_MS + 7 * MINUTE_MS);
});

test.each([
  [120, true],
  [121, false],
])('an arrival that is %i s past has visibility %s', (pastSeconds, expected) => {
  expect(isArrivalTimeVisible(NOW_MS - pastSeconds * SECOND_MS, NOW_MS)).toBe(expected);
});

test('drops past arrivals and sorts before it keeps three', () => {
  const arrivals = [
    buildArrival(20),
    buildArrival(-5),
    buildArrival(1, 9),
    buildArrival(4),
    buildArrival(-5, 2),
  ];

  expect(selectNextArrivals(arrivals, NOW_MS)).toEqual([
    buildArrival(-5, 2),
    buildArrival(4),
    buildArrival(1, 9),
  ]);
});

test('on a loop, only the final visit to the terminus is not boardable', () => {
  const direction = { stopIds: ['A', 'B', 'A'] };

  expect([0, 1, 2].map((stopIndex) => isBoardable(direction, stopIndex))).toEqual([
    true,
    true,
    false,
  ]);
});

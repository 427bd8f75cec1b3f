import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

import { getTripSignal, selectUsableFixes } from './tripSignal';
import { buildFix, buildTrip } from '../../test/fixtures/reminders';
import { getTimeAfter, NOW_MS } from '../../test/fixtures/time';

const CLOCKS = { nowMs: NOW_MS, deviceNowMs: NOW_MS };

test.each([
  ['21 s old', { timeMs: NOW_MS - 21 * SECOND_MS }],
  ['accurate to 101 m', { timeMs: NOW_MS, accuracyMeters: 101 }],
  ['of unknown accuracy', { timeMs: NOW_MS, accuracyMeters: null }],
])('a fix that is %s is not usable', (_, fields) => {
  expect(selectUsableFixes([buildFix(fields)], CLOCKS)).toEqual([]);
});

test('a batch of fixes is sorted by time', () => {
  const fixes = [buildFix({ timeMs: NOW_MS }), buildFix({ timeMs: NOW_MS - SECOND_MS })];

  expect(selectUsableFixes(fixes, CLOCKS)).toEqual([fixes[1], fixes[0]]);
});

test.each(['nowMs', 'deviceNowMs'])('on a fast phone, a fix stamped %s is current', (clockName) => {
  const clocks = { nowMs: NOW_MS, deviceNowMs: NOW_MS + 4 * MINUTE_MS };
  const fix = buildFix({ timeMs: clocks[clockName] });

  expect(selectUsableFixes([fix], clocks)).toMatchObject([{ timeMs: NOW_MS }]);
});

test.each([
  [20, 'good'],
  [21, 'weak'],
])('%i s after the last usable fix, the signal is %s', (seconds, expectedSignal) => {
  const trip = buildTrip({ signal: 'good', lastFixAt: getTimeAfter(0) });

  expect(getTripSignal(trip, NOW_MS + seconds * SECOND_MS)).toBe(expectedSignal);
});

import { createStore } from 'jotai';

import { getRide, getRideProgress, isAlertImmediate } from './ride';
import { buildGetOffDraft } from '../../test/fixtures/reminders';
import { networkAtom } from '../state/network';

const LOOP = { stopIds: ['A', 'B', 'C', 'A'], stopProgressMeters: [0, 1000, 2000, 3000] };
const campusNetwork = createStore().get(networkAtom);

function getLoopRide(boardStopId, alightStopId, stopsBefore = 1) {
  const network = { directionsById: new Map([['loop', LOOP]]) };
  return getRide(network, { directionId: 'loop', boardStopId, alightStopId, stopsBefore });
}

test('a ride on the loop A, B, C, A can board at B and alight at A', () => {
  expect(getLoopRide('B', 'A')).toMatchObject({ boardIndex: 1, alertIndex: 2, alightIndex: 3 });
});

test('the alert stop is never before the boarding stop', () => {
  expect(getLoopRide('B', 'C', 2).alertIndex).toBe(1);
});

test.each([
  [1, false],
  [2, true],
])('on a ride of two stops, an alert %i before is immediate: %p', (stopsBefore, expected) => {
  const draft = buildGetOffDraft({ alightStopId: 'shui-bin-tsuen', stopsBefore });

  expect(isAlertImmediate(campusNetwork, getRide(campusNetwork, draft))).toBe(expected);
});

test.each([
  [null, { remainingStopCount: 2, remainingMeters: 2000, completedFraction: 0 }],
  [{ progressMeters: 500 }, { remainingStopCount: 2, remainingMeters: 2000, completedFraction: 0 }],
  [{ progressMeters: 1900 }, { nextStopIndex: 2, remainingStopCount: 2, remainingMeters: 1100 }],
  [{ progressMeters: 2000 }, { nextStopIndex: 3, remainingStopCount: 1, completedFraction: 0.5 }],
  [{ progressMeters: 3200 }, { remainingMeters: 0, completedFraction: 1 }],
])('the progress from B to A at %j is %j', (match, expectedProgress) => {
  expect(getRideProgress(getLoopRide('B', 'A'), match)).toMatchObject(expectedProgress);
});

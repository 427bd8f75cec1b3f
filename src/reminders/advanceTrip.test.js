import { SECOND_MS } from '@yau-lok/domain';
import { createStore } from 'jotai';

import { advanceTrip } from './advanceTrip';
import { getRide, getRideProgress } from './ride';
import { getDirection } from '../../test/fixtures/records';
import {
  buildFix,
  buildGetOffReminder,
  buildTrip,
  getRoutePosition,
} from '../../test/fixtures/reminders';
import { NOW_MS } from '../../test/fixtures/time';
import { networkAtom } from '../state/network';

const STEP_METERS = 20;
const FIX_INTERVAL_MS = 2 * SECOND_MS;
const ON_FOOT = { speedMetersPerSecond: 1 };
const OFF_ROUTE = { lat: 22.35, lon: 114.28 };
// Stop indexes of 792M to Sai Kung, which passes Tai Po Tsai Kau before the spur to campus.
const CAMPUS_INDEX = 13;
const TAI_PO_TSAI_KAU_INDEX = 14;

const network = createStore().get(networkAtom);

function createRider(directionId, boardIndex, alightIndex, stopsBefore = 1) {
  const { stopIds, stopProgressMeters } = getDirection(directionId);
  const stops = { boardStopId: stopIds[boardIndex], alightStopId: stopIds[alightIndex] };
  const reminder = buildGetOffReminder({ directionId, stopsBefore, state: 'tracking', ...stops });
  let state = { reminders: [reminder], trip: buildTrip(), alert: null };
  let timeMs = NOW_MS;

  /** Returns the state and the progress after one fix at `offsetMeters` from a stop. */
  function moveTo(stopIndex, offsetMeters, fixFields) {
    timeMs += FIX_INTERVAL_MS;
    const position = getRoutePosition({ directionId, stopIndex, offsetMeters });
    state = advanceTrip(state, network, [buildFix({ ...position, timeMs, ...fixFields })]);
    return { ...state, ...getRideProgress(getRide(network, reminder), state.trip?.match) };
  }

  function rideBetween(fromIndex, toIndex) {
    const distanceMeters = stopProgressMeters[toIndex] - stopProgressMeters[fromIndex];
    return Array.from({ length: Math.ceil(distanceMeters / STEP_METERS) }, (_, stepIndex) =>
      moveTo(fromIndex, stepIndex * STEP_METERS, { heading: null })
    );
  }

  return { moveTo, rideBetween };
}

test('11M to campus with an alert 2 stops before alerts at once, and again at campus', () => {
  const rider = createRider('11M_0', 0, 2, 2);

  expect(rider.moveTo(0, 0, ON_FOOT).alert).toMatchObject({
    kind: 'getReady',
    remainingStopCount: 2,
  });
  expect(rider.rideBetween(0, 2).at(-1).alert.kind).toBe('arriving');
});

test('the first alert comes when the alert stop was passed between two fixes', () => {
  const { alert } = createRider('11M_1', 0, 2).moveTo(1, 800);

  expect(alert).toMatchObject({ kind: 'getReady', remainingStopCount: 1 });
});

test('a first fix beyond the alighting stop says that it was passed', () => {
  expect(createRider('11M_1', 0, 2).moveTo(2, 300)).toMatchObject({
    alert: { kind: 'passed' },
    trip: null,
  });
});

test('a fix that no vehicle could reach does not end the trip', () => {
  const rider = createRider('11M_1', 0, 2);
  rider.moveTo(0, 100);

  rider.moveTo(4, 0);

  expect(rider.moveTo(0, 140)).toMatchObject({ alert: null, nextStopIndex: 1 });
});

test.each([
  [1, 'good'],
  [10, 'offRoute'],
])('after %i fixes off the route, the signal is %s', (fixCount, expectedSignal) => {
  const rider = createRider('11M_1', 0, 6);
  rider.moveTo(1, 0);

  const steps = Array.from({ length: fixCount }, () => rider.moveTo(1, 0, OFF_ROUTE));

  expect(steps.at(-1).trip.signal).toBe(expectedSignal);
});

test.each([3, null])(
  'a trip that starts after boarding, at a speed of %p m/s, alerts before a nearby stop',
  (speedMetersPerSecond) => {
    const rider = createRider('11_0', 4, 5);
    rider.moveTo(4, 100, { speedMetersPerSecond });

    const { alert } = rider.moveTo(5, -140, { speedMetersPerSecond });

    expect(alert.kind).toBe('arriving');
  }
);

describe('on the campus spur', () => {
  test('the next stop never goes back and never skips campus', () => {
    const steps = createRider('792M_0', 11, 20).rideBetween(11, 15);

    const indexChanges = steps
      .map(({ nextStopIndex }) => nextStopIndex)
      .filter((stopIndex, stepIndex, stopIndexes) => stopIndex !== stopIndexes[stepIndex - 1]);
    expect(indexChanges).toEqual([12, CAMPUS_INDEX, TAI_PO_TSAI_KAU_INDEX, 15, 16]);
  });

  test('the final alert for Tai Po Tsai Kau comes after campus', () => {
    const rider = createRider('792M_0', 11, TAI_PO_TSAI_KAU_INDEX);

    expect(rider.rideBetween(11, CAMPUS_INDEX).at(-1).alert.kind).toBe('getReady');
    expect(rider.rideBetween(CAMPUS_INDEX, 15).at(-1).alert.kind).toBe('arriving');
  });

  test('a rider who waits at Tai Po Tsai Kau is at that stop, not before the spur', () => {
    const rider = createRider('792M_0', TAI_PO_TSAI_KAU_INDEX, 20);

    const { trip } = rider.moveTo(TAI_PO_TSAI_KAU_INDEX, -20, ON_FOOT);

    const { stopProgressMeters } = getDirection('792M_0');
    expect(trip.match.progressMeters).toBe(stopProgressMeters[TAI_PO_TSAI_KAU_INDEX]);
  });

  test.each([
    [-200, CAMPUS_INDEX],
    [200, TAI_PO_TSAI_KAU_INDEX],
  ])('a trip that starts %i m from campus has next stop %i', (offsetMeters, expectedIndex) => {
    const { nextStopIndex } = createRider('792M_0', 0, 20).moveTo(CAMPUS_INDEX, offsetMeters);

    expect(nextStopIndex).toBe(expectedIndex);
  });
});

describe('on the walk to the boarding stop', () => {
  test('crossing the route beyond the alighting stop does not end the trip', () => {
    const { trip } = createRider('11M_1', 3, 4).moveTo(4, 300, ON_FOOT);

    expect(trip).toMatchObject({ signal: 'offRoute', match: null });
  });

  test('a long walk back along the route leaves the whole ride ahead', () => {
    const rider = createRider('11_0', 9, 17);
    for (let offsetMeters = 1000; offsetMeters > 0; offsetMeters -= STEP_METERS) {
      rider.moveTo(9, offsetMeters, ON_FOOT);
    }

    expect(rider.moveTo(9, 0, ON_FOOT).remainingStopCount).toBe(8);
  });
});

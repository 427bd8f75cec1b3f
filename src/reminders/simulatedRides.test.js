import { getDistanceMeters } from '@yau-lok/domain';
import { createStore } from 'jotai';

import { simulateRide } from '../../test/app/simulateRide';
import { buildGetOffReminder } from '../../test/fixtures/reminders';
import { networkAtom } from '../state/network';

const TRIGGER_METERS = 150;
// How far the vehicle can be past a trigger while its fix is not.
const ROUNDING_TOLERANCE_METERS = 2;
const NOISE_TOLERANCE_METERS = 100;

const network = createStore().get(networkAtom);

// Every alighting stop and alert distance, from the first stop and from 1 and 3 stops before.
function listReminders({ id: directionId, routeId, stopIds }) {
  return stopIds.flatMap((alightStopId, alightIndex) =>
    [...new Set([0, alightIndex - 1, alightIndex - 3])]
      .filter((boardIndex) => boardIndex >= 0 && boardIndex < alightIndex)
      .flatMap((boardIndex) =>
        [1, 2].map((stopsBefore) =>
          buildGetOffReminder({
            id: `${directionId} from ${boardIndex} to ${alightIndex}, ${stopsBefore} before`,
            routeId,
            directionId,
            boardStopId: stopIds[boardIndex],
            alightStopId,
            stopsBefore,
          })
        )
      )
  );
}

function simulateAllRides(conditions) {
  return [...network.directionsById.values()]
    .flatMap(listReminders)
    .map((reminder) => simulateRide({ network, reminder, ...conditions }));
}

function listFailedIds(results, isCorrect) {
  return results.filter((result) => !isCorrect(result)).map(({ id }) => id);
}

function getMetersToStop({ ride }, sample, stopIndex = ride.alightIndex) {
  return ride.direction.stopProgressMeters[stopIndex] - sample.trueMeters;
}

// The first alert is absent when both fall on one fix.
function hasEachAlertOnce({ samples }) {
  const kinds = samples.map(({ alertKind }) => alertKind).filter(Boolean);
  return /^(getReady,)?(arriving|passed)$/.test(kinds.join());
}

function isFirstAlertOnTime(result, toleranceMeters) {
  const alertIndex = result.samples.findIndex(({ alertKind }) => alertKind);
  const isPastTrigger = (sample) =>
    getMetersToStop(result, sample, result.ride.alertIndex) < -toleranceMeters ||
    result.stops.some((stop) => getDistanceMeters(sample.fix, stop) <= TRIGGER_METERS);
  return !result.samples.slice(0, alertIndex).some(isPastTrigger);
}

// The last sample has the final alert, because that alert ends the trip.
function countFixesMissedByFinalAlert(result, toleranceMeters) {
  return result.samples
    .slice(0, -1)
    .filter((sample) => getMetersToStop(result, sample) < TRIGGER_METERS - toleranceMeters).length;
}

function getFinalAlertMeters(result) {
  return getMetersToStop(result, result.samples.at(-1));
}

describe('with a fix every 2 s, 20 m of noise and no heading', () => {
  let results;

  beforeAll(() => {
    results = simulateAllRides({ intervalSeconds: 2, noiseMeters: 20, hasHeading: false });
  });

  test('the rides cover every alighting stop of all ten directions', () => {
    expect(results).toHaveLength(996);
  });

  test('each alert comes once', () => {
    expect(listFailedIds(results, hasEachAlertOnce)).toEqual([]);
  });

  test('the first alert comes by its trigger', () => {
    const isOnTime = (result) => isFirstAlertOnTime(result, NOISE_TOLERANCE_METERS);

    expect(listFailedIds(results, isOnTime)).toEqual([]);
  });

  test('the final alert comes before the alighting stop', () => {
    expect(listFailedIds(results, (result) => getFinalAlertMeters(result) > 0)).toEqual([]);
  });

  test('the final alert comes within twice its trigger distance', () => {
    const isNearStop = (result) => getFinalAlertMeters(result) <= 2 * TRIGGER_METERS;

    expect(listFailedIds(results, isNearStop)).toEqual([]);
  });
});

describe.each([
  { noiseMeters: 0, toleranceMeters: ROUNDING_TOLERANCE_METERS, maxLateCount: 0 },
  // The passes of the turning loop at Hang Hau Village lie closer together than the noise.
  { noiseMeters: 20, toleranceMeters: NOISE_TOLERANCE_METERS, maxLateCount: 1 },
])(
  'with 30 s gaps and $noiseMeters m of noise',
  ({ noiseMeters, toleranceMeters, maxLateCount }) => {
    let results;

    beforeAll(() => {
      results = simulateAllRides({ intervalSeconds: 30, noiseMeters, hasHeading: true });
    });

    test('each alert comes once', () => {
      expect(listFailedIds(results, hasEachAlertOnce)).toEqual([]);
    });

    test('the first alert comes on the first fix past its trigger', () => {
      const isOnTime = (result) => isFirstAlertOnTime(result, toleranceMeters);

      expect(listFailedIds(results, isOnTime)).toEqual([]);
    });

    test('the final alert comes on the first fix past its trigger', () => {
      const isOnTime = (result) => countFixesMissedByFinalAlert(result, toleranceMeters) === 0;

      expect(listFailedIds(results, isOnTime).length).toBeLessThanOrEqual(maxLateCount);
    });

    test('the final alert comes within twice its trigger distance', () => {
      const isNearStop = (result) => getFinalAlertMeters(result) <= 2 * TRIGGER_METERS;

      expect(listFailedIds(results, isNearStop)).toEqual([]);
    });
  }
);

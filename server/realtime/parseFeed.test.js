import * as fc from 'fast-check';

import { FeedError } from './FeedError.js';
import { parseFeed } from './parseFeed.js';
import { createMemoryStore } from '../../dev/simulator/createMemoryStore.js';
import { NOW_MS } from '../../test/fixtures/time.js';
import { campusNetwork } from '../../test/server/campus.js';
import {
  encodeFeed,
  NEXT_TRIP,
  parseEntities,
  toEpochSeconds,
} from '../../test/server/operatorFeed.js';
import { buildLiveSnapshot } from '../snapshot/buildLiveSnapshot.js';

const TRIP_UPDATE = {
  trip: NEXT_TRIP,
  timestamp: toEpochSeconds('10:02'),
  stopTimeUpdate: [{ stopSequence: 2, arrival: { time: toEpochSeconds('10:20') } }],
};

test('a feed without entities is valid', () => {
  expect(parseEntities([])).toEqual({ reports: [], tripUpdates: [] });
});

test('an invalid entity does not affect the others', () => {
  const entities = [{ tripUpdate: { trip: {} } }, { alert: {} }, { tripUpdate: TRIP_UPDATE }];

  expect(parseEntities(entities).tripUpdates).toHaveLength(1);
});

test('a deleted entity is ignored', () => {
  expect(parseEntities([{ tripUpdate: TRIP_UPDATE, isDeleted: true }]).tripUpdates).toEqual([]);
});

test.each([
  ['a stale timestamp', { timestamp: toEpochSeconds('10:00') }, 'header.timestamp'],
  ['no timestamp', { timestamp: undefined }, 'header.timestamp'],
  ['differential updates', { incrementality: 'DIFFERENTIAL' }, 'header.incrementality'],
])('a feed with %s is rejected', (_, header, expectedMessage) => {
  expect(() => parseEntities([], { header })).toThrow(expectedMessage);
});

test('a feed with any one corrupt byte is rejected or yields a snapshot', () => {
  const validBody = encodeFeed([{ tripUpdate: TRIP_UPDATE }]);
  const inputs = createMemoryStore(campusNetwork).getSnapshotInputs(NOW_MS);

  function isHandled(byteIndex, byte) {
    const body = Buffer.from(validBody).fill(byte, byteIndex, byteIndex + 1);
    try {
      const { tripUpdates } = parseFeed({ ...inputs, body });
      return buildLiveSnapshot({ ...inputs, tripUpdates }).arrivals.length > 0;
    } catch (error) {
      return error instanceof FeedError;
    }
  }

  const property = fc.property(fc.nat(validBody.length - 1), fc.nat(255), isHandled);
  expect(fc.check(property, { seed: 1, numRuns: 200 }).counterexample).toBeNull();
});

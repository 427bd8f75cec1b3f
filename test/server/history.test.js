import { DAY_MS, HOUR_MS } from '@yau-lok/domain';

import { getPositionOn11M } from './campus.js';
import { setUpTestServers } from './testServers.js';
import { waitUntil } from './waitUntil.js';
import { insertCompletedTrip, readCompletedTrips } from '../../server/db/completedTrips.js';
import { withTransaction } from '../../server/db/pool.js';
import { HISTORY_RETENTION_DAYS } from '../../server/forecast/history.js';
import { createLogger } from '../../server/logger.js';
import { pruneDatabase } from '../../server/pruneDatabase.js';
import { NOW_MS } from '../fixtures/time.js';

const fixture = setUpTestServers();

function insertTrips(trips) {
  return withTransaction(fixture.database.pool, async (client) => {
    for (const trip of trips) await insertCompletedTrip(client, { endedAtMs: NOW_MS, ...trip });
  });
}

async function listTripIds() {
  const tripIds = [];
  for await (const { trip } of readCompletedTrips(fixture.database.pool, 0)) tripIds.push(trip.id);
  return tripIds;
}

function pruneAt(nowMs) {
  return pruneDatabase({ pool: fixture.database.pool, nowMs, logger: createLogger('error') });
}

test('reads a history of several pages once and in order', async () => {
  const tripIds = Array.from({ length: 450 }, (_, index) => index);
  await insertTrips(tripIds.map((id) => ({ id })));

  expect(await listTripIds()).toEqual(tripIds);
});

test('never shows a trip ahead of an earlier one that has not committed', async () => {
  const client = await fixture.database.pool.connect();
  await client.query('BEGIN');
  await insertCompletedTrip(client, { id: 'first', endedAtMs: NOW_MS });
  const secondInsert = insertTrips([{ id: 'second' }]);
  await waitUntil(fixture.hasBlockedSession);

  const idsBeforeCommit = await listTripIds();
  await client.query('COMMIT');
  client.release();
  await secondInsert;

  expect(idsBeforeCommit).toEqual([]);
  expect(await listTripIds()).toEqual(['first', 'second']);
});

test('prunes the trips that are past retention', async () => {
  const oldestMs = NOW_MS - HISTORY_RETENTION_DAYS * DAY_MS;
  await insertTrips([
    { id: 'expired', endedAtMs: oldestMs - 1 },
    { id: 'retained', endedAtMs: oldestMs },
  ]);

  await pruneAt(NOW_MS);

  expect(await listTripIds()).toEqual(['retained']);
});

test.each([
  { silentHours: 6, expectedCount: 1 },
  { silentHours: 7, expectedCount: 0 },
])(
  'keeps $expectedCount states of a vehicle that is silent for $silentHours h',
  async (testCase) => {
    const server = await fixture.startServer();
    await server.sendReport(await fixture.addVehicle(), getPositionOn11M(1500));

    await pruneAt(NOW_MS + testCase.silentHours * HOUR_MS);

    expect(await fixture.listRows('vehicle_states')).toHaveLength(testCase.expectedCount);
  }
);

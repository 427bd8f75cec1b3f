import { DAY_MS } from '@yau-lok/domain';

import { acquireTransactionLock } from './locks.js';
import { HISTORY_RETENTION_DAYS } from '../forecast/history.js';

const PAGE_SIZE = 200;

/** Inserts a trip within the transaction of `client`. */
export async function insertCompletedTrip(client, trip) {
  // The lock makes ids commit in ascending order, so reading after the last seen id skips no row.
  await acquireTransactionLock(client, 'completed_trips');
  await client.query('INSERT INTO completed_trips (trip, ended_at) VALUES ($1, $2)', [
    trip,
    new Date(trip.endedAtMs),
  ]);
}

/** Yields { id, trip } for each trip with an id above `afterId`, in id order. */
export async function* readCompletedTrips(db, afterId) {
  let lastId = afterId;
  while (true) {
    const { rows } = await db.query(
      'SELECT id, trip FROM completed_trips WHERE id > $1 ORDER BY id LIMIT $2',
      [lastId, PAGE_SIZE]
    );
    yield* rows;
    if (rows.length < PAGE_SIZE) return;
    lastId = rows.at(-1).id;
  }
}

export async function pruneCompletedTrips(db, nowMs) {
  await db.query('DELETE FROM completed_trips WHERE ended_at < $1', [
    new Date(nowMs - HISTORY_RETENTION_DAYS * DAY_MS),
  ]);
}

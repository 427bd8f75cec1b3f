import { buildSnapshot } from './buildSnapshot.js';
import { createDatabaseReader } from './createDatabaseReader.js';
import { coalesceCalls } from '../concurrency.js';
import { describeFailure } from '../db/errors.js';

/**
 * Reads the first snapshot, and returns { getSnapshot, refreshSnapshot }. A refresh never rejects:
 * after a failure, riders are served from the last successful read and `snapshot.isStale` is true.
 */
export async function createSnapshotStore({ pools, getTripUpdates, getNowMs, logger }) {
  const readDatabase = createDatabaseReader({ bulkPool: pools.bulk, getNowMs });
  let storedData = await readDatabase(pools.bulk);
  let snapshot = { ...buildCurrentSnapshot(), isStale: false };

  function buildCurrentSnapshot() {
    return buildSnapshot({ storedData, tripUpdates: getTripUpdates(), nowMs: getNowMs() });
  }

  async function refreshSnapshot() {
    let failure = null;
    try {
      storedData = await readDatabase(pools.refresh);
    } catch (error) {
      failure = error;
    }

    // This runs after a failed read too, so that scheduled times advance and vehicles age.
    let nextSnapshot = snapshot;
    try {
      nextSnapshot = buildCurrentSnapshot();
    } catch (error) {
      failure = error;
    }

    if (failure && !snapshot.isStale) logger.error(describeFailure(failure), 'Refresh failed');
    if (!failure && snapshot.isStale) logger.info('Refresh recovered');
    snapshot = { ...nextSnapshot, isStale: failure !== null };
  }

  return { getSnapshot: () => snapshot, refreshSnapshot: coalesceCalls(refreshSnapshot) };
}

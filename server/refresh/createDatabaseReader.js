import { readPublishedData } from './readPublishedData.js';
import { readCompletedTrips } from '../db/completedTrips.js';
import { readDataVersion } from '../db/dataVersion.js';
import { listVehicleStates } from '../db/vehicleStates.js';
import { addTripToHistory, createHistory } from '../forecast/history.js';

/**
 * Returns `readDatabase(pool)`, which resolves to the inputs of a snapshot. It reads each completed
 * trip only once, and the published data, through `bulkPool`, only when that has changed.
 */
export function createDatabaseReader({ bulkPool, getNowMs }) {
  const history = createHistory();
  let lastTripId = 0;
  let publishedData = null;
  let publishedVersion = null;

  return async function readDatabase(pool) {
    // The version is read first, so a change during the read of the data is read again next time.
    const version = await readDataVersion(pool);
    if (version !== publishedVersion) {
      publishedData = await readPublishedData(bulkPool);
      publishedVersion = version;
    }

    for await (const { id, trip } of readCompletedTrips(pool, lastTripId)) {
      lastTripId = id;
      addTripToHistory(history, trip);
    }

    const fetchedAtMs = getNowMs();
    const vehicleStates = await listVehicleStates(pool);
    return { ...publishedData, history, vehicleStates, fetchedAtMs };
  };
}

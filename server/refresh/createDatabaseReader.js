import { readPublishedData } from './readPublishedData.js';
import { readCompletedTrips } from '../db/completedTrips.js';
import { readDataVersion } from '../db/dataVersion.js';
import { listVehicleStates } from '../db/vehicleStates.js';
import { addTripToHistory, createHistory } from '../forecast/history.js';

/**
 * Returns `readDatabase()`, which resolves to the inputs of a snapshot. It reads the published data
 * only when that has changed, and each completed trip only once.
 */
export function createDatabaseReader({ pools, getNowMs }) {
  const history = createHistory();
  let lastTripId = 0;
  let publishedData = null;
  let publishedVersion = null;

  return async function readDatabase() {
    // The version is read first, so a change during the read of the data is read again next time.
    const version = await readDataVersion(pools.refresh);
    if (version !== publishedVersion) {
      publishedData = await readPublishedData(pools.bulk);
      publishedVersion = version;
    }

    for await (const { id, trip } of readCompletedTrips(pools.refresh, lastTripId)) {
      lastTripId = id;
      addTripToHistory(history, trip);
    }

    const fetchedAtMs = getNowMs();
    const vehicleStates = await listVehicleStates(pools.refresh);
    return { ...publishedData, history, vehicleStates, fetchedAtMs };
  };
}

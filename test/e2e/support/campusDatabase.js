import { DAY_MS, MINUTE_MS } from '@yau-lok/domain';

import { prepareDatabase } from '../../../dev/launcher/prepareDatabase.js';
import { generateTraces } from '../../../dev/simulator/generateTraces.js';
import { readNetwork } from '../../../server/db/network.js';
import { withTransaction } from '../../../server/db/pool.js';
import { storeReport } from '../../../server/reports/storeReport.js';
import { indexNetwork } from '../../../server/tracking/networkIndex.js';
import { NOW_MS } from '../../fixtures/time.js';
import { createTestDatabase } from '../../server/testDatabase.js';

const FROM_MS = NOW_MS - 15 * MINUTE_MS;
const JAM = { directionId: '11_0', startMs: FROM_MS, endMs: NOW_MS + MINUTE_MS };
const JAMS = [
  { ...JAM, fromMeters: 2700, toMeters: 3800, speedMetersPerSecond: 4 },
  { ...JAM, fromMeters: 5450, toMeters: 5720, speedMetersPerSecond: 1.2 },
];

/** Creates a throwaway database with the campus network, the sample shuttles and no alerts. */
export async function createCampusDatabase() {
  const database = await createTestDatabase();
  await prepareDatabase(database.pool, NOW_MS - 7 * DAY_MS);
  await database.pool.query('DELETE FROM service_alerts');
  return database;
}

/** Stores the simulated fleet's reports of the 15 minutes before NOW_MS, with jams on route 11. */
export async function storeSimulatedReports({ pool }) {
  const network = await readNetwork(pool);
  const networkIndex = indexNetwork(network);
  const { reports } = generateTraces({
    network,
    fromMs: FROM_MS,
    toMs: NOW_MS,
    seed: 1,
    reportIntervalMs: 15_000,
    jams: JAMS,
  });
  await withTransaction(pool, async (client) => {
    for (const report of reports) await storeReport(client, { networkIndex, report });
  });
}

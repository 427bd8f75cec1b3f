import { DAY_MS, MINUTE_MS, SECOND_MS } from '@yau-lok/domain';
import { setTimeout as sleep } from 'node:timers/promises';

import { generateJams } from './generateJams.js';
import { startFleet } from './startFleet.js';
import { reportFatalError } from '../../server/OperatorError.js';
import { readNetwork } from '../../server/db/network.js';
import { createPool } from '../../server/db/pool.js';
import { loadDevelopmentConfig } from '../launcher/config.js';
import { waitUntilListening } from '../launcher/ports.js';

const SEED = 1;
const TICK_MS = SECOND_MS;
// After the computer has slept, the fleet starts again and does not post every missed report.
const MAX_LAG_MS = 10 * MINUTE_MS;

async function simulateDay(pool, apiUrl) {
  const network = await readNetwork(pool);
  let postedUntilMs = Date.now();
  const options = { network, toMs: postedUntilMs + DAY_MS, seed: SEED };
  const { postPeriod } = await startFleet({
    ...options,
    pool,
    apiUrl,
    nowMs: postedUntilMs,
    jams: generateJams({ ...options, fromMs: postedUntilMs }),
    runsAllHours: true,
  });
  console.log('The simulated vehicles are reporting.');

  while (postedUntilMs < options.toMs) {
    await sleep(TICK_MS);
    const period = { fromMs: postedUntilMs, toMs: Date.now() };
    if (period.toMs - period.fromMs > MAX_LAG_MS) return;
    await postPeriod(period).catch((error) => console.warn(`Reports dropped: ${error.message}`));
    postedUntilMs = period.toMs;
  }
}

async function runSimulator() {
  const { databaseUrl, apiPort } = await loadDevelopmentConfig();
  await waitUntilListening(apiPort);
  const pool = createPool(databaseUrl);
  try {
    while (true) await simulateDay(pool, `http://localhost:${apiPort}`);
  } finally {
    await pool.end();
  }
}

runSimulator().catch(reportFatalError);

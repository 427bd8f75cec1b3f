import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

import { postReports } from './postReports.js';
import { registerFleet } from './registerFleet.js';
import { sampleReports } from './sampleReports.js';
import { simulateFleet } from './simulateFleet.js';

const DEFAULT_BACKLOG_MS = 10 * MINUTE_MS;
const BACKLOG_REPORT_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Registers the vehicles that run until `toMs`, and posts their reports of the `backlogMs` before
 * `nowMs`, so that the server has vehicles along every route at once. Other options are passed to
 * `simulateFleet`. Returns `postPeriod({ fromMs, toMs })`, which posts the reports of a later period.
 */
export async function startFleet({
  pool,
  apiUrl,
  nowMs,
  toMs = nowMs,
  backlogMs = DEFAULT_BACKLOG_MS,
  seed,
  ...fleetOptions
}) {
  const fromMs = nowMs - backlogMs;
  const duties = simulateFleet({ ...fleetOptions, fromMs, toMs, seed });
  const tokensByVehicleId = await registerFleet(pool, duties);

  function postPeriod(period) {
    const reports = sampleReports({ ...period, duties, seed });
    return postReports({ apiUrl, reports, tokensByVehicleId });
  }

  await postPeriod({ fromMs, toMs: nowMs, reportIntervalMs: BACKLOG_REPORT_INTERVAL_MS });
  return { postPeriod };
}

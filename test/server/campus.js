import { getPositionAlongLine, createRouteLine, MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

import { CAMPUS_FEED_PATH } from '../../dev/paths.js';
import { generateTraces } from '../../dev/simulator/generateTraces.js';
import { readGtfsFeed } from '../../server/import/gtfs/readGtfsFeed.js';
import { NOW_MS } from '../fixtures/time.js';

export const campusNetwork = await readGtfsFeed(CAMPUS_FEED_PATH);

function getRoute(routeId) {
  return campusNetwork.routes.find((route) => route.id === routeId);
}

/** Returns { lat, lon } on 11M, `progressMeters` from Hang Hau Station towards campus. */
export function getPositionOn11M(progressMeters) {
  const line = createRouteLine(getRoute('11M').directions[0].shape);
  const { lat, lon } = getPositionAlongLine(line, progressMeters);
  return { lat, lon };
}

/** Returns what a route's simulated fleet reports in the `durationMinutes` before NOW_MS. */
export function simulateReports({ routeId, durationMinutes }) {
  return generateTraces({
    network: { ...campusNetwork, routes: [getRoute(routeId)] },
    fromMs: NOW_MS - durationMinutes * MINUTE_MS,
    toMs: NOW_MS,
    seed: 1,
    reportIntervalMs: 20 * SECOND_MS,
  }).reports;
}

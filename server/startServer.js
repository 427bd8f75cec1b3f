import { HOUR_MS, SECOND_MS } from '@yau-lok/domain';
import { format as formatUrl } from 'node:url';

import { createApp } from './app.js';
import { startPeriodicTask } from './concurrency.js';
import { assertMigrated } from './db/migrations.js';
import { assertConnectable, withTransaction } from './db/pool.js';
import { closePools, createServerPools } from './db/serverPools.js';
import { drainHttpServer, startHttpServer } from './httpServer.js';
import { createLogger } from './logger.js';
import { pruneDatabase } from './pruneDatabase.js';
import { startFeedPolling } from './realtime/startFeedPolling.js';
import { createSnapshotStore } from './refresh/createSnapshotStore.js';
import { storeReport } from './reports/storeReport.js';

const REFRESH_INTERVAL_MS = 2 * SECOND_MS;
const PRUNE_INTERVAL_MS = HOUR_MS;

async function startServices({ config, pools, getNowMs, logger }) {
  await assertConnectable(pools.bulk);
  await assertMigrated(pools.bulk);
  const pruneRows = () => pruneDatabase({ pool: pools.bulk, nowMs: getNowMs(), logger });
  await pruneRows();

  // Feed polling needs the network, so it starts after the first snapshot.
  let feeds = null;
  const getTripUpdates = () => feeds?.getTripUpdates() ?? [];
  const store = await createSnapshotStore({ pools, getTripUpdates, getNowMs, logger });
  const { getSnapshot, refreshSnapshot } = store;

  const { trustedProxies } = config;
  const app = createApp({ pools, getSnapshot, getNowMs, trustedProxies, logger });
  const httpServer = await startHttpServer(app, config);

  const getNetworkIndex = () => getSnapshot().networkIndex;
  const ingestReport = (report) =>
    withTransaction(pools.reports, (client) =>
      storeReport(client, { networkIndex: getNetworkIndex(), report })
    );
  const urls = config.realtimeUrls;
  feeds = startFeedPolling({ urls, getNetworkIndex, ingestReport, getNowMs, logger });
  const stopRefreshing = startPeriodicTask(refreshSnapshot, REFRESH_INTERVAL_MS);
  const stopPruning = startPeriodicTask(pruneRows, PRUNE_INTERVAL_MS);

  async function stopServices() {
    await Promise.all([drainHttpServer(httpServer), feeds.stop(), stopRefreshing(), stopPruning()]);
    await closePools(pools);
    logger.info('Stopped');
  }

  const { port } = httpServer.address();
  const { timetable } = getSnapshot();
  logger.info({ port }, 'Listening');
  if (timetable.status !== 'valid') {
    logger.warn({ timetable }, 'Import a current feed: npm run admin -- import-gtfs <path>');
  }
  const url = formatUrl({ protocol: 'http', hostname: config.host ?? '127.0.0.1', port });
  return { url, refresh: refreshSnapshot, stop: stopServices };
}

/**
 * Starts the API for a `config` from `parseConfig`. Returns its `url`, `refresh()` to rebuild the
 * snapshot ahead of its interval, and `stop()` to answer the requests in progress and close.
 */
export async function startServer({
  config,
  getNowMs = Date.now,
  logger = createLogger(config.logLevel),
}) {
  const pools = createServerPools(config);
  try {
    return await startServices({ config, pools, getNowMs, logger });
  } catch (error) {
    await closePools(pools);
    throw error;
  }
}

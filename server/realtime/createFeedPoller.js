import { SECOND_MS } from '@yau-lok/domain';

import { downloadFeed } from './downloadFeed.js';
import { MAX_DATA_AGE_MS } from './freshness.js';
import { parseFeed } from './parseFeed.js';
import { describeFailure } from '../db/errors.js';

const DEFAULT_TIMEOUT_MS = 5 * SECOND_MS;
const EMPTY_FEED = { reports: [], tripUpdates: [], receivedAtMs: -Infinity };

/** Holds the latest content of one feed. `pollFeed` never rejects: a failure empties the content. */
export function createFeedPoller({
  url,
  getNetworkIndex,
  ingestReport,
  getNowMs,
  logger,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  let feed = EMPTY_FEED;
  let failureReason = null;

  async function refreshFeed() {
    try {
      const body = await downloadFeed(url, timeoutMs);
      const nowMs = getNowMs();
      feed = {
        ...parseFeed({ body, networkIndex: getNetworkIndex(), nowMs }),
        receivedAtMs: nowMs,
      };
      if (failureReason !== null) logger.info('GTFS-Realtime feed recovered');
      failureReason = null;
    } catch ({ message: reason }) {
      feed = EMPTY_FEED;
      if (reason !== failureReason) logger.warn({ reason }, 'GTFS-Realtime feed is unavailable');
      failureReason = reason;
    }
  }

  async function pollFeed() {
    await refreshFeed();
    try {
      for (const report of feed.reports) await ingestReport(report);
    } catch (error) {
      logger.warn(describeFailure(error), 'GTFS-Realtime vehicle positions were not stored');
    }
  }

  function getTripUpdates() {
    return getNowMs() - feed.receivedAtMs <= MAX_DATA_AGE_MS ? feed.tripUpdates : [];
  }

  return { pollFeed, getTripUpdates };
}

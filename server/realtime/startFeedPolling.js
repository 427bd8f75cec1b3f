import { SECOND_MS } from '@yau-lok/domain';

import { createFeedPoller } from './createFeedPoller.js';
import { indexBy, serializeKey } from '../collections.js';
import { startPeriodicTask } from '../concurrency.js';

const POLL_INTERVAL_MS = 15 * SECOND_MS;
const TRIP_KEY_FIELDS = ['tripId', 'departureMs', 'isExtra'];

/**
 * Polls each of `urls` in its own loop, so that a slow feed delays no other. Log entries identify a
 * feed by `feedIndex`, its index in `urls`. The other options are those of `createFeedPoller`.
 */
export function startFeedPolling({ urls, logger, ...options }) {
  const pollers = urls.map((url, feedIndex) =>
    createFeedPoller({ ...options, url, logger: logger.child({ feedIndex }) })
  );
  const stopFunctions = pollers.map((poller) =>
    startPeriodicTask(poller.pollFeed, POLL_INTERVAL_MS, { runsImmediately: true })
  );

  // A trip that is repeated, in one feed or in two, counts once.
  function getTripUpdates() {
    const tripUpdates = pollers.flatMap((poller) => poller.getTripUpdates());
    return [...indexBy(tripUpdates, (update) => serializeKey(update, TRIP_KEY_FIELDS)).values()];
  }

  async function stopPolling() {
    await Promise.all(stopFunctions.map((stopPolling) => stopPolling()));
  }

  return { getTripUpdates, stop: stopPolling };
}

import { SECOND_MS } from '@yau-lok/domain';

import { createFeedPoller } from './createFeedPoller.js';
import { indexBy, serializeKey } from '../import/collections.js';

const DEFAULT_INTERVAL_MS = 15 * SECOND_MS;
const TRIP_KEY_FIELDS = ['tripId', 'departureMs', 'isExtra'];

// Polls fall on multiples of `intervalMs`, so that all server processes read the same version.
function startPollLoop({ pollFeed }, intervalMs) {
  let timer;
  let pendingPoll;

  function runPoll() {
    pendingPoll = pollFeed().then(() => {
      timer = setTimeout(runPoll, intervalMs - (Date.now() % intervalMs));
    });
  }

  runPoll();
  return async function stopPollLoop() {
    await pendingPoll;
    clearTimeout(timer);
  };
}

/**
 * Polls each of `urls` in its own loop, so that a slow feed delays no other. Log entries identify a
 * feed by `feedIndex`, its index in `urls`. The other options are those of `createFeedPoller`.
 */
export function startFeedPolling({ urls, logger, intervalMs = DEFAULT_INTERVAL_MS, ...options }) {
  const pollers = urls.map((url, feedIndex) =>
    createFeedPoller({ ...options, url, logger: logger.child({ feedIndex }) })
  );
  const stopFunctions = pollers.map((poller) => startPollLoop(poller, intervalMs));

  // A trip that is repeated, in one feed or in two, counts once.
  function getTripUpdates() {
    const tripUpdates = pollers.flatMap((poller) => poller.getTripUpdates());
    return [...indexBy(tripUpdates, (update) => serializeKey(update, TRIP_KEY_FIELDS)).values()];
  }

  async function stop() {
    await Promise.all(stopFunctions.map((stopPollLoop) => stopPollLoop()));
  }

  return { getTripUpdates, stop };
}

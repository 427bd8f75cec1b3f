import { jest } from '@jest/globals';
import { MINUTE_MS } from '@yau-lok/domain';
import { gzipSync } from 'node:zlib';

import { createFeedPoller } from './createFeedPoller.js';
import { MAX_FEED_BYTES } from './downloadFeed.js';
import { NOW_MS } from '../../test/fixtures/time.js';
import { campusNetwork } from '../../test/server/campus.js';
import { encodeFeed, NEXT_TRIP, setUpMockFeeds } from '../../test/server/operatorFeed.js';
import { indexNetwork } from '../tracking/networkIndex.js';

const BODY = encodeFeed([
  { tripUpdate: { trip: NEXT_TRIP, delay: 60 } },
  { vehicle: { trip: NEXT_TRIP, position: { latitude: 22.3, longitude: 114.26 } } },
]);
const FAILURES = [
  ['a refusal', (response) => response.writeHead(403).end(BODY), 'HTTP status 403'],
  ['a web page', (response) => response.end('<html>Sign in</html>'), 'not a GTFS-Realtime'],
  ['an empty body', (response) => response.end(), 'not a GTFS-Realtime'],
  ['a truncated body', (response) => response.end(BODY.subarray(0, -5)), 'not a GTFS-Realtime'],
  ['a stale feed', (response) => response.end(encodeFeed([], { timestamp: 1 })), 'timestamp'],
  ['a closed connection', (response) => response.destroy(), 'request failed'],
  [
    'a body that expands past the limit',
    (response) =>
      response
        .setHeader('Content-Encoding', 'gzip')
        .end(gzipSync(Buffer.alloc(MAX_FEED_BYTES + 1))),
    'body exceeds',
  ],
];

const networkIndex = indexNetwork(campusNetwork);
const startMockFeed = setUpMockFeeds();

function createPoller(options) {
  const logger = { info: jest.fn(), warn: jest.fn() };
  const poller = createFeedPoller({
    getNetworkIndex: () => networkIndex,
    getNowMs: () => NOW_MS,
    ingestReport: jest.fn(),
    timeoutMs: MINUTE_MS,
    logger,
    ...options,
  });
  return { ...poller, logger };
}

function sendValidFeed(response) {
  response.end(BODY);
}

/** Polls once for each of `responders`, which answer in turn. */
async function pollMockFeed(responders, options) {
  const remainingResponders = [...responders];
  const url = await startMockFeed((request, response) => remainingResponders.shift()(response));
  const poller = createPoller({ url, ...options });
  for (let pollCount = 0; pollCount < responders.length; pollCount++) await poller.pollFeed();
  return poller;
}

test("a poll stores the feed's trip updates", async () => {
  expect((await pollMockFeed([sendValidFeed])).getTripUpdates()).toHaveLength(1);
});

test.each(FAILURES)('%s removes the trip updates', async (_, respond) => {
  expect((await pollMockFeed([sendValidFeed, respond])).getTripUpdates()).toEqual([]);
});

test.each(FAILURES)('%s is logged with its reason and no URL', async (_, respond, reason) => {
  const logText = JSON.stringify((await pollMockFeed([respond])).logger.warn.mock.calls);

  expect(logText).toContain(reason);
  expect(logText).not.toMatch(/secret|127\.0\.0\.1/);
});

test('a URL that fetch rejects is not logged', async () => {
  const url = (await startMockFeed(() => {})).replace('//', '//user:secret@');
  const { pollFeed, logger } = createPoller({ url });

  await pollFeed();

  expect(logger.warn.mock.calls[0][0]).toEqual({ reason: 'request failed with TypeError' });
});

test.each([
  ['sends no headers', () => {}],
  ['never ends its body', (response) => response.write(BODY)],
])('a feed that %s times out', async (_, respond) => {
  const { logger } = await pollMockFeed([respond], { timeoutMs: 100 });

  expect(logger.warn.mock.calls[0][0]).toEqual({ reason: 'timeout after 100 ms' });
});

test('a repeated failure is logged once', async () => {
  const [[, refuse]] = FAILURES;

  expect((await pollMockFeed([refuse, refuse])).logger.warn).toHaveBeenCalledTimes(1);
});

test('trip updates return when the feed recovers', async () => {
  const [[, refuse]] = FAILURES;

  expect((await pollMockFeed([refuse, sendValidFeed])).getTripUpdates()).toHaveLength(1);
});

test('trip updates remain when positions cannot be stored', async () => {
  const ingestReport = jest.fn().mockRejectedValue(new Error('Connection terminated'));

  expect((await pollMockFeed([sendValidFeed], { ingestReport })).getTripUpdates()).toHaveLength(1);
});

test('trip updates expire when no poll replaces them', async () => {
  const getNowMs = jest.fn(() => NOW_MS);
  const { getTripUpdates } = await pollMockFeed([sendValidFeed], { getNowMs });

  getNowMs.mockReturnValue(NOW_MS + 2 * MINUTE_MS);

  expect(getTripUpdates()).toEqual([]);
});

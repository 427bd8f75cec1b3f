import { afterEach } from '@jest/globals';
import { SECOND_MS } from '@yau-lok/domain';
import bindings from 'gtfs-realtime-bindings';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { campusNetwork } from './campus.js';
import { parseTime } from './liveScenario.js';
import { parseFeed } from '../../server/realtime/parseFeed.js';
import { indexNetwork } from '../../server/tracking/networkIndex.js';
import { NOW_MS } from '../fixtures/time.js';

const { FeedMessage } = bindings.transit_realtime;

/** The 792M that leaves for Sai Kung 13 minutes after NOW_MS. */
export const NEXT_TRIP = { tripId: '792M_0_weekday', startDate: '20270111', startTime: '10:15:00' };

export function toEpochSeconds(time) {
  return parseTime(time) / SECOND_MS;
}

/** Returns the body of a feed that is current at NOW_MS. */
export function encodeFeed(entities, header = {}) {
  const message = FeedMessage.fromObject({
    header: { gtfsRealtimeVersion: '2.0', timestamp: NOW_MS / SECOND_MS, ...header },
    entity: entities.map((entity, index) => ({ id: `entity-${index}`, ...entity })),
  });
  return FeedMessage.encode(message).finish();
}

export function parseEntities(entities, { header, network = campusNetwork } = {}) {
  const body = encodeFeed(entities, header);
  return parseFeed({ body, networkIndex: indexNetwork(network), nowMs: NOW_MS });
}

/** Returns `startMockFeed(handleRequest)`, which resolves to a URL that lasts for one test. */
export function setUpMockFeeds() {
  const servers = [];
  afterEach(() => {
    for (const server of servers.splice(0)) server.close().closeAllConnections();
  });

  return async function startMockFeed(handleRequest) {
    const server = createServer(handleRequest).listen(0, '127.0.0.1');
    servers.push(server);
    await once(server, 'listening');
    return `http://127.0.0.1:${server.address().port}/feed?key=secret`;
  };
}

import bindings from 'gtfs-realtime-bindings';

import { FeedError } from './FeedError.js';
import { isFresh, MAX_DATA_AGE_MS } from './freshness.js';
import { parseTripUpdate } from './parseTripUpdate.js';
import { parseVehiclePosition } from './parseVehiclePosition.js';
import { indexBy } from '../collections.js';

const { FeedMessage } = bindings.transit_realtime;

// A decoded message reads as 0 or "" for an absent field. toObject leaves such fields out, which
// distinguishes a delay of 0 from no delay.
function decodeFeedMessage(body) {
  try {
    const options = { longs: Number, enums: String, arrays: true };
    return FeedMessage.toObject(FeedMessage.decode(body), options);
  } catch {
    throw new FeedError('body is not a GTFS-Realtime FeedMessage');
  }
}

function validateHeader({ incrementality, timestamp }, nowMs) {
  if (incrementality === 'DIFFERENTIAL') {
    throw new FeedError('header.incrementality is DIFFERENTIAL, expected FULL_DATASET');
  }
  if (!isFresh(timestamp, nowMs)) {
    throw new FeedError(
      `header.timestamp is ${timestamp}, expected within ${MAX_DATA_AGE_MS} ms of the server's clock`
    );
  }
}

/**
 * Returns the `reports` and `tripUpdates` in a feed's `body`, or throws a FeedError. An entity that
 * is invalid, or belongs to a route outside the network, is omitted.
 */
export function parseFeed({ body, networkIndex, nowMs }) {
  const { header, entity: allEntities } = decodeFeedMessage(body);
  validateHeader(header, nowMs);
  const schedulesByTripId = indexBy(networkIndex.timetables.schedules, ({ tripId }) => tripId);
  const context = { networkIndex, schedulesByTripId, header, nowMs };
  const entities = allEntities.filter((entity) => !entity.isDeleted);
  return {
    reports: entities
      .filter((entity) => entity.vehicle)
      .flatMap((entity) => parseVehiclePosition(entity, context) ?? []),
    tripUpdates: entities
      .filter((entity) => entity.tripUpdate)
      .flatMap((entity) => parseTripUpdate(entity.tripUpdate, context) ?? []),
  };
}

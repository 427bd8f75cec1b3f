// Writes the network that the app shows before its first successful request.
import { hash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { readGtfsFeed } from '../../server/import/gtfs/readGtfsFeed.js';
import { BUNDLED_NETWORK_PATH, CAMPUS_FEED_PATH } from '../paths.js';

const network = await readGtfsFeed(CAMPUS_FEED_PATH);
const snapshotId = hash('sha1', JSON.stringify(network));
await writeFile(BUNDLED_NETWORK_PATH, `${JSON.stringify({ snapshotId, ...network })}\n`);
console.log(
  `Wrote ${network.routes.length} routes and ${network.stops.length} stops to ${BUNDLED_NETWORK_PATH}`
);

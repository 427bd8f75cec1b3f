// Writes the network that the app shows before its first successful request.
import { hash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { readGtfsFeed } from '../../server/import/gtfs/readGtfsFeed.js';

const FEED_DIRECTORY = fileURLToPath(new URL('../../data/gtfs', import.meta.url));
const OUTPUT_PATH = fileURLToPath(new URL('../../src/api/bundledNetwork.json', import.meta.url));

const network = await readGtfsFeed(FEED_DIRECTORY);
const snapshotId = hash('sha1', JSON.stringify(network));
await writeFile(OUTPUT_PATH, `${JSON.stringify({ snapshotId, ...network })}\n`);
console.log(
  `Wrote ${network.routes.length} routes and ${network.stops.length} stops to ${OUTPUT_PATH}`
);

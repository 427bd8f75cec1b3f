import { fileURLToPath } from 'node:url';

import { applyMigrations } from '../../server/db/migrations.js';
import { replaceNetwork } from '../../server/db/network.js';
import { withTransaction } from '../../server/db/pool.js';
import { importContent } from '../../server/import/content/importContent.js';
import { CONTENT_RESOURCES } from '../../server/import/content/resources.js';
import { readGtfsFeed } from '../../server/import/gtfs/readGtfsFeed.js';

const GTFS_PATH = 'data/gtfs';
const CONTENT_PATHS = {
  links: 'data/links.csv',
  shuttles: 'dev/content/sample-shuttles.csv',
  alerts: 'dev/content/sample-alerts.csv',
};

function resolveProjectPath(path) {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}

/**
 * Migrates the database of `pool`, then replaces its network, links, shuttles and alerts with the
 * campus data and the samples. `nowMs` becomes their update time. Returns the network.
 */
export async function prepareDatabase(pool, nowMs) {
  await applyMigrations(pool);
  const network = await readGtfsFeed(resolveProjectPath(GTFS_PATH));
  await withTransaction(pool, (client) => replaceNetwork(client, network));
  for (const resource of CONTENT_RESOURCES) {
    const path = resolveProjectPath(CONTENT_PATHS[resource.name]);
    await importContent({ pool, resource, path, nowMs });
  }
  return network;
}

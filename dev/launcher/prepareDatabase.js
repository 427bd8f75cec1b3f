import { applyMigrations } from '../../server/db/migrations.js';
import { replaceNetwork } from '../../server/db/network.js';
import { withTransaction } from '../../server/db/pool.js';
import { importContent } from '../../server/import/content/importContent.js';
import { CONTENT_RESOURCES } from '../../server/import/content/resources.js';
import { readGtfsFeed } from '../../server/import/gtfs/readGtfsFeed.js';
import { CAMPUS_FEED_PATH, CONTENT_PATHS } from '../paths.js';

/**
 * Migrates the database of `pool`, then replaces its network, links, shuttles and alerts with the
 * campus data and the samples. `nowMs` becomes their update time. Returns the network.
 */
export async function prepareDatabase(pool, nowMs) {
  await applyMigrations(pool);
  const network = await readGtfsFeed(CAMPUS_FEED_PATH);
  await withTransaction(pool, (client) => replaceNetwork(client, network));
  for (const resource of CONTENT_RESOURCES) {
    await importContent({ pool, resource, path: CONTENT_PATHS[resource.name], nowMs });
  }
  return network;
}

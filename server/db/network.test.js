import { readDataVersion } from './dataVersion.js';
import { readNetwork, replaceNetwork } from './network.js';
import { withTransaction } from './pool.js';
import { campusNetwork } from '../../test/server/campus.js';
import { MINIMAL_TABLES, setUpFeedReader } from '../../test/server/gtfsFeeds.js';
import { createTestDatabase } from '../../test/server/testDatabase.js';
import { setUpTestServers } from '../../test/server/testServers.js';

const fixture = setUpTestServers();
const readFeed = setUpFeedReader();

test('there is no network before the first import', async () => {
  const { pool, drop } = await createTestDatabase();

  expect(await readNetwork(pool).finally(drop)).toBeNull();
});

test('reads back exactly the campus network', async () => {
  expect(await readNetwork(fixture.database.pool)).toEqual(campusNetwork);
});

test('reads back the dwells that only a later trip has', async () => {
  const network = await readFeed({
    trips: [...MINIMAL_TABLES.trips, 'R,weekday,U'],
    stop_times: [...MINIMAL_TABLES.stop_times, 'U,9:00:00,,A,1', 'U,9:03:00,9:05:00,B,2'],
  });

  await fixture.importNetwork(network);

  expect(await readNetwork(fixture.database.pool)).toEqual(network);
});

test('a second import leaves nothing of the first', async () => {
  const network = await readFeed({ agency: ['agency_timezone', 'America/New_York'] });

  await fixture.importNetwork(network);

  expect(await readNetwork(fixture.database.pool)).toEqual(network);
});

test('an import that fails on its last table leaves the stored network', async () => {
  const network = await readFeed();
  network.timetables.schedules[0].headwayBands = [
    { startSeconds: 0, endSeconds: 60, headwaySeconds: 0 },
  ];

  await expect(fixture.importNetwork(network)).rejects.toThrow('headway_seconds');

  expect(await readNetwork(fixture.database.pool)).toEqual(campusNetwork);
});

test('readers get the old network and version until the import commits', async () => {
  const { pool } = fixture.database;
  const version = await readDataVersion(pool);

  const seenDuringImport = await withTransaction(pool, async (client) => {
    await replaceNetwork(client, await readFeed());
    return [await readNetwork(pool), await readDataVersion(pool)];
  });

  expect(seenDuringImport).toEqual([campusNetwork, version]);
});

test('concurrent imports all succeed and leave exactly one of the networks', async () => {
  const networks = [campusNetwork, await readFeed()];

  await Promise.all([...networks, ...networks].map(fixture.importNetwork));

  expect(networks).toContainEqual(await readNetwork(fixture.database.pool));
});

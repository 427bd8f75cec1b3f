import { prepareDatabase } from './prepareDatabase.js';
import { readNetwork } from '../../server/db/network.js';
import { CONTENT_RESOURCES } from '../../server/import/content/resources.js';
import { NOW_MS } from '../../test/fixtures/time.js';
import { createTestDatabase } from '../../test/server/testDatabase.js';

let database;

function listContentRows() {
  return Promise.all(CONTENT_RESOURCES.map((resource) => resource.listRows(database.pool)));
}

beforeAll(async () => {
  database = await createTestDatabase({ isMigrated: false });
  await prepareDatabase(database.pool, NOW_MS);
});
afterAll(() => database.drop());

test('an empty database gets the campus network', async () => {
  expect((await readNetwork(database.pool)).routes).toHaveLength(5);
});

test('an empty database gets shuttles, links and alerts', async () => {
  expect(await listContentRows()).not.toContainEqual([]);
});

test('a second run leaves the same content', async () => {
  const expectedRows = await listContentRows();

  await prepareDatabase(database.pool, NOW_MS);

  expect(await listContentRows()).toEqual(expectedRows);
});

import { DAY_MS } from '@yau-lok/domain';

import { countDiagnosticEvent, pruneDiagnostics, summarizeDiagnostics } from './diagnostics.js';
import { NOW_MS } from '../../test/fixtures/time.js';
import { createTestDatabase } from '../../test/server/testDatabase.js';

const EVENT = { name: 'screen_viewed', detail: 'Home', platform: 'ios', appVersion: '1.0.0' };
let database;

async function countEventsDaysAgo(...dayCounts) {
  for (const dayCount of dayCounts) {
    await countDiagnosticEvent(database.pool, EVENT, NOW_MS - dayCount * DAY_MS);
  }
}

beforeAll(async () => {
  database = await createTestDatabase();
});
beforeEach(() => database.pool.query('DELETE FROM diagnostic_counts'));
afterAll(() => database.drop());

test('a summary adds up only the requested days', async () => {
  await countEventsDaysAgo(0, 0, 6, 7);

  expect(await summarizeDiagnostics(database.pool, 7, NOW_MS)).toEqual([
    { ...EVENT, eventCount: 3 },
  ]);
});

test('pruning deletes counts that are 90 days old', async () => {
  await countEventsDaysAgo(89, 90, 91);

  await pruneDiagnostics(database.pool, NOW_MS);

  expect(await summarizeDiagnostics(database.pool, 365, NOW_MS)).toMatchObject([{ eventCount: 1 }]);
});

test('after 20 app versions in a day, only new versions count as "other"', async () => {
  for (const patch of [...Array(22).keys(), 0]) {
    await countDiagnosticEvent(database.pool, { ...EVENT, appVersion: `1.0.${patch}` }, NOW_MS);
  }

  const totals = await summarizeDiagnostics(database.pool, 1, NOW_MS);

  expect(totals.filter((total) => total.eventCount === 2)).toMatchObject([
    { appVersion: '1.0.0' },
    { appVersion: 'other' },
  ]);
});

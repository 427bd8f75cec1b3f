import { DAY_MS } from '@yau-lok/domain';

import { shuttlesResource } from './shuttlesResource.js';
import { NOW_MS } from '../../../test/fixtures/time.js';
import { SHUTTLES_HEADER, setUpContentImporter } from '../../../test/server/contentFiles.js';
import { listShuttles } from '../../db/shuttles.js';

const HANG_HAU = 'campus,To HKUST,Hang Hau,weekday,08:30,Mornings';
const SHA_TIN = 'staff,To HKUST,Sha Tin,weekday,07:35,Mornings';
const LATER_MS = NOW_MS + DAY_MS;
const { importCsv, getPool } = setUpContentImporter();

function importRows(rows, options) {
  return importCsv(shuttlesResource, [SHUTTLES_HEADER, ...rows], options);
}

async function publishRows(rows, options) {
  await importRows(rows, options);
  return listShuttles(getPool());
}

test('publishes a row as a ShuttleService record', async () => {
  await importCsv(shuttlesResource, [
    `${SHUTTLES_HEADER},validFrom,nameZh`,
    `${HANG_HAU},2027-02-01,往科大`,
  ]);

  expect(await listShuttles(getPool())).toEqual([
    {
      id: expect.any(String),
      kind: 'campus',
      name: 'To HKUST',
      origin: 'Hang Hau',
      dayType: 'weekday',
      departures: ['08:30'],
      hoursText: 'Mornings',
      updatedAt: new Date(NOW_MS).toISOString(),
      validFrom: '2027-02-01',
      validUntil: null,
      translations: { 'zh-Hant': { name: '往科大' } },
    },
  ]);
});

test('an unchanged row keeps its id and updatedAt', async () => {
  const [before] = await publishRows([HANG_HAU]);

  expect(await publishRows([SHA_TIN, HANG_HAU], { nowMs: LATER_MS })).toContainEqual(before);
});

test('a changed row keeps its id and gets a new updatedAt', async () => {
  const [{ id }] = await publishRows([HANG_HAU]);

  const shuttles = await publishRows([HANG_HAU.replace('08:30', '08:45')], { nowMs: LATER_MS });

  expect(shuttles).toMatchObject([
    { id, departures: ['08:45'], updatedAt: new Date(LATER_MS).toISOString() },
  ]);
});

test('removes a row that the file omits', async () => {
  await importRows([HANG_HAU, SHA_TIN]);

  expect(await publishRows([SHA_TIN])).toMatchObject([{ origin: 'Sha Tin' }]);
});

test('lists shuttles in the order of the latest file', async () => {
  const before = await publishRows([HANG_HAU, SHA_TIN]);

  expect(await publishRows([SHA_TIN, HANG_HAU])).toEqual(before.toReversed());
});

test('a dry run changes nothing', async () => {
  const before = await publishRows([HANG_HAU]);

  expect(await publishRows([SHA_TIN], { isDryRun: true })).toEqual(before);
});

test.each([
  ['one invalid row', [SHA_TIN, 'campus,A,B,weekday,soon'], 'row 3, column departures'],
  ['no rows', [], 'To remove all published shuttles, add --clear.'],
])('a file with %s changes nothing', async (_, rows, message) => {
  const before = await publishRows([HANG_HAU]);

  await expect(importRows(rows)).rejects.toThrow(message);

  expect(await listShuttles(getPool())).toEqual(before);
});

test('concurrent imports run one after another', async () => {
  const origins = ['A', 'B', 'C', 'D'];

  const results = await Promise.all(
    origins.map((origin) => importRows([HANG_HAU.replace('Hang Hau', origin)]))
  );

  // The first import adds its row. Each later one also removes its predecessor's.
  expect(results.map(({ changes }) => changes.length).sort()).toEqual([1, 2, 2, 2]);
});

test('warns that a departure just after midnight is listed first', async () => {
  const { warnings } = await importRows([HANG_HAU.replace('08:30', '23:45 00:20')]);

  expect(warnings).toEqual([expect.stringContaining('00:20 is listed first in its day')]);
});

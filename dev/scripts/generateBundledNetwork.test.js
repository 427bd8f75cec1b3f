import { readFile } from 'node:fs/promises';

import { campusNetwork } from '../../test/server/campus.js';

test('the bundled network equals data/gtfs (update it with npm run generate:network)', async () => {
  const json = await readFile(
    new URL('../../src/api/bundledNetwork.json', import.meta.url),
    'utf8'
  );

  expect(JSON.parse(json)).toEqual({ snapshotId: expect.any(String), ...campusNetwork });
});

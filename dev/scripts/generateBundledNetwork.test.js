import { readFile } from 'node:fs/promises';

import { campusNetwork } from '../../test/server/campus.js';
import { BUNDLED_NETWORK_PATH } from '../paths.js';

test('the bundled network equals data/gtfs (update it with npm run generate:network)', async () => {
  const json = await readFile(BUNDLED_NETWORK_PATH, 'utf8');

  expect(JSON.parse(json)).toEqual({ snapshotId: expect.any(String), ...campusNetwork });
});

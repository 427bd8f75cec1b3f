import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { readGtfsFeed } from './readGtfsFeed.js';
import { CAMPUS_FEED_PATH } from '../../../dev/paths.js';
import { campusNetwork } from '../../../test/server/campus.js';
import {
  SHAPES_HEADER,
  STOP_TIMES_HEADER,
  setUpFeedReader,
} from '../../../test/server/gtfsFeeds.js';
import { setUpTemporaryFiles } from '../../../test/server/temporaryFiles.js';

const readFeed = setUpFeedReader();
const { writeDirectory } = setUpTemporaryFiles();
// From A to C and back on the same road, with distances in miles.
const OUT_AND_BACK_SHAPE = ['S,22.30,114.2,1,0', 'S,22.34,114.2,2,2.75', 'S,22.30,114.2,3,5.5'];

function listProgressMeters({ routes }) {
  return routes
    .flatMap((route) => route.directions)
    .flatMap((direction) => direction.stopProgressMeters);
}

async function readProgressMeters(shapeLines, stopTimeLines) {
  const network = await readFeed({
    trips: ['route_id,service_id,trip_id,shape_id', 'R,weekday,T,S'],
    shapes: [`${SHAPES_HEADER},shape_dist_traveled`, ...shapeLines],
    stop_times: [`${STOP_TIMES_HEADER},shape_dist_traveled`, ...stopTimeLines],
  });
  return listProgressMeters(network);
}

async function readCampusRows(fileName) {
  return parse(await readFile(join(CAMPUS_FEED_PATH, fileName)), { columns: true });
}

test.each([
  ['omitted', () => ''],
  ['in kilometres', (meters) => meters / 1000],
  ['in feet', (meters) => meters * 3.28084],
])('locates the campus stops identically with distances %s', async (_, convertDistance) => {
  const files = {};
  for (const fileName of ['shapes.txt', 'stop_times.txt']) {
    const rows = await readCampusRows(fileName);
    for (const row of rows) row.shape_dist_traveled = convertDistance(row.shape_dist_traveled);
    files[fileName] = stringify(rows, { header: true });
  }
  const directory = await writeDirectory(files);
  await cp(CAMPUS_FEED_PATH, directory, { recursive: true, force: false });

  expect(listProgressMeters(await readGtfsFeed(directory))).toEqual(
    listProgressMeters(campusNetwork)
  );
});

test("every campus stop is within 60 m of the feed's own distance", async () => {
  const directions = campusNetwork.routes.flatMap((route) => route.directions);
  const errorsMeters = (await readCampusRows('stop_times.txt')).map((row) => {
    const { stopProgressMeters } = directions.find(({ id }) => row.trip_id.startsWith(id));
    return Math.abs(stopProgressMeters[row.stop_sequence - 1] - row.shape_dist_traveled);
  });

  expect(Math.max(...errorsMeters)).toBeLessThan(60);
});

test('a loop visits its repeated stops once on each pass', async () => {
  const stopTimes = ['T,8:00:00,,A,1', 'T,,,B,2', 'T,,,C,3', 'T,,,B,4', 'T,8:16:00,,A,5'];

  expect(await readProgressMeters(OUT_AND_BACK_SHAPE, stopTimes)).toEqual([
    0, 1107, 4429, 7751, 8858,
  ]);
});

test.each([
  ['distance', ['T,8:00:00,,A,1,0', 'T,,,B,2,4.81', 'T,8:16:00,,A,3,5.5']],
  ['time', ['T,8:00:00,,A,1', 'T,8:13:00,,B,2', 'T,8:16:00,,A,3']],
])('its %s puts a stop that is passed twice on the return pass', async (_, stopTimes) => {
  expect(await readProgressMeters(OUT_AND_BACK_SHAPE, stopTimes)).toEqual([0, 7751, 8858]);
});

test("a short turn on the whole route's shape ends at its own stop", async () => {
  // The return pass is 30 m from B.
  const shape = ['S,22.30,114.2,1', 'S,22.34,114.2,2', 'S,22.30,114.2004,3'];

  expect(await readProgressMeters(shape, ['T,8:00:00,,A,1', 'T,8:03:00,,B,2'])).toEqual([0, 1107]);
});

test('refuses a shape that runs against its stops', async () => {
  const reading = readProgressMeters(OUT_AND_BACK_SHAPE.slice(1), [
    'T,8:00:00,,A,1',
    'T,8:08:00,,C,2',
  ]);

  await expect(reading).rejects.toThrow(
    'stop_times.txt, row 3, column stop_id: is 4429 m from shape S'
  );
});

test('without a shape, straight lines join the stops', async () => {
  const { routes } = await readFeed();

  expect(routes[0].directions[0]).toMatchObject({
    shape: [22.3, 22.31, 22.34].map((lat) => [lat, 114.2]),
    stopProgressMeters: [0, 1107, 4429],
  });
});

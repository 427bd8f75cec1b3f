import { campusNetwork } from '../../../test/server/campus.js';
import { MINIMAL_TABLES, setUpFeedReader } from '../../../test/server/gtfsFeeds.js';

const readFeed = setUpFeedReader();

function findCampusStop(id) {
  return campusNetwork.stops.find((stop) => stop.id === id);
}

test('a parent station is one stop with the routes of all its platforms', () => {
  expect(findCampusStop('hkust-north')).toMatchObject({
    routeIds: ['11', '11M', '11S', '12', '792M'],
    platformIds: ['003130', '20012472', '20012474'],
  });
});

test('a platform is not a stop of its own', () => {
  expect(findCampusStop('003130')).toBeUndefined();
});

test('a stop without a parent is its own platform, with its leading zeros', () => {
  expect(findCampusStop('001726').platformIds).toEqual(['001726']);
});

test('is_campus marks the campus stops', () => {
  const campusStops = campusNetwork.stops.filter((stop) => stop.isCampus);

  expect(campusStops.map((stop) => stop.id)).toEqual(['hkust-north', 'hkust-south']);
});

test('omits a location that no trip serves, which needs no name or position', async () => {
  const { stops } = await readFeed({ stops: [...MINIMAL_TABLES.stops, 'node,,,'] });

  expect(stops.map((stop) => stop.id)).toEqual(['A', 'B', 'C']);
});

test('refuses a served stop with no position', async () => {
  const stops = MINIMAL_TABLES.stops.with(2, 'B,Bravo,,');

  await expect(readFeed({ stops })).rejects.toThrow('stops.txt, row 3, column stop_lat: is empty');
});

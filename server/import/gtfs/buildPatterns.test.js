import {
  FREQUENCIES_HEADER,
  STOP_TIMES_HEADER,
  setUpFeedReader,
} from '../../../test/server/gtfsFeeds.js';

const readFeed = setUpFeedReader();

// Trip n has the id Tn. Each letter of `stops` is a stop id.
async function readTrips(trips, tables) {
  const { routes, timetables } = await readFeed({
    trips: [
      'route_id,service_id,trip_id,direction_id,trip_headsign',
      ...trips.map(
        ({ directionId = 0, headsign = '' }, index) =>
          `R,weekday,T${index},${directionId},${headsign}`
      ),
    ],
    stop_times: [
      STOP_TIMES_HEADER,
      ...trips.flatMap(({ stops }, tripIndex) =>
        [...stops].map((stopId, index) => `T${tripIndex},08:0${index}:00,,${stopId},${index}`)
      ),
    ],
    ...tables,
  });
  const { directions } = routes[0];
  const patterns = directions.map(({ id, stopIds }) => `${id} ${stopIds.join('')}`);
  return { directions, patterns, schedules: timetables.schedules };
}

test('lists direction 0 before direction 1', async () => {
  const { patterns } = await readTrips([{ stops: 'CBA', directionId: 1 }, { stops: 'ABC' }]);

  expect(patterns).toEqual(['R_0 ABC', 'R_1 CBA']);
});

test('each stop pattern is a direction, the most frequent first', async () => {
  const { patterns } = await readTrips([{ stops: 'AB' }, { stops: 'ABC' }, { stops: 'ABC' }]);

  expect(patterns).toEqual(['R_0 ABC', 'R_0_2 AB']);
});

test('a headway band counts as all of its departures', async () => {
  const { patterns } = await readTrips([{ stops: 'ABC' }, { stops: 'ABC' }, { stops: 'AB' }], {
    frequencies: [FREQUENCIES_HEADER, 'T2,08:00:00,09:00:00,600'],
  });

  expect(patterns).toEqual(['R_0 AB', 'R_0_2 ABC']);
});

test("a schedule belongs to its trip's pattern", async () => {
  const { schedules } = await readTrips([{ stops: 'AB' }, { stops: 'ABC' }, { stops: 'ABC' }]);

  expect(schedules.find(({ tripId }) => tripId === 'T0').directionId).toBe('R_0_2');
});

test('the most frequent headsign names the direction', async () => {
  const { directions } = await readTrips(
    ['Depot', 'Town', 'Town'].map((headsign) => ({ stops: 'AB', headsign }))
  );

  expect(directions[0].headsign).toBe('Town');
});

test('without a headsign, the last stop names the direction', async () => {
  const { directions } = await readTrips([{ stops: 'AB' }]);

  expect(directions[0].headsign).toBe('Bravo');
});

import { setUpFeedReader } from '../../../test/server/gtfsFeeds.js';

const FARES_HEADER = 'fare_id,price,currency_type';
const readFeed = setUpFeedReader();

async function readRoute(tables) {
  return (await readFeed(tables)).routes[0];
}

test('a route with only a short name is a green bus with no fare', async () => {
  expect(await readRoute()).toMatchObject({
    shortName: '1',
    longName: '1',
    mode: 'bus',
    color: '#0B6B45',
    textColor: '#FFFFFF',
    fare: null,
  });
});

test('reads the mode and the colours', async () => {
  const routes = [
    'route_id,route_short_name,vehicle_mode,route_color,route_text_color',
    'R,1,minibus,0a66c2,ffff00',
  ];

  expect(await readRoute({ routes })).toMatchObject({
    mode: 'minibus',
    color: '#0A66C2',
    textColor: '#FFFF00',
  });
});

test('a light route colour without a text colour gets black text', async () => {
  const route = await readRoute({
    routes: ['route_id,route_short_name,route_color', 'R,1,FFD700'],
  });

  expect(route.textColor).toBe('#000000');
});

test('omits a route with no trips', async () => {
  const { routes } = await readFeed({ routes: ['route_id,route_short_name', 'S,2', 'R,1'] });

  expect(routes.map((route) => route.id)).toEqual(['R']);
});

test("the fare is the highest of the route's own", async () => {
  const route = await readRoute({
    routes: ['route_id,route_short_name', 'R,1', 'S,2'],
    fare_attributes: [FARES_HEADER, 'section,5.20,HKD', 'full,8.80,HKD', 'other,20,HKD'],
    fare_rules: ['fare_id,route_id', 'section,R', 'full,R', 'other,S'],
  });

  expect(route.fare).toEqual({ price: 8.8, currency: 'HKD' });
});

test('a fare without rules applies to every route', async () => {
  const route = await readRoute({ fare_attributes: [FARES_HEADER, 'free,0,USD'] });

  expect(route.fare).toEqual({ price: 0, currency: 'USD' });
});

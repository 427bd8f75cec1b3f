import { NOW_MS } from '../../test/fixtures/time.js';
import { parseTime } from '../../test/server/liveScenario.js';
import { NEXT_TRIP, parseEntities, toEpochSeconds } from '../../test/server/operatorFeed.js';

const POSITION = { latitude: 22.25, longitude: 114.25 };

function parseReports(fields) {
  const vehicle = { trip: NEXT_TRIP, vehicle: { id: '7' }, position: POSITION, ...fields };
  return parseEntities([{ vehicle }]).reports;
}

test("a position becomes a report on its trip's route", () => {
  const fields = { position: { ...POSITION, bearing: 90 }, timestamp: toEpochSeconds('10:01:40') };

  expect(parseReports(fields)).toEqual([
    {
      vehicleId: '792M:7',
      routeId: '792M',
      reportedAtMs: parseTime('10:01:40'),
      lat: 22.25,
      lon: 114.25,
      heading: 90,
      accuracyMeters: null,
    },
  ]);
});

test('route_id alone identifies the route', () => {
  expect(parseReports({ trip: { routeId: '12' } })).toMatchObject([{ routeId: '12' }]);
});

test('an absent bearing is unknown, not north', () => {
  expect(parseReports({})).toMatchObject([{ heading: null }]);
});

test("a position without a timestamp takes the header's", () => {
  expect(parseReports({})).toMatchObject([{ reportedAtMs: NOW_MS }]);
});

test("a vehicle without a descriptor takes the entity's id", () => {
  expect(parseReports({ vehicle: undefined })).toMatchObject([{ vehicleId: '792M:entity-0' }]);
});

test.each([
  ['no trip', { trip: undefined }],
  ['a route outside the network', { trip: { routeId: '796X' } }],
  ['no coordinates', { position: undefined }],
  ['a latitude of 91', { position: { ...POSITION, latitude: 91 } }],
  ['a longitude that is not a number', { position: { ...POSITION, longitude: NaN } }],
  ['the coordinates 0, 0', { position: { latitude: 0, longitude: 0 } }],
  ['a stale timestamp', { timestamp: toEpochSeconds('10:00') }],
  ['a future timestamp', { timestamp: toEpochSeconds('10:04') }],
  ['a NUL character in its id', { vehicle: { id: '7\0' } }],
])('a vehicle with %s is ignored', (_, fields) => {
  expect(parseReports(fields)).toEqual([]);
});

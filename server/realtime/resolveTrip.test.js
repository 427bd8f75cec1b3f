import { createFixedTripNetwork, parseTime } from '../../test/server/liveScenario.js';
import { NEXT_TRIP, parseEntities } from '../../test/server/operatorFeed.js';

function parseTripUpdates(trip, network) {
  return parseEntities([{ tripUpdate: { trip, delay: 0 } }], { network }).tripUpdates;
}

test('a frequency trip departs at its start_time on its start_date', () => {
  expect(parseTripUpdates({ ...NEXT_TRIP, startTime: '10:17:30' })).toMatchObject([
    { directionId: '792M_0', departureMs: parseTime('10:17:30') },
  ]);
});

test('a start_time past 24:00 counts from the previous date', () => {
  const trip = { tripId: '792M_0_sun_holiday', startDate: '20270110', startTime: '24:20:00' };

  expect(parseTripUpdates(trip)).toMatchObject([{ departureMs: parseTime('00:20') }]);
});

test.each([undefined, ''])('a start_date of %p means the date nearest to now', (startDate) => {
  expect(parseTripUpdates({ ...NEXT_TRIP, startDate })).toMatchObject([
    { departureMs: parseTime('10:15') },
  ]);
});

test('trip_id alone identifies a fixed trip', () => {
  const network = createFixedTripNetwork('792M_0', ['10:00', '10:20']);

  expect(parseTripUpdates({ tripId: 'trip-1' }, network)).toMatchObject([
    { departureMs: parseTime('10:20') },
  ]);
});

test('route, direction, date and time identify a trip without trip_id', () => {
  const trip = { ...NEXT_TRIP, tripId: undefined, routeId: '792M', directionId: 0 };

  expect(parseTripUpdates(trip)).toMatchObject([{ tripId: '792M_0_weekday' }]);
});

test('a descriptor that fits two trips is ignored', () => {
  const network = createFixedTripNetwork('792M_0', ['10:15', '10:15']);
  const trip = { ...NEXT_TRIP, tripId: undefined, routeId: '792M', directionId: 0 };

  expect(parseTripUpdates(trip, network)).toEqual([]);
});

test.each([
  ['an unknown trip_id', { tripId: 'unknown' }],
  ['a frequency trip without start_time', { startTime: undefined }],
  ['a malformed start_time', { startTime: 'soon' }],
  ['a malformed start_date', { startDate: '20271345' }],
  ['a date on which the trip does not run', { startDate: '20270110' }],
  ["another route's route_id", { routeId: '11' }],
  ['neither trip_id nor direction_id', { tripId: undefined, routeId: '792M' }],
  ['a DUPLICATED trip without trip_properties', { scheduleRelationship: 'DUPLICATED' }],
  ['a REPLACEMENT trip', { scheduleRelationship: 'REPLACEMENT' }],
])('an update with %s is ignored', (_, fields) => {
  expect(parseTripUpdates({ ...NEXT_TRIP, ...fields })).toEqual([]);
});

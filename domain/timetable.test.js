import { formatServiceSeconds } from './campusTime.js';
import { computeScheduledArrivals, listScheduledTrips, listTripsOnDate } from './timetable.js';

const DIRECTION = { id: '11_0', routeId: '11', stopIds: ['A', 'B'] };
const MONDAY = '2027-01-11';
const SATURDAY = '2027-01-16';

function toSeconds(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return (hours * 60 + minutes) * 60;
}

function toIsoTime(date, time) {
  return new Date(`${date}T${time}+08:00`).toISOString();
}

function buildBand(start, end, headwayMinutes) {
  return {
    startSeconds: toSeconds(start),
    endSeconds: toSeconds(end),
    headwaySeconds: headwayMinutes * 60,
  };
}

function buildTimetables(...schedules) {
  return {
    utcOffsets: [{ fromMs: 0, offsetMinutes: 480 }],
    services: [
      {
        id: 'weekday',
        daysOfWeek: [1, 2, 3, 4, 5],
        startDate: '2027-01-01',
        endDate: '2027-12-31',
        addedDates: [],
        removedDates: [],
      },
    ],
    schedules: schedules.map(({ start = '00:00', ...overrides }) => ({
      directionId: DIRECTION.id,
      serviceId: 'weekday',
      startSeconds: toSeconds(start),
      stopOffsetsSeconds: [0, 300],
      headwayBands: [],
      ...overrides,
    })),
  };
}

function listDepartureTimes(timetables, date = MONDAY) {
  return listTripsOnDate(timetables, DIRECTION.id, date).map((trip) =>
    formatServiceSeconds(trip.departureSeconds)
  );
}

function listArrivals(timetables, isoTime, stopIndex = 0) {
  const nowMs = Date.parse(isoTime);
  const trips = listScheduledTrips(timetables, DIRECTION.id, nowMs);
  return computeScheduledArrivals({ trips, direction: DIRECTION, stopIndex, nowMs });
}

test('departures count from the start of each band and exclude its end', () => {
  const headwayBands = [buildBand('08:00', '08:20', 15), buildBand('08:20', '08:40', 10)];

  expect(listDepartureTimes(buildTimetables({ headwayBands }))).toEqual([
    '08:00',
    '08:15',
    '08:20',
    '08:30',
  ]);
});

test('omits the trips of other directions', () => {
  expect(listDepartureTimes(buildTimetables({ directionId: '11_1' }))).toEqual([]);
});

test('omits trips whose service does not run that day', () => {
  expect(listDepartureTimes(buildTimetables({ start: '08:00' }), SATURDAY)).toEqual([]);
});

test('marks the latest departure as the last trip', () => {
  const timetables = buildTimetables({ start: '23:00' }, { start: '08:00' });

  expect(listTripsOnDate(timetables, DIRECTION.id, MONDAY)).toMatchObject([
    { departureSeconds: toSeconds('08:00'), isLastTrip: false },
    { departureSeconds: toSeconds('23:00'), isLastTrip: true },
  ]);
});

test("an arrival is the departure plus the stop's offset, with no estimate", () => {
  const [arrival] = listArrivals(
    buildTimetables({ start: '08:00' }),
    toIsoTime(MONDAY, '08:04'),
    1
  );

  expect(arrival).toEqual({
    routeId: '11',
    directionId: '11_0',
    stopId: 'B',
    stopIndex: 1,
    scheduledAt: toIsoTime(MONDAY, '08:05'),
    estimatedAt: null,
    vehicleId: null,
    isLastTrip: true,
    fetchedAt: toIsoTime(MONDAY, '08:04'),
  });
});

test('lists the next three arrivals', () => {
  const timetables = buildTimetables({ headwayBands: [buildBand('08:00', '12:00', 10)] });

  const arrivals = listArrivals(timetables, toIsoTime(MONDAY, '10:03'));

  expect(arrivals.map((arrival) => arrival.scheduledAt)).toEqual(
    ['10:10', '10:20', '10:30'].map((time) => toIsoTime(MONDAY, time))
  );
});

test("Friday's 24:20 trip arrives early on Saturday", () => {
  const arrivals = listArrivals(buildTimetables({ start: '24:20' }), toIsoTime(SATURDAY, '00:10'));

  expect(arrivals).toMatchObject([{ scheduledAt: toIsoTime(SATURDAY, '00:20') }]);
});

test("tomorrow's 00:00 trip is listed at 23:50", () => {
  const arrivals = listArrivals(buildTimetables({ start: '00:00' }), toIsoTime(MONDAY, '23:50'));

  expect(arrivals).toMatchObject([{ scheduledAt: toIsoTime('2027-01-12', '00:00') }]);
});

import {
  CALENDAR_HEADER,
  FREQUENCIES_HEADER,
  MINIMAL_TABLES,
  SHAPES_HEADER,
  setUpFeedReader,
} from '../../../test/server/gtfsFeeds.js';

const readFeed = setUpFeedReader();

function appendLine(tableName, line) {
  return { [tableName]: [...MINIMAL_TABLES[tableName], line] };
}

test.each([
  ['a byte order mark', ([header, ...rows]) => [`\uFEFF${header}`, ...rows]],
  ['CRLF', (lines) => lines.map((line) => `${line}\r`)],
  ['semicolons', (lines) => lines.map((line) => line.replaceAll(',', ';'))],
  ['spaces around cells', (lines) => lines.map((line) => line.replaceAll(',', ' , '))],
  ['empty rows', (lines) => lines.flatMap((line) => [line, ''])],
  ['rows out of order', ([header, ...rows]) => [header, ...rows.toReversed()]],
])('a feed file with %s gives the same network', async (_, transformLines) => {
  const network = await readFeed({ stop_times: transformLines(MINIMAL_TABLES.stop_times) });

  expect(network).toEqual(await readFeed());
});

test.each([
  ['trips.txt: is missing or has no rows', { trips: null }],
  ['trips.txt, row 1, column service_id: is missing', { trips: ['route_id,trip_id', 'R,T'] }],
  ['trips.txt, row 2, column service_id: "weekday" is not in calendar.txt', { calendar: null }],
  ['trips.txt, row 3, column trip_id: has fewer than 2 rows', appendLine('trips', 'R,weekday,U')],
  ['routes.txt, row 3, column route_short_name: is empty', appendLine('routes', 'S,')],
  ['stops.txt, row 5: has the same stop_id as row 2', appendLine('stops', 'A,Again,22,114')],
  ['stops.txt, row 5, column stop_lat: "114" is not a number', appendLine('stops', 'D,D,114,22')],
  ['stops.txt, row 5: has an unclosed', appendLine('stops', 'D,"Delta,22,114')],
  ['routes.txt, row 3: "B" is in a column with no header', appendLine('routes', 'S,A,B')],
  ['"Hong Kong" is not a time zone', appendLine('agency', 'Hong Kong')],
  ['agency.txt, row 3, column agency_timezone: differs', appendLine('agency', 'Asia/Tokyo')],
  ['row 5, column stop_id: "X" is not in stops.txt', appendLine('stop_times', 'T,9:00:00,,X,4')],
  ['row 5, column arrival_time: "8:61:00" is not', appendLine('stop_times', 'T,8:61:00,,A,4')],
  ['is before the departure_time of row 4', appendLine('stop_times', 'T,00:10:00,,A,4')],
  ['departure_time: is before arrival_time', appendLine('stop_times', 'T,9:00:00,8:59:00,A,4')],
  ['is empty at the first or last stop', appendLine('stop_times', 'T,,,A,4')],
  ['"20270230" is not a date', appendLine('calendar', 'x,1,1,1,1,1,0,0,20270101,20270230')],
  [
    '"00000101" is not a date',
    { calendar: [CALENDAR_HEADER, 'weekday,1,1,1,1,1,0,0,00000101,20270101'] },
  ],
  ['is before start_date', appendLine('calendar', 'x,1,1,1,1,1,0,0,20270102,20270101')],
  ['headway_secs: "0" is not', { frequencies: [FREQUENCIES_HEADER, 'T,8:00:00,9:00:00,0'] }],
  [
    'row 3, column start_time: is before the end_time of row 2',
    { frequencies: [FREQUENCIES_HEADER, 'T,8:00:00,9:00:00,60', 'T,8:30:00,9:30:00,60'] },
  ],
  ['limit of 100000 departures', { frequencies: [FREQUENCIES_HEADER, 'T,0:00:00,47:00:00,1'] }],
  [
    'shapes.txt, row 2, column shape_id: has only 1 point',
    {
      trips: ['route_id,service_id,trip_id,shape_id', 'R,weekday,T,S'],
      shapes: [SHAPES_HEADER, 'S,22.3,114.2,1'],
    },
  ],
])('refuses a feed with the message: %s', async (message, tables) => {
  await expect(readFeed(tables)).rejects.toThrow(message);
});

test('refuses a trip with over 250 stops', async () => {
  const lines = Array.from({ length: 248 }, (_, index) => `T,9:00:00,,A,${index + 4}`);

  await expect(readFeed(appendLine('stop_times', lines.join('\n')))).rejects.toThrow(
    'limit of 250 stops'
  );
});

test('reports at most 20 problems of one file', async () => {
  const lines = Array.from({ length: 100 }, (_, index) => `S${index},Name,north,114`);

  const error = await readFeed(appendLine('stops', lines.join('\n'))).catch((reason) => reason);

  expect(error.message.split('\n')).toHaveLength(20);
});

import { setUpTemporaryFiles } from './temporaryFiles.js';
import { readGtfsFeed } from '../../server/import/gtfs/readGtfsFeed.js';

export const STOP_TIMES_HEADER = 'trip_id,arrival_time,departure_time,stop_id,stop_sequence';
export const FREQUENCIES_HEADER = 'trip_id,start_time,end_time,headway_secs';
export const SHAPES_HEADER = 'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence';
export const CALENDAR_HEADER =
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';

/** One weekday trip due north. B is 1,107 m from A, and C is 4,429 m from A. */
export const MINIMAL_TABLES = {
  agency: ['agency_timezone', 'Asia/Hong_Kong'],
  stops: [
    'stop_id,stop_name,stop_lat,stop_lon',
    'A,Alpha,22.30,114.2',
    'B,Bravo,22.31,114.2',
    'C,Charlie,22.34,114.2',
  ],
  routes: ['route_id,route_short_name', 'R,1'],
  trips: ['route_id,service_id,trip_id', 'R,weekday,T'],
  stop_times: [
    STOP_TIMES_HEADER,
    'T,08:00:00,08:00:00,A,1',
    'T,08:03:00,08:03:00,B,2',
    'T,08:08:00,08:08:00,C,3',
  ],
  calendar: [CALENDAR_HEADER, 'weekday,1,1,1,1,1,0,0,20270101,20271231'],
};

/** Returns the minimal feed's text by file name. `tables` replaces lines, and null omits a file. */
export function buildFeedFiles(tables = {}) {
  return Object.fromEntries(
    Object.entries({ ...MINIMAL_TABLES, ...tables })
      .filter(([, lines]) => lines !== null)
      .map(([name, lines]) => [`${name}.txt`, lines.join('\n')])
  );
}

/** Returns readFeed(tables), which writes buildFeedFiles(tables) and reads it as a network. */
export function setUpFeedReader() {
  const { writeDirectory } = setUpTemporaryFiles();
  return async (tables) => readGtfsFeed(await writeDirectory(buildFeedFiles(tables)));
}

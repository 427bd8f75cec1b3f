import { buildCalendar } from './buildCalendar.js';
import { buildPatterns } from './buildPatterns.js';
import { buildRoutes } from './buildRoutes.js';
import { buildSchedule } from './buildSchedule.js';
import { buildStops } from './buildStops.js';
import { joinTrips } from './joinTrips.js';
import { listUtcOffsets } from './listUtcOffsets.js';
import { readTables } from './readTables.js';
import { createTranslationLookup } from './translations.js';
import { validateTripLimits } from './validateTripLimits.js';
import { validateTripTimes } from './validateTripTimes.js';
import { assertNoProblems, createProblem } from '../ImportError.js';

/**
 * Reads the GTFS directory or zip file at `path` and returns { routes, stops, timetables }.
 * Throws an ImportError that names the file, row and cause when the feed is invalid.
 */
export async function readGtfsFeed(path) {
  const tables = await readTables(path);
  const trips = joinTrips(tables);
  validateTripLimits(trips);
  trips.forEach(validateTripTimes);

  const getTranslations = createTranslationLookup(tables.translations);
  const patterns = buildPatterns(trips, getTranslations);
  const directions = patterns.map((pattern) => pattern.direction);
  const routes = buildRoutes(tables, directions, getTranslations);
  return {
    routes,
    stops: buildStops(tables.stops, routes, getTranslations),
    timetables: buildTimetables(tables, patterns),
  };
}

function buildTimetables(tables, patterns) {
  const timeZone = getTimeZone(tables.agency);
  const calendar = buildCalendar(tables);
  return {
    timeZone,
    utcOffsets: listUtcOffsets(timeZone, calendar),
    ...calendar,
    attributions: tables.attributions.map((row) => ({
      name: row.organization_name,
      url: row.attribution_url ?? null,
    })),
    schedules: patterns.flatMap(({ direction, trips }) =>
      trips.map((trip) => buildSchedule(trip, direction))
    ),
  };
}

function getTimeZone(agencies) {
  const timeZone = agencies[0].agency_timezone;
  assertNoProblems(
    agencies
      .filter((agency) => agency.agency_timezone !== timeZone)
      .map((agency) =>
        createProblem(agency, 'agency_timezone', `differs from the first agency's ${timeZone}`)
      )
  );
  return timeZone;
}

import { lockDataVersion } from './dataVersion.js';
import { addSortOrder, insertRows } from './insertRows.js';
import { NETWORK_QUERY } from './networkQuery.js';

/** Returns { routes, stops, timetables }, or null before the first import. */
export async function readNetwork(db) {
  const { rows } = await db.query(NETWORK_QUERY);
  return rows[0] ?? null;
}

/** Replaces the stored network. `client` must be in a transaction. */
export async function replaceNetwork(client, network) {
  const tables = Object.entries({
    ...splitRoutesAndStops(network),
    ...splitTimetables(network.timetables),
  });
  await lockDataVersion(client);
  // TRUNCATE would block readers until the commit.
  for (const [tableName] of tables.toReversed()) await client.query(`DELETE FROM ${tableName}`);
  for (const [tableName, rows] of tables) await insertRows(client, tableName, rows);
}

// Both functions return rows by table name, with each table after those that it references.
function splitRoutesAndStops({ routes, stops }) {
  const allDirections = routes.flatMap((route) => route.directions);
  return {
    stops: addSortOrder(stops).map(({ routeIds, ...stop }) => stop),
    routes: addSortOrder(routes).map(({ directions, fare, ...route }) => ({
      ...route,
      farePrice: fare?.price ?? null,
      fareCurrency: fare?.currency ?? null,
    })),
    directions: addSortOrder(allDirections).map(
      ({ stopIds, stopProgressMeters, ...direction }) => direction
    ),
    direction_stops: allDirections.flatMap(({ id, stopIds, stopProgressMeters }) =>
      stopIds.map((stopId, stopIndex) => ({
        directionId: id,
        stopIndex,
        stopId,
        progressMeters: stopProgressMeters[stopIndex],
      }))
    ),
  };
}

function splitTimetables({ utcOffsets, attributions, services, schedules, ...feed }) {
  return {
    feed: [feed],
    utc_offsets: utcOffsets,
    attributions: addSortOrder(attributions),
    services: addSortOrder(services),
    schedules: addSortOrder(schedules).map(({ headwayBands, ...schedule }) => ({
      stopDwellsSeconds: null,
      ...schedule,
    })),
    headway_bands: schedules.flatMap(({ tripId, headwayBands }) =>
      headwayBands.map((band) => ({ tripId, ...band }))
    ),
  };
}

import { buildGeometry } from './buildGeometry.js';
import { groupBy } from '../../collections.js';

/**
 * Returns { direction, trips } for each distinct stop pattern of a route and direction_id. The
 * most frequent pattern of route 11 and direction 0 has the id `11_0`, the next `11_0_2`.
 */
export function buildPatterns(trips, getTranslations) {
  const sortedTrips = trips.toSorted((first, second) => first.direction_id - second.direction_id);
  const tripsByBaseId = groupBy(sortedTrips, (trip) => `${trip.route_id}_${trip.direction_id}`);
  return [...tripsByBaseId].flatMap(([baseId, directionTrips]) =>
    groupByFrequency(directionTrips, listStopIds).map((patternTrips, rank) => {
      const id = rank === 0 ? baseId : `${baseId}_${rank + 1}`;
      return { direction: buildDirection(id, patternTrips, getTranslations), trips: patternTrips };
    })
  );
}

function buildDirection(id, trips, getTranslations) {
  const [[typicalTrip]] = groupByFrequency(trips, (trip) => [trip.shape_id, trip.trip_headsign]);
  const lastStop = typicalTrip.stopTimes.at(-1).stop;
  return {
    id,
    routeId: typicalTrip.route_id,
    headsign: typicalTrip.trip_headsign ?? lastStop.stop_name,
    stopIds: listStopIds(typicalTrip),
    ...buildGeometry(typicalTrip),
    translations: typicalTrip.trip_headsign
      ? getTranslations(typicalTrip, 'trip_headsign', 'headsign')
      : getTranslations(lastStop, 'stop_name', 'headsign'),
  };
}

function listStopIds(trip) {
  return trip.stopTimes.map(({ stop }) => stop.stop_id);
}

// Returns the groups of trips with equal `listKeyValues(trip)`, most departures first.
function groupByFrequency(trips, listKeyValues) {
  return [...groupBy(trips, (trip) => JSON.stringify(listKeyValues(trip))).values()].sort(
    (first, second) => countDepartures(second) - countDepartures(first)
  );
}

export function countDepartures(trips) {
  const fixedTripCount = trips.filter((trip) => trip.frequencies.length === 0).length;
  return trips
    .flatMap((trip) => trip.frequencies)
    .reduce(
      (count, band) => count + Math.ceil((band.end_time - band.start_time) / band.headway_secs),
      fixedTripCount
    );
}

import { HOUR_MS } from '@yau-lok/domain';

import { listDepartures } from './departures.js';
import { dispatchRoute } from './dispatchRoute.js';
import { createRoad } from './road.js';

// Whether a vehicle waits at a terminus or parks depends on the departures that follow `toMs`.
const DISPATCH_LOOKAHEAD_MS = HOUR_MS;

/**
 * Returns the duties that overlap [fromMs, toMs), as { vehicleId, routeId, waypoints, trips }.
 * A jam is { directionId, fromMeters, toMeters, startMs, endMs, speedMetersPerSecond }.
 */
export function simulateFleet({ network, fromMs, toMs, seed, jams = [], runsAllHours = false }) {
  const { routes, timetables } = network;

  function listRoadDepartures(direction) {
    const road = createRoad({ network, direction, seed, jams });
    return listDepartures({ timetables, directionId: direction.id, fromMs, toMs, runsAllHours })
      .filter((departure) => departure.departureMs < toMs + DISPATCH_LOOKAHEAD_MS)
      .map((departure) => ({ ...departure, road }));
  }

  return routes
    .flatMap((route) => {
      const departures = route.directions
        .flatMap(listRoadDepartures)
        .sort((first, second) => first.departureMs - second.departureMs);
      return dispatchRoute({ departures, seed });
    })
    .filter(({ waypoints }) => waypoints[0].timeMs < toMs && waypoints.at(-1).timeMs > fromMs);
}

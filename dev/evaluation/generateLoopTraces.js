import { SECOND_MS } from '@yau-lok/domain';
import { randomLogNormal } from 'd3-random';

import { LINKS_PER_LEG, SCHEDULED_DWELL_SECONDS } from './loopNetwork.js';
import { listDepartures } from '../simulator/departures.js';
import { createRandomSource } from '../simulator/random.js';
import { createRoad } from '../simulator/road.js';
import { sampleReports } from '../simulator/sampleReports.js';
import { simulateTrip } from '../simulator/simulateTrip.js';

const DRIVER_PACES = [0.92, 1, 1.08];
const LEG_PACE_SIGMA = 0.12;
const DWELL_SIGMA = 0.5;
const LONG_DWELL_MS = 100 * SECOND_MS;
const DWELL_BEFORE_HOLD_MS = 30 * SECOND_MS;

/** Splits the road at each stop with a long dwell. */
function listLegs(road) {
  return Array.from({ length: road.links.length / LINKS_PER_LEG }, (_, legIndex) => {
    const stopIndex = legIndex * LINKS_PER_LEG;
    return {
      ...road,
      stopIndex,
      links: road.links.slice(stopIndex, stopIndex + LINKS_PER_LEG),
      startPosition: road.links.at(stopIndex - 1).nodes.at(-1).position,
    };
  });
}

function appendLeg({ duty, leg, departure, hasHolds, random }) {
  const { departureMs, stopOffsetsSeconds } = departure;
  const sampleFactor = (sigma) => randomLogNormal.source(random)(0, sigma)();
  const dwellMs = (hasHolds ? DWELL_BEFORE_HOLD_MS : LONG_DWELL_MS) * sampleFactor(DWELL_SIGMA);
  const readyAtMs = (duty.waypoints.at(-1)?.timeMs ?? 0) + dwellMs;
  const holdSeconds =
    hasHolds && leg.stopIndex > 0 ? stopOffsetsSeconds[leg.stopIndex] + SCHEDULED_DWELL_SECONDS : 0;
  const departedAtMs = Math.round(Math.max(readyAtMs, departureMs + holdSeconds * SECOND_MS));
  const pace = duty.pace * sampleFactor(LEG_PACE_SIGMA);
  const result = simulateTrip({ road: leg, departedAtMs, stopOffsetsSeconds, pace, random });
  duty.waypoints.push(...result.waypoints);
  return { departedAtMs, arrivals: result.arrivals };
}

/**
 * Returns what `generateTraces` does, for the network of `buildLoopNetwork`. With `hasHolds`, a
 * vehicle waits for its scheduled time at each long dwell. Without, those dwells are random.
 */
export function generateLoopTraces({ network, fromMs, toMs, seed, hasHolds, reportIntervalMs }) {
  const [direction] = network.routes[0].directions;
  const { id: directionId, routeId } = direction;
  const legs = listLegs(createRoad({ network, direction, seed, jams: [] }));
  const random = createRandomSource(seed, 'loop');
  const duties = DRIVER_PACES.map((pace, index) => ({
    vehicleId: `${routeId}-${index + 1}`,
    routeId,
    pace,
    waypoints: [],
  }));
  const trips = listDepartures({ timetables: network.timetables, directionId, fromMs, toMs })
    .filter(({ departureMs }) => fromMs <= departureMs && departureMs < toMs)
    .map((departure, index) => {
      const duty = duties[index % duties.length];
      const results = legs.map((leg) => appendLeg({ duty, leg, departure, hasHolds, random }));
      const ids = { vehicleId: duty.vehicleId, routeId, directionId };
      const [{ departedAtMs }] = results;
      const arrivals = results
        .flatMap((result) => result.arrivals)
        .map((arrival) => ({ ...ids, ...arrival, tripStartedAtMs: departedAtMs }));
      return { departure: { ...ids, departedAtMs }, arrivals };
    });
  return {
    reports: sampleReports({ duties, fromMs, toMs, seed, reportIntervalMs }),
    arrivals: trips
      .flatMap((trip) => trip.arrivals)
      .filter(({ arrivedAtMs }) => arrivedAtMs < toMs),
    departures: trips.map((trip) => trip.departure),
  };
}

import { SECOND_MS } from '@yau-lok/domain';
import { randomLogNormal, randomUniform } from 'd3-random';

// A timetable's run time includes dwells and signals. This share of it is spent moving.
const DRIVING_SHARE = 0.84;
const MAX_SPEED_METERS_PER_SECOND = 21;
const LINK_TIME_SIGMA = 0.08;
const ARRIVAL_DISTANCE_METERS = 30;
const RED_SIGNAL = { probability: 0.4, minSeconds: 5, maxSeconds: 45 };
const LONG_BOARDING = { probability: 0.005, minSeconds: 60, maxSeconds: 180 };
const ROADSIDE_DWELL = { probability: 0.55, medianSeconds: 13, sigma: 0.45 };
const CAMPUS_DWELL = { probability: 1, medianSeconds: 30, sigma: 0.45 };

function sampleWaitSeconds({ probability, minSeconds, maxSeconds }, random) {
  return random() < probability ? randomUniform.source(random)(minSeconds, maxSeconds)() : 0;
}

function sampleDwellSeconds(link, random) {
  const { probability, medianSeconds, sigma } = link.isCampus ? CAMPUS_DWELL : ROADSIDE_DWELL;
  const dwellSeconds = medianSeconds * randomLogNormal.source(random)(0, sigma)();
  return (random() < probability ? dwellSeconds : 0) + sampleWaitSeconds(LONG_BOARDING, random);
}

function sampleSpeedMetersPerSecond({ road, link, stopOffsetsSeconds, pace, timeMs, random }) {
  const { stopIndex, fromMeters, toMeters } = link;
  const drivingSeconds =
    (stopOffsetsSeconds[stopIndex] - stopOffsetsSeconds[stopIndex - 1]) *
    DRIVING_SHARE *
    pace *
    road.getTrafficFactor(stopIndex, timeMs) *
    randomLogNormal.source(random)(0, LINK_TIME_SIGMA)();
  if (drivingSeconds === 0 || toMeters === fromMeters) return MAX_SPEED_METERS_PER_SECOND;
  return Math.min((toMeters - fromMeters) / drivingSeconds, MAX_SPEED_METERS_PER_SECOND);
}

function findJam(jams, { progressMeters, timeMs }) {
  return jams.find(
    ({ fromMeters, toMeters, startMs, endMs }) =>
      fromMeters <= progressMeters &&
      progressMeters < toMeters &&
      startMs <= timeMs &&
      timeMs < endMs
  );
}

function appendWaypoint(waypoints, { position, progressMeters }, durationSeconds) {
  const timeMs = waypoints.at(-1).timeMs + Math.round(durationSeconds * SECOND_MS);
  waypoints.push({ position, progressMeters, timeMs });
}

function getCrossingTimeMs(waypoints, progressMeters) {
  const index = waypoints.findIndex((waypoint) => waypoint.progressMeters >= progressMeters);
  if (index === 0) return waypoints[0].timeMs;
  const [from, to] = [waypoints[index - 1], waypoints[index]];
  const fraction =
    (progressMeters - from.progressMeters) / (to.progressMeters - from.progressMeters);
  return Math.round(from.timeMs + fraction * (to.timeMs - from.timeMs));
}

/**
 * Drives one trip along `road`. `pace` is the driver's factor on driving times. Returns the
 * waypoints, between which motion is linear, and the true arrival at each stop after the first.
 */
export function simulateTrip({ road, departedAtMs, stopOffsetsSeconds, pace, random }) {
  const waypoints = [
    {
      position: road.startPosition,
      progressMeters: road.links[0].fromMeters,
      timeMs: departedAtMs,
    },
  ];
  for (const link of road.links) {
    const { timeMs } = waypoints.at(-1);
    const linkOptions = { road, link, stopOffsetsSeconds, pace, timeMs, random };
    const freeFlow = { speedMetersPerSecond: sampleSpeedMetersPerSecond(linkOptions) };
    for (const node of link.nodes) {
      const { speedMetersPerSecond } = findJam(road.jams, waypoints.at(-1)) ?? freeFlow;
      appendWaypoint(waypoints, node, node.stepMeters / speedMetersPerSecond);
      if (node.hasSignal) appendWaypoint(waypoints, node, sampleWaitSeconds(RED_SIGNAL, random));
    }
    if (link !== road.links.at(-1)) {
      appendWaypoint(waypoints, link.nodes.at(-1), sampleDwellSeconds(link, random));
    }
  }
  const arrivals = road.links.map(({ stopId, stopIndex, toMeters }) => ({
    stopId,
    stopIndex,
    arrivedAtMs: getCrossingTimeMs(waypoints, toMeters - ARRIVAL_DISTANCE_METERS),
  }));
  return { waypoints, arrivals };
}

import { getDistanceMeters, getHeading, SECOND_MS } from '@yau-lok/domain';
import { randomNormal } from 'd3-random';

import { createRandomSource } from './random.js';

const DEFAULT_REPORT_INTERVAL_MS = 5 * SECOND_MS;
const METERS_PER_DEGREE_LATITUDE = 111_320;
const OPEN_SKY_NOISE_METERS = 5;
const MULTIPATH = { probability: 0.02, noiseMeters: 20 };
// Phones report a 68% radius, which is 1.5 times the standard deviation on each axis.
const ACCURACY_PER_NOISE = 1.5;

function interpolatePosition(from, to, timeMs) {
  const fraction = (timeMs - from.timeMs) / (to.timeMs - from.timeMs);
  const isMoving = getDistanceMeters(from.position, to.position) > 0;
  return {
    lat: from.position.lat + fraction * (to.position.lat - from.position.lat),
    lon: from.position.lon + fraction * (to.position.lon - from.position.lon),
    heading: isMoving ? getHeading(from.position, to.position) : null,
  };
}

function addGpsNoise({ lat, lon, heading }, random) {
  const noiseMeters =
    random() < MULTIPATH.probability ? MULTIPATH.noiseMeters : OPEN_SKY_NOISE_METERS;
  const sampleDegrees = randomNormal.source(random)(0, noiseMeters / METERS_PER_DEGREE_LATITUDE);
  return {
    lat: lat + sampleDegrees(),
    lon: lon + sampleDegrees() / Math.cos((lat * Math.PI) / 180),
    heading,
    accuracyMeters: noiseMeters * ACCURACY_PER_NOISE,
  };
}

function sampleDuty({ vehicleId, routeId, waypoints }, { fromMs, toMs, seed, reportIntervalMs }) {
  const random = createRandomSource(seed, 'gps', vehicleId, waypoints[0].timeMs, fromMs);
  // Trackers are not synchronised, so each has its own phase within the interval.
  const phaseMs = Math.floor(createRandomSource('phase', vehicleId)() * reportIntervalMs);
  const startMs = Math.max(fromMs, waypoints[0].timeMs);
  const endMs = Math.min(toMs, waypoints.at(-1).timeMs);
  const firstMs = Math.ceil((startMs - phaseMs) / reportIntervalMs) * reportIntervalMs + phaseMs;
  const reports = [];
  let index = 1;
  for (let reportedAtMs = firstMs; reportedAtMs < endMs; reportedAtMs += reportIntervalMs) {
    while (waypoints[index].timeMs <= reportedAtMs) index++;
    const position = interpolatePosition(waypoints[index - 1], waypoints[index], reportedAtMs);
    reports.push({ vehicleId, routeId, reportedAtMs, ...addGpsNoise(position, random) });
  }
  return reports;
}

/** Returns what the trackers of `duties` report in [fromMs, toMs), in time order. */
export function sampleReports({
  duties,
  fromMs,
  toMs,
  seed,
  reportIntervalMs = DEFAULT_REPORT_INTERVAL_MS,
}) {
  return duties
    .flatMap((duty) => sampleDuty(duty, { fromMs, toMs, seed, reportIntervalMs }))
    .sort((first, second) => first.reportedAtMs - second.reportedAtMs);
}

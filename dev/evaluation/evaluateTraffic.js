import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

import { buildTraffic } from '../../server/snapshot/buildTraffic.js';
import { listTrafficSections } from '../../server/snapshot/trafficSections.js';
import { createMemoryStore } from '../simulator/createMemoryStore.js';
import { sampleReports } from '../simulator/sampleReports.js';
import { simulateFleet } from '../simulator/simulateFleet.js';

const SAMPLE_INTERVAL_MS = 15 * SECOND_MS;
const DETECTION_TARGET = { durationMs: 3 * MINUTE_MS, vehicleCount: 2 };
// For this long after its end, a jam still explains a congested level.
const MAX_CLEARING_MS = 30 * MINUTE_MS;

function sampleTrafficLevels({ network, reports, fromMs, toMs }) {
  const { addReport, getSnapshotInputs } = createMemoryStore(network);
  const samples = [];
  let reportIndex = 0;
  for (let timeMs = fromMs; timeMs < toMs; timeMs += SAMPLE_INTERVAL_MS) {
    while (reports[reportIndex]?.reportedAtMs <= timeMs) addReport(reports[reportIndex++]);
    for (const { directionId, stopIndex, level } of buildTraffic(getSnapshotInputs(timeMs))) {
      if (level !== 'unknown') samples.push({ timeMs, directionId, stopIndex, level });
    }
  }
  return samples;
}

function listJamSamples(network, samples, jam) {
  const sections = listTrafficSections(
    network.routes.flatMap((route) => route.directions).find(({ id }) => id === jam.directionId)
  );
  const isJammed = (link) => link.fromMeters < jam.toMeters && jam.fromMeters < link.toMeters;
  return samples.filter(
    ({ timeMs, directionId, stopIndex }) =>
      directionId === jam.directionId &&
      jam.startMs <= timeMs &&
      timeMs < jam.endMs + MAX_CLEARING_MS &&
      sections[stopIndex].some(isJammed)
  );
}

/** Returns when each trip that met `jam` entered it, in time order. */
function listEntryTimesMs(duties, jam) {
  return duties
    .flatMap(({ trips, waypoints }) =>
      trips
        .filter(({ directionId }) => directionId === jam.directionId)
        .map(({ departedAtMs, arrivals }) =>
          waypoints.find(
            ({ timeMs, progressMeters }) =>
              Math.max(departedAtMs, jam.startMs) <= timeMs &&
              timeMs < Math.min(arrivals.at(-1).arrivedAtMs, jam.endMs) &&
              jam.fromMeters <= progressMeters &&
              progressMeters < jam.toMeters
          )
        )
    )
    .flatMap((waypoint) => waypoint?.timeMs ?? [])
    .sort((first, second) => first - second);
}

function measureDetection({ jam, jamSamples, entryTimesMs }) {
  const congestedTimesMs = jamSamples
    .filter(({ level, timeMs }) => level === 'congested' && timeMs >= entryTimesMs[0])
    .map(({ timeMs }) => timeMs);
  if (congestedTimesMs.length === 0) return { detectionMs: null, isTimely: false };
  const detectionMs = congestedTimesMs[0] - entryTimesMs[0];
  const vehicleCount = entryTimesMs.filter((timeMs) => timeMs <= congestedTimesMs[0]).length;
  return {
    detectionMs,
    isTimely:
      detectionMs <= DETECTION_TARGET.durationMs || vehicleCount <= DETECTION_TARGET.vehicleCount,
    clearingMs: congestedTimesMs.at(-1) + SAMPLE_INTERVAL_MS - jam.endMs,
  };
}

/**
 * Compares the traffic levels with the simulated `jams` of [fromMs, toMs), after learning from the
 * `historyMs` before. Returns `jamResults` for the jams that a vehicle entered, and `otherLevels`:
 * every sampled level that no jam explains.
 */
export function evaluateTraffic({ network, fromMs, toMs, historyMs, seed, jams }) {
  const period = { fromMs: fromMs - historyMs, toMs: toMs + MAX_CLEARING_MS, seed };
  const duties = simulateFleet({ ...period, network, jams });
  const reports = sampleReports({ ...period, duties });
  const samples = sampleTrafficLevels({ network, reports, fromMs, toMs: period.toMs });
  const jamCases = jams.map((jam) => ({
    jam,
    jamSamples: listJamSamples(network, samples, jam),
    entryTimesMs: listEntryTimesMs(duties, jam),
  }));
  const explainedSamples = new Set(jamCases.flatMap(({ jamSamples }) => jamSamples));
  return {
    jamResults: jamCases
      .filter(({ entryTimesMs }) => entryTimesMs.length > 0)
      .map(measureDetection),
    otherLevels: samples
      .filter((sample) => !explainedSamples.has(sample))
      .map(({ level }) => level),
  };
}

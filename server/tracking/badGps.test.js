import { HOUR_MS, SECOND_MS } from '@yau-lok/domain';

import { STOP_RADIUS_METERS } from './networkIndex.js';
import { getCrossingTimeMs, toTrajectory } from './trajectory.js';
import { sampleReports } from '../../dev/simulator/sampleReports.js';
import { simulateFleet } from '../../dev/simulator/simulateFleet.js';
import { NOW_MS } from '../../test/fixtures/time.js';
import { campusNetwork } from '../../test/server/campus.js';
import { campusIndex, forecastFleet, ScriptedVehicle } from '../../test/server/scriptedFleet.js';

// One simulated vehicle on route 11, whose directions share most of their road and both have a spur.
const PERIOD = { fromMs: NOW_MS, toMs: NOW_MS + 3 * HOUR_MS, seed: 1 };
const network = { ...campusNetwork, routes: campusNetwork.routes.filter(({ id }) => id === '11') };
const duty = simulateFleet({ network, ...PERIOD }).find(
  ({ trips }) => trips[0].departedAtMs < PERIOD.fromMs && trips.at(-1).departedAtMs > PERIOD.toMs
);
const REPORTS = sampleReports({ duties: [duty], ...PERIOD, reportIntervalMs: 10 * SECOND_MS });

const BLOCK_LENGTH = 100;
const FAULT_LENGTH = 24;

function getPosition({ lat, lon }) {
  return { lat, lon };
}

// Each fault rewrites 4 min of consecutive reports.
const FAULTS = {
  jumps: (reports) =>
    reports.map((report, index) =>
      index % 4 === 0 ? { ...report, ...getPosition(REPORTS[index * 7]) } : report
    ),
  'repeated reports': (reports) => reports.flatMap((report) => [report, report]),
  'a frozen position': (reports) =>
    reports.map((report) => ({ ...reports[0], reportedAtMs: report.reportedAtMs })),
  'reports out of order': (reports) =>
    reports.map((_, index) => reports[index % 2 === 0 ? index + 1 : index - 1]),
  'a buffer sent after the newest report': (reports) => [reports.at(-1), ...reports],
  'long gaps': () => [],
  detours: (reports) => reports.map((report) => ({ ...report, lon: report.lon + 0.003 })),
  'a wrong route': (reports) => reports.map((report) => ({ ...report, routeId: '12' })),
};

function injectFault(applyFault) {
  const reports = [];
  for (let index = 0; index + BLOCK_LENGTH <= REPORTS.length; index += BLOCK_LENGTH) {
    const block = REPORTS.slice(index, index + BLOCK_LENGTH);
    reports.push(...block.slice(0, -FAULT_LENGTH), ...applyFault(block.slice(-FAULT_LENGTH)));
  }
  return reports;
}

function findTrueTrip(timeMs) {
  return duty.trips.find(
    ({ departedAtMs, arrivals }) => departedAtMs <= timeMs && timeMs <= arrivals.at(-1).arrivedAtMs
  );
}

function hasWrongDirection({ routeId, trip, reportedAtMs }) {
  const trueTrip = findTrueTrip(reportedAtMs);
  return routeId === '11' && trip && trueTrip && trip.directionId !== trueTrip.directionId;
}

/**
 * Compares a recorded trip with the true arrivals that it covers. The last stop is left out: 11_0
 * passes its layover on the way there, so a gap over that circuit is the same as a silent dwell.
 */
function listRecordingErrorsMs(trip) {
  const { stopProgressMeters } = campusIndex.directionsById.get(trip.directionId);
  const { arrivals } = duty.trips.findLast(
    ({ directionId, departedAtMs }) =>
      directionId === trip.directionId && departedAtMs <= trip.endedAtMs
  );
  return arrivals.slice(0, -1).flatMap(({ stopIndex, arrivedAtMs }) => {
    const recordedAtMs = getCrossingTimeMs(
      toTrajectory(trip),
      stopProgressMeters[stopIndex] - STOP_RADIUS_METERS
    );
    return recordedAtMs === null ? [] : Math.abs(recordedAtMs - arrivedAtMs);
  });
}

describe.each(Object.entries(FAULTS))('with %s', (_, applyFault) => {
  const vehicle = new ScriptedVehicle();
  const states = injectFault(applyFault).map((report) => vehicle.sendReport(report).state);

  test('has the wrong direction for at most 5 reports in a row', () => {
    let runLength = 0;
    const runLengths = states
      .filter((state, index) => state.reportedAtMs !== states[index - 1]?.reportedAtMs)
      .filter((state) => state.offRouteSinceMs === null)
      .filter((state) => state.motion.movedAtMs === state.reportedAtMs)
      .map((state) => (runLength = hasWrongDirection(state) ? runLength + 1 : 0));

    expect(Math.max(...runLengths)).toBeLessThanOrEqual(5);
  });

  test('records only arrivals that are within 90 s of the truth', () => {
    const errorsMs = vehicle.completedTrips
      .filter(({ directionId }) => directionId.startsWith('11_'))
      .flatMap(listRecordingErrorsMs);

    expect(errorsMs.length).toBeGreaterThan(50);
    expect(Math.max(...errorsMs)).toBeLessThan(90 * SECOND_MS);
  });

  test('keeps the estimates of each trip in stop order', () => {
    const timesByTrip = states
      .filter((_, index) => index % 5 === 0)
      .flatMap((state) =>
        forecastFleet([{ state, completedTrips: vehicle.completedTrips }], {
          nowMs: state.reportedAtMs,
        })
      )
      .map(({ estimates }) => estimates.map(({ estimatedAtMs }) => estimatedAtMs));

    expect(timesByTrip.length).toBeGreaterThan(100);
    expect(timesByTrip).toEqual(
      timesByTrip.map((timesMs) => timesMs.toSorted((first, second) => first - second))
    );
  });
});

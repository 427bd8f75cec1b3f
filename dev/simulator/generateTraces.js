import { sampleReports } from './sampleReports.js';
import { simulateFleet } from './simulateFleet.js';

/**
 * Simulates [fromMs, toMs) and returns the trackers' `reports` with the ground truth: `arrivals`
 * at every stop but the first, and `departures` from the first. Equal options give equal results.
 * It takes the options of `simulateFleet`, and `reportIntervalMs`.
 */
export function generateTraces({ reportIntervalMs, ...fleetOptions }) {
  const { fromMs, toMs, seed } = fleetOptions;
  const duties = simulateFleet(fleetOptions);
  const trips = duties.flatMap(({ vehicleId, routeId, trips }) =>
    trips.map((trip) => ({ vehicleId, routeId, ...trip }))
  );

  function selectInPeriod(records, timeField) {
    return records
      .filter((record) => fromMs <= record[timeField] && record[timeField] < toMs)
      .sort((first, second) => first[timeField] - second[timeField]);
  }

  const arrivals = trips.flatMap(({ vehicleId, routeId, directionId, departedAtMs, arrivals }) =>
    arrivals.map((arrival) => ({
      vehicleId,
      routeId,
      directionId,
      ...arrival,
      tripStartedAtMs: departedAtMs,
    }))
  );
  const departures = trips.map(({ arrivals, ...departure }) => departure);
  return {
    reports: sampleReports({ duties, fromMs, toMs, seed, reportIntervalMs }),
    arrivals: selectInPeriod(arrivals, 'arrivedAtMs'),
    departures: selectInPeriod(departures, 'departedAtMs'),
  };
}

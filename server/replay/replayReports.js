import { SECOND_MS } from '@yau-lok/domain';

import { forecastVehicles } from '../forecast/forecastVehicles.js';
import { addTripToHistory, createHistory } from '../forecast/history.js';
import { matchReport } from '../tracking/matchReport.js';
import { indexNetwork } from '../tracking/networkIndex.js';
import { isOnDuty, markOffDuty } from '../tracking/vehicleState.js';

const FORECAST_INTERVAL_MS = 15 * SECOND_MS;

function roundUpToInterval(timeMs) {
  return Math.ceil(timeMs / FORECAST_INTERVAL_MS) * FORECAST_INTERVAL_MS;
}

function addReport({ networkIndex, history, statesByVehicleId }, report) {
  const previousState = statesByVehicleId.get(report.vehicleId) ?? null;
  if (report.routeId === null) {
    if (previousState !== null) statesByVehicleId.set(report.vehicleId, markOffDuty(previousState));
    return;
  }
  const { state, completedTrips } = matchReport({ networkIndex, state: previousState, report });
  if (state !== null) statesByVehicleId.set(report.vehicleId, state);
  for (const trip of completedTrips) addTripToHistory(history, trip);
}

/**
 * Feeds `reports` to the matcher in time order. From `fromMs` on, at each multiple of 15 s with a
 * vehicle on duty, it yields { forecastAtMs, forecasts, reportCount } from the reports up to then.
 */
export function* replayReports({ network, reports, fromMs }) {
  const networkIndex = indexNetwork(network);
  const history = createHistory();
  const statesByVehicleId = new Map();
  const ordered = reports.toSorted((first, second) => first.reportedAtMs - second.reportedAtMs);
  let reportCount = 0;
  let nowMs = roundUpToInterval(fromMs);
  while (reportCount < ordered.length) {
    while (ordered[reportCount]?.reportedAtMs <= nowMs) {
      addReport({ networkIndex, history, statesByVehicleId }, ordered[reportCount++]);
    }
    const vehicleStates = [...statesByVehicleId.values()];
    if (vehicleStates.some((state) => isOnDuty(networkIndex, state, nowMs))) {
      const forecasts = forecastVehicles({ networkIndex, history, vehicleStates, nowMs });
      yield { forecastAtMs: nowMs, forecasts, reportCount };
      nowMs += FORECAST_INTERVAL_MS;
    } else if (reportCount < ordered.length) {
      nowMs = roundUpToInterval(ordered[reportCount].reportedAtMs);
    }
  }
}

import { addTripToHistory, createHistory } from '../../server/forecast/history.js';
import { applyReport } from '../../server/reports/applyReport.js';
import { indexNetwork } from '../../server/tracking/networkIndex.js';

/** Applies reports as the server does, but keeps the states and the history in memory. */
export function createMemoryStore(network) {
  const networkIndex = indexNetwork(network);
  const history = createHistory();
  const statesByVehicleId = new Map();

  /** Returns the trips that `report` completes. */
  function addReport(report) {
    const { vehicleId, routeId } = report;
    const { state, completedTrips } = applyReport({
      networkIndex,
      state: statesByVehicleId.get(vehicleId) ?? null,
      otherStates: [...statesByVehicleId.values()].filter(
        (other) => other.routeId === routeId && other.vehicleId !== vehicleId
      ),
      report,
    });
    if (state !== null) statesByVehicleId.set(vehicleId, state);
    for (const trip of completedTrips) addTripToHistory(history, trip);
    return completedTrips;
  }

  function getSnapshotInputs(nowMs) {
    const vehicleStates = [...statesByVehicleId.values()];
    return { networkIndex, history, vehicleStates, tripUpdates: [], nowMs };
  }

  return { addReport, getSnapshotInputs };
}

import { getPositionAlongLine, SECOND_MS } from '@yau-lok/domain';

import { campusNetwork } from './campus.js';
import { forecastVehicles } from '../../server/forecast/forecastVehicles.js';
import { addTripToHistory, createHistory } from '../../server/forecast/history.js';
import { matchReport } from '../../server/tracking/matchReport.js';
import { indexNetwork } from '../../server/tracking/networkIndex.js';
import { toVehicleRecord } from '../../server/tracking/vehicleState.js';
import { NOW_MS } from '../fixtures/time.js';

export const campusIndex = indexNetwork(campusNetwork);

/** Returns the fields of a report from `progressMeters` along a direction. */
export function locateOnLine(directionId, progressMeters, networkIndex = campusIndex) {
  const { routeId, line } = networkIndex.directionsById.get(directionId);
  return { routeId, ...getPositionAlongLine(line, progressMeters) };
}

/** A vehicle with its own clock, `timeMs`, which each report advances by `intervalMs`. */
export class ScriptedVehicle {
  state = null;
  completedTrips = [];

  constructor({
    vehicleId = 'bus-1',
    startMs = NOW_MS,
    intervalMs = 10 * SECOND_MS,
    networkIndex = campusIndex,
  } = {}) {
    this.networkIndex = networkIndex;
    this.vehicleId = vehicleId;
    this.intervalMs = intervalMs;
    this.timeMs = startMs - intervalMs;
  }

  sendReport(fields) {
    this.timeMs += this.intervalMs;
    this.lastReport = {
      ...this.lastReport,
      vehicleId: this.vehicleId,
      reportedAtMs: this.timeMs,
      heading: null,
      accuracyMeters: null,
      ...fields,
    };
    const { state, completedTrips } = matchReport({
      networkIndex: this.networkIndex,
      // The server stores the state as JSON between reports.
      state: JSON.parse(JSON.stringify(this.state)),
      report: this.lastReport,
    });
    this.state = state;
    this.completedTrips.push(...completedTrips);
    return this;
  }

  driveAlong(directionId, { fromMeters = 0, toMeters, metersPerSecond = 10, ...fields } = {}) {
    const { networkIndex } = this;
    const endMeters = toMeters ?? networkIndex.directionsById.get(directionId).line.lengthMeters;
    const stepMeters = (metersPerSecond * this.intervalMs) / SECOND_MS;
    for (let meters = fromMeters; meters < endMeters + stepMeters; meters += stepMeters) {
      const location = locateOnLine(directionId, Math.min(meters, endMeters), networkIndex);
      this.sendReport({ ...location, ...fields });
    }
    return this;
  }

  standFor(durationMs) {
    const endMs = this.timeMs + durationMs;
    while (this.timeMs < endMs) this.sendReport();
    return this;
  }

  pauseReports(durationMs) {
    this.timeMs += durationMs;
    return this;
  }

  getRecord() {
    return toVehicleRecord({
      networkIndex: this.networkIndex,
      state: this.state,
      nowMs: this.timeMs,
    });
  }
}

/** Forecasts `vehicles` at the first one's time, with the trips of `pastVehicles` as history. */
export function forecastFleet(vehicles, { pastVehicles = [], nowMs = vehicles[0].timeMs } = {}) {
  const history = createHistory();
  for (const { completedTrips } of [...pastVehicles, ...vehicles]) {
    for (const trip of completedTrips) addTripToHistory(history, trip);
  }
  const vehicleStates = vehicles.map(({ state }) => state);
  return forecastVehicles({ networkIndex: campusIndex, history, vehicleStates, nowMs });
}

import { buildArrivals } from './buildArrivals.js';
import { buildTraffic } from './buildTraffic.js';
import { forecastVehicles } from '../forecast/forecastVehicles.js';
import { toVehicleRecord } from '../tracking/vehicleState.js';

/**
 * Returns everything live that riders see at `nowMs`, as flat arrays of records. `vehicleStates`
 * come from `applyReport`, and `tripUpdates` from the operators' feeds.
 */
export function buildLiveSnapshot({ networkIndex, history, vehicleStates, tripUpdates, nowMs }) {
  const forecasts = forecastVehicles({ networkIndex, history, vehicleStates, nowMs });
  return {
    arrivals: buildArrivals({ networkIndex, vehicleStates, forecasts, tripUpdates, nowMs }),
    vehicles: vehicleStates.flatMap(
      (state) => toVehicleRecord({ networkIndex, state, nowMs }) ?? []
    ),
    traffic: buildTraffic({ networkIndex, history, vehicleStates, nowMs }),
  };
}

import { buildArrivals } from './buildArrivals.js';
import { buildTraffic } from './buildTraffic.js';
import { listVehicleTrips } from './listVehicleTrips.js';
import { forecastVehicles } from '../forecast/forecastVehicles.js';
import { groupBy } from '../import/collections.js';
import { toVehicleRecord } from '../tracking/vehicleState.js';

function groupByDirectionId(records) {
  return groupBy(records, (record) => record.directionId);
}

// A parked, silent or off-duty vehicle has no forecast, and is no evidence of traffic either.
function listActiveTrips(vehicleStates, forecasts) {
  const forecastTripIds = new Set(forecasts.map((forecast) => forecast.tripId));
  return vehicleStates
    .map((state) => state.trip)
    .filter((trip) => trip?.hasDeparted && forecastTripIds.has(trip.id));
}

/**
 * Returns everything live that riders see at `nowMs`, as flat arrays of records. `vehicleStates`
 * come from `applyReport`, and `tripUpdates` from the operators' feeds.
 */
export function buildLiveSnapshot({ networkIndex, history, vehicleStates, tripUpdates, nowMs }) {
  const forecasts = forecastVehicles({ networkIndex, history, vehicleStates, nowMs });
  const vehicleTrips = listVehicleTrips({ networkIndex, vehicleStates, forecasts });
  const vehicleTripsByDirectionId = groupByDirectionId(vehicleTrips);
  const tripUpdatesByDirectionId = groupByDirectionId(tripUpdates);
  const activeTripsByDirectionId = groupByDirectionId(listActiveTrips(vehicleStates, forecasts));
  const directions = [...networkIndex.directionsById.values()];

  return {
    arrivals: directions.flatMap((direction) =>
      buildArrivals({
        networkIndex,
        direction,
        vehicleTrips: vehicleTripsByDirectionId.get(direction.id) ?? [],
        tripUpdates: tripUpdatesByDirectionId.get(direction.id) ?? [],
        nowMs,
      })
    ),
    vehicles: vehicleStates.flatMap(
      (state) => toVehicleRecord({ networkIndex, state, nowMs }) ?? []
    ),
    traffic: directions.flatMap((direction) => {
      const activeTrips = activeTripsByDirectionId.get(direction.id) ?? [];
      return buildTraffic({ networkIndex, history, direction, activeTrips, nowMs });
    }),
  };
}

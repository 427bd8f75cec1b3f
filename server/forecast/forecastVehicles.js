import { MINUTE_MS } from '@yau-lok/domain';

import { planDepartures } from './departures.js';
import { buildDirectionModel } from './directionModel.js';
import { forecastActiveTrip, forecastPlannedTrip } from './forecastTrips.js';
import { groupBy } from '../collections.js';
import { memoizeFunction } from '../memoizeFunction.js';
import { toTrajectory } from '../tracking/trajectory.js';
import { isOnDuty } from '../tracking/vehicleState.js';

// Further from the terminus, a position predicts the departure no better than the timetable.
const MAX_INBOUND_MS = 20 * MINUTE_MS;
// A waiting vehicle that no report has matched for this long has driven away from the terminus.
const MAX_UNMATCHED_MS = 2 * MINUTE_MS;

function toActiveVehicle({ trip, motion }) {
  return { trajectory: toTrajectory(trip), isStanding: motion.movedAtMs < trip.endedAtMs };
}

function toWaitingVehicle({ vehicleId, trip }, nowMs) {
  return {
    vehicleId,
    tripId: trip.id,
    directionId: trip.directionId,
    arrivedAtMs: trip.layoverStartedAtMs ?? trip.createdAtMs,
    isArrivalKnown: trip.layoverStartedAtMs !== null,
    earliestMs: nowMs,
  };
}

function toInboundVehicle({ directionsById }, { forecast, arrivalMs }, nowMs) {
  return {
    vehicleId: forecast.vehicleId,
    tripId: null,
    directionId: directionsById.get(forecast.directionId).nextDirectionId,
    arrivedAtMs: arrivalMs,
    isArrivalKnown: true,
    earliestMs: Math.max(nowMs, forecast.estimates.at(-1).estimatedAtMs),
  };
}

function createModelLookup({ networkIndex, history, nowMs }, activeVehicles) {
  const trajectories = activeVehicles.map(({ trajectory }) => trajectory);
  const trajectoriesByDirectionId = groupBy(trajectories, ({ directionId }) => directionId);
  return memoizeFunction((directionId) => {
    const direction = networkIndex.directionsById.get(directionId);
    const activeTrajectories = trajectoriesByDirectionId.get(directionId) ?? [];
    return buildDirectionModel({ networkIndex, history, direction, activeTrajectories, nowMs });
  });
}

/**
 * Returns { vehicleId, tripId, directionId, departureMs, hasDeparted, estimates } for each trip
 * under way, and then for each vehicle's next departure. `estimates` has { stopIndex, estimatedAtMs }
 * for the stops not yet left. `tripId` is null until the vehicle has reached the terminus.
 */
export function forecastVehicles({ networkIndex, history, vehicleStates, nowMs }) {
  const states = vehicleStates.filter(
    (state) => state.trip && isOnDuty(networkIndex, state, nowMs)
  );
  const activeVehicles = states.filter(({ trip }) => trip.hasDeparted).map(toActiveVehicle);
  const getModel = createModelLookup({ networkIndex, history, nowMs }, activeVehicles);
  const activeTrips = activeVehicles
    .map((vehicle) => forecastActiveTrip(getModel(vehicle.trajectory.directionId), vehicle))
    .filter((trip) => trip !== null);

  const waitingVehicles = states
    .filter(({ trip }) => !trip.hasDeparted)
    .filter(({ trip, reportedAtMs }) => reportedAtMs - trip.endedAtMs <= MAX_UNMATCHED_MS)
    .map((state) => toWaitingVehicle(state, nowMs));
  const inboundVehicles = activeTrips
    .filter(({ arrivalMs }) => arrivalMs - nowMs <= MAX_INBOUND_MS)
    .map((trip) => toInboundVehicle(networkIndex, trip, nowMs))
    .filter(({ directionId }) => directionId !== null);
  const queues = groupBy(
    [...waitingVehicles, ...inboundVehicles],
    ({ directionId }) => directionId
  );
  const plannedForecasts = [...queues].flatMap(([directionId, vehicles]) => {
    const model = getModel(directionId);
    return planDepartures(model, vehicles).map((plan) => forecastPlannedTrip(model, plan));
  });
  return [...activeTrips.map(({ forecast }) => forecast), ...plannedForecasts];
}

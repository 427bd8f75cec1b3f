import { getDistanceMeters, HOUR_MS, MINUTE_MS, SECOND_MS } from '@yau-lok/domain';
import { randomLogNormal, randomNormal } from 'd3-random';

import { createRandomSource } from './random.js';
import { simulateTrip } from './simulateTrip.js';

const DEPARTURE_DELAY = { meanMs: 10 * SECOND_MS, deviationMs: 20 * SECOND_MS };
const DRIVER_PACE_SIGMA = 0.04;
const MAX_TURNAROUND_METERS = 500;
const TURNAROUND_SPEED_METERS_PER_SECOND = 6;
const UNLOADING_MS = 20 * SECOND_MS;
const MIN_BOARDING_MS = 40 * SECOND_MS;
const MAX_DEPARTURE_DELAY_MS = MINUTE_MS;
// A vehicle that would wait longer than one headway plus this margin is surplus, and parks.
const LAYOVER_MARGIN_MS = 4 * MINUTE_MS;
const FIXED_TRIP_HEADWAY_SECONDS = 900;
const SIGN_ON_MS = 3 * MINUTE_MS;
const SIGN_OFF_MS = 15 * MINUTE_MS;
const MIN_PARKED_MS = HOUR_MS;

/** Returns the waypoints from the end of the duty's last trip to the first stop of `road`. */
function listTurnaroundWaypoints(duty, road) {
  const { position, timeMs } = duty.waypoints.at(-1);
  const drivingSeconds =
    getDistanceMeters(position, road.startPosition) / TURNAROUND_SPEED_METERS_PER_SECOND;
  const unloadedAtMs = timeMs + UNLOADING_MS;
  return [
    { position, timeMs: unloadedAtMs },
    { position: road.startPosition, timeMs: unloadedAtMs + drivingSeconds * SECOND_MS },
  ];
}

function getLastArrivalMs(duty) {
  return duty.waypoints.at(-1).timeMs;
}

function canOperateDeparture(duty, { road, departureMs, headwaySeconds }) {
  const maxLayoverMs =
    (headwaySeconds ?? FIXED_TRIP_HEADWAY_SECONDS) * SECOND_MS + LAYOVER_MARGIN_MS;
  if (departureMs - getLastArrivalMs(duty) > maxLayoverMs) return false;
  const [unloaded, atFirstStop] = listTurnaroundWaypoints(duty, road);
  return (
    getDistanceMeters(unloaded.position, atFirstStop.position) <= MAX_TURNAROUND_METERS &&
    atFirstStop.timeMs + MIN_BOARDING_MS <= departureMs + MAX_DEPARTURE_DELAY_MS
  );
}

function findWaitingDuty(duties, departure) {
  return duties
    .filter((duty) => canOperateDeparture(duty, departure))
    .sort((first, second) => getLastArrivalMs(first) - getLastArrivalMs(second))[0];
}

function startDuty({ duties, departure: { road, departureMs }, seed }) {
  const { routeId } = road.direction;
  const unavailableIds = duties
    .filter((duty) => getLastArrivalMs(duty) + MIN_PARKED_MS > departureMs)
    .map((duty) => duty.vehicleId);
  let vehicleNumber = 1;
  while (unavailableIds.includes(`${routeId}-${vehicleNumber}`)) vehicleNumber++;
  const vehicleId = `${routeId}-${vehicleNumber}`;
  const random = createRandomSource(seed, 'driver', vehicleId);
  const duty = {
    vehicleId,
    routeId,
    pace: randomLogNormal.source(random)(0, DRIVER_PACE_SIGMA)(),
    waypoints: [{ position: road.startPosition, timeMs: departureMs - SIGN_ON_MS }],
    trips: [],
  };
  duties.push(duty);
  return duty;
}

function appendTrip({ duty, departure: { road, departureMs, stopOffsetsSeconds }, seed }) {
  const directionId = road.direction.id;
  const random = createRandomSource(seed, 'trip', directionId, departureMs);
  const { meanMs, deviationMs } = DEPARTURE_DELAY;
  const plannedMs = departureMs + randomNormal.source(random)(meanMs, deviationMs)();
  const turnaround = listTurnaroundWaypoints(duty, road);
  const departedAtMs = Math.round(Math.max(plannedMs, turnaround.at(-1).timeMs + MIN_BOARDING_MS));
  const trip = simulateTrip({ road, departedAtMs, stopOffsetsSeconds, pace: duty.pace, random });
  duty.waypoints.push(...turnaround, ...trip.waypoints);
  duty.trips.push({
    directionId,
    scheduledAtMs: departureMs,
    departedAtMs,
    arrivals: trip.arrivals,
  });
}

function parkVehicle(duty) {
  const { position, timeMs } = duty.waypoints.at(-1);
  return { ...duty, waypoints: [...duty.waypoints, { position, timeMs: timeMs + SIGN_OFF_MS }] };
}

/**
 * Assigns a route's `departures`, in time order, to the vehicle that has waited longest at the
 * terminus, or else to a parked one. Returns the duties: one per vehicle and period in which its
 * tracker is on.
 */
export function dispatchRoute({ departures, seed }) {
  const duties = [];
  for (const departure of departures) {
    const duty = findWaitingDuty(duties, departure) ?? startDuty({ duties, departure, seed });
    appendTrip({ duty, departure, seed });
  }
  return duties.map(parkVehicle);
}

import { getTimetableStatus, isAlertCurrent } from '@yau-lok/domain';

import { buildLiveSnapshot } from '../snapshot/buildLiveSnapshot.js';

// Every owner gets an entry, so that a known id without records is not a 404.
function groupByOwner(owners, records, ownerIdField) {
  const recordsById = new Map(owners.map((owner) => [owner.id, []]));
  for (const record of records) recordsById.get(record[ownerIdField]).push(record);
  return recordsById;
}

function describeTimetable(timetables, nowMs) {
  if (!timetables) return { status: 'missing', endDate: null };
  return { status: getTimetableStatus(timetables, nowMs), endDate: timetables.endDate };
}

/** Returns everything that the endpoints serve at `nowMs`, given the last read of the database. */
export function buildSnapshot({ storedData, tripUpdates, nowMs }) {
  const { network, networkIndex, history, vehicleStates, shuttles, links, alerts } = storedData;
  const live = buildLiveSnapshot({ networkIndex, history, vehicleStates, tripUpdates, nowMs });
  // During an outage `nowMs` advances, and fetchedAt stays at the last successful read.
  const fetchedAt = new Date(storedData.fetchedAtMs).toISOString();
  const arrivals = live.arrivals.map((arrival) => ({ ...arrival, fetchedAt }));

  return {
    fetchedAt,
    network,
    networkIndex,
    timetable: describeTimetable(network.timetables, nowMs),
    shuttles,
    links,
    alerts: alerts.filter((alert) => isAlertCurrent(alert, nowMs)),
    arrivalsByStopId: groupByOwner(network.stops, arrivals, 'stopId'),
    arrivalsByRouteId: groupByOwner(network.routes, arrivals, 'routeId'),
    vehiclesByRouteId: groupByOwner(network.routes, live.vehicles, 'routeId'),
    trafficByRouteId: groupByOwner(network.routes, live.traffic, 'routeId'),
  };
}

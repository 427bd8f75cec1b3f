import { getTimetableStatus, isAlertCurrent } from '@yau-lok/domain';

import { buildLiveSnapshot } from '../snapshot/buildLiveSnapshot.js';

// Every stop or route gets an entry, so that a known id without records is not a 404.
function groupByParent(parents, records, parentIdField) {
  const recordsById = new Map(parents.map((parent) => [parent.id, []]));
  for (const record of records) recordsById.get(record[parentIdField]).push(record);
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
    arrivalsByStopId: groupByParent(network.stops, arrivals, 'stopId'),
    arrivalsByRouteId: groupByParent(network.routes, arrivals, 'routeId'),
    vehiclesByRouteId: groupByParent(network.routes, live.vehicles, 'routeId'),
    trafficByRouteId: groupByParent(network.routes, live.traffic, 'routeId'),
  };
}

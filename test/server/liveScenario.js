import {
  createRouteLine,
  formatCampusTime,
  getPositionAlongLine,
  SECOND_MS,
} from '@yau-lok/domain';

import { campusNetwork } from './campus.js';
import { createMemoryStore } from '../../dev/simulator/createMemoryStore.js';
import { interpolateLinearly } from '../../server/import/gtfs/interpolate.js';
import { buildLiveSnapshot } from '../../server/snapshot/buildLiveSnapshot.js';

const MONDAY = '2027-01-11';
const REPORT_INTERVAL_MS = 5 * SECOND_MS;

/** Converts "HH:mm" or "HH:mm:ss" on a Monday on campus. From 10:00, 11M leaves every 5 minutes. */
export function parseTime(time) {
  return Date.parse(`${MONDAY}T${time}+08:00`);
}

/** Returns exact reports of a vehicle that follows `progressByTime`: { '10:00': 0, '10:01': 500 }. */
export function driveVehicle(vehicleId, directionId, progressByTime) {
  const { routeId, shape } = campusNetwork.routes
    .flatMap((route) => route.directions)
    .find(({ id }) => id === directionId);
  const line = createRouteLine(shape);
  const points = Object.entries(progressByTime).map(([time, meters]) => [parseTime(time), meters]);
  const reports = [];
  for (let timeMs = points[0][0]; timeMs <= points.at(-1)[0]; timeMs += REPORT_INTERVAL_MS) {
    const position = getPositionAlongLine(line, interpolateLinearly(points, timeMs));
    reports.push({ vehicleId, routeId, reportedAtMs: timeMs, ...position, accuracyMeters: 5 });
  }
  return reports;
}

/** Returns the snapshot at `time`, after applying the `reports` up to then in time order. */
export function buildSnapshotAt(
  time,
  { reports = [], tripUpdates = [], network = campusNetwork } = {}
) {
  const nowMs = parseTime(time);
  const { addReport, getSnapshotInputs } = createMemoryStore(network);
  reports
    .filter((report) => report.reportedAtMs <= nowMs)
    .sort((first, second) => first.reportedAtMs - second.reportedAtMs)
    .forEach(addReport);
  return buildLiveSnapshot({ ...getSnapshotInputs(nowMs), tripUpdates });
}

export function selectAtStop(records, directionId, stopIndex) {
  return records.filter(
    (record) => record.directionId === directionId && record.stopIndex === stopIndex
  );
}

/** Returns a stop's rows as "<nominal time> scheduled", or "<nominal time> <vehicleId>" if estimated. */
export function listRows({ arrivals }, directionId, stopIndex) {
  return selectAtStop(arrivals, directionId, stopIndex).map((arrival) => {
    const time = formatCampusTime(campusNetwork.timetables, Date.parse(arrival.scheduledAt));
    return `${time} ${arrival.estimatedAt ? (arrival.vehicleId ?? 'estimated') : 'scheduled'}`;
  });
}

/** Returns the campus network with fixed trips "trip-<index>" at `startTimes` in one direction. */
export function createFixedTripNetwork(directionId, startTimes) {
  const { schedules } = campusNetwork.timetables;
  const fixedSchedules = startTimes.map((time, index) => ({
    ...schedules.find((schedule) => schedule.directionId === directionId),
    tripId: `trip-${index}`,
    startSeconds: (parseTime(time) - parseTime('00:00')) / SECOND_MS,
    headwayBands: [],
  }));
  const otherSchedules = schedules.filter((schedule) => schedule.directionId !== directionId);
  return {
    ...campusNetwork,
    timetables: { ...campusNetwork.timetables, schedules: [...otherSchedules, ...fixedSchedules] },
  };
}

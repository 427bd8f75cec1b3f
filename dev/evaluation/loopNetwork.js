import { createRouteLine } from '@yau-lok/domain';

// A campus unlike ours: one 14 km loop of 50 minutes, with a long dwell at every fifth stop.
export const LINKS_PER_LEG = 5;
export const SCHEDULED_DWELL_SECONDS = 200;
const LINK_COUNT = 20;
const LINK_SECONDS = 120;
const RADIUS_DEGREES = 0.02;
const FIRST_DEPARTURE_SECONDS = 7 * 3600;
const HEADWAY_SECONDS = 1200;
const DEPARTURE_COUNT = 45;

function listIndexes(count) {
  return Array.from({ length: count }, (_, index) => index);
}

function getStopOffsetSeconds(stopIndex) {
  const dwellCount = Math.max(0, Math.ceil(stopIndex / LINKS_PER_LEG) - 1);
  return stopIndex * LINK_SECONDS + dwellCount * SCHEDULED_DWELL_SECONDS;
}

function buildDirection() {
  const stopIndexes = listIndexes(LINK_COUNT + 1);
  const shape = stopIndexes
    .map((stopIndex) => (2 * Math.PI * stopIndex) / LINK_COUNT)
    .map((radians) => [RADIUS_DEGREES * Math.sin(radians), RADIUS_DEGREES * Math.cos(radians)]);
  const { segments, lengthMeters } = createRouteLine(shape);
  return {
    id: 'loop_0',
    routeId: 'loop',
    stopIds: stopIndexes.map((stopIndex) => `stop-${stopIndex % LINK_COUNT}`),
    shape,
    stopProgressMeters: [...segments.map(({ startMeters }) => startMeters), lengthMeters],
  };
}

export function buildLoopNetwork() {
  const direction = buildDirection();
  const service = {
    id: 'daily',
    daysOfWeek: listIndexes(7),
    startDate: '2027-01-01',
    endDate: '2027-12-31',
    addedDates: [],
    removedDates: [],
  };
  return {
    routes: [{ id: direction.routeId, directions: [direction] }],
    stops: direction.stopIds.slice(1).map((id) => ({ id, isCampus: false })),
    timetables: {
      utcOffsets: [{ fromMs: 0, offsetMinutes: 480 }],
      holidays: [],
      services: [service],
      schedules: listIndexes(DEPARTURE_COUNT).map((index) => ({
        tripId: `trip-${index}`,
        directionId: direction.id,
        serviceId: service.id,
        startSeconds: FIRST_DEPARTURE_SECONDS + index * HEADWAY_SECONDS,
        stopOffsetsSeconds: listIndexes(LINK_COUNT + 1).map(getStopOffsetSeconds),
        headwayBands: [],
      })),
    },
  };
}

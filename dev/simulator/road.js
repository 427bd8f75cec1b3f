import { createRouteLine, getPositionAlongLine } from '@yau-lok/domain';

import { createRandomSource } from './random.js';
import { createTrafficModel } from './trafficModel.js';

const NODE_SPACING_METERS = 50;
const MEAN_SIGNAL_SPACING_METERS = 1200;

function listNodeProgressMeters(line, fromMeters, toMeters) {
  const spacedMeters = Array.from(
    { length: Math.ceil((toMeters - fromMeters) / NODE_SPACING_METERS) },
    (_, index) => fromMeters + index * NODE_SPACING_METERS
  );
  const vertexMeters = line.segments.map((segment) => segment.startMeters);
  const interiorMeters = [...new Set([...spacedMeters, ...vertexMeters])]
    .filter((progressMeters) => fromMeters < progressMeters && progressMeters < toMeters)
    .sort((first, second) => first - second);
  return [...interiorMeters, toMeters];
}

function listNodes({ line, fromMeters, toMeters, random }) {
  return listNodeProgressMeters(line, fromMeters, toMeters).map((progressMeters, index, all) => {
    const stepMeters = progressMeters - (all[index - 1] ?? fromMeters);
    return {
      position: getPositionAlongLine(line, progressMeters),
      progressMeters,
      stepMeters,
      hasSignal: random() < stepMeters / MEAN_SIGNAL_SPACING_METERS,
    };
  });
}

/**
 * Describes what a vehicle drives along in one direction: one link per pair of consecutive stops,
 * each divided into nodes that are joined by straight steps.
 */
export function createRoad({ network, direction, seed, jams }) {
  const line = createRouteLine(direction.shape);
  // Signals are part of the street, so their positions are the same for every seed.
  const random = createRandomSource('signals', direction.id);
  const links = direction.stopIds.slice(1).map((stopId, index) => {
    const [fromMeters, toMeters] = direction.stopProgressMeters.slice(index, index + 2);
    return {
      stopId,
      stopIndex: index + 1,
      isCampus: network.stops.find((stop) => stop.id === stopId).isCampus,
      fromMeters,
      toMeters,
      nodes: listNodes({ line, fromMeters, toMeters, random }),
    };
  });
  return {
    direction,
    startPosition: getPositionAlongLine(line, direction.stopProgressMeters[0]),
    links,
    jams: jams.filter((jam) => jam.directionId === direction.id),
    getTrafficFactor: createTrafficModel({ timetables: network.timetables, direction, seed }),
  };
}

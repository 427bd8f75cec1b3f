import { createRouteLine, getPositionAlongLine } from '@yau-lok/domain';

import { getEnclosingRegion } from '../../components/Map/region';

const MAX_SHORT_DIRECTION_METERS = 5000;
const SECTION_OFFSETS_METERS = [-1500, -750, 0, 750, 1500];

export function getDirectionRegion({ shape }) {
  return getEnclosingRegion(shape.map(([lat, lon]) => ({ lat, lon })));
}

/** Frames the section of the line around a visit, or the whole of a short direction. */
export function getVisitRegion({ direction, stopIndex }) {
  const line = createRouteLine(direction.shape);
  if (line.lengthMeters <= MAX_SHORT_DIRECTION_METERS) return getDirectionRegion(direction);
  return getEnclosingRegion(
    SECTION_OFFSETS_METERS.map((offsetMeters) =>
      getPositionAlongLine(line, direction.stopProgressMeters[stopIndex] + offsetMeters)
    )
  );
}

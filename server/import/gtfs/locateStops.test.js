import { createRouteLine } from '@yau-lok/domain';
import * as fc from 'fast-check';

import { locateStops } from './locateStops.js';

const gridIndex = fc.integer({ min: 0, max: 10 });
const position = fc.record({
  lat: gridIndex.map((index) => 22.3 + index / 1000),
  lon: gridIndex.map((index) => 114.2 + index / 1000),
});
const positionList = fc.array(position, { minLength: 2 });

test('gives each stop a non-decreasing progress, for any stops and shape', () => {
  const property = fc.property(positionList, positionList, (shapePositions, stops) => {
    const line = createRouteLine(shapePositions.map(({ lat, lon }) => [lat, lon]));

    const progressMeters = locateStops(line, stops, () => 0);

    expect(progressMeters.filter(Number.isFinite)).toHaveLength(stops.length);
    expect(progressMeters).toEqual(progressMeters.toSorted((first, second) => first - second));
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

import { SECOND_MS } from '@yau-lok/domain';

import { getCompassPoint, getVehicleAge, listMappedVehicles } from './vehicles';
import { getVisit } from '../../../test/fixtures/appNetwork';
import { buildArrival, buildVehicle } from '../../../test/fixtures/records';
import { NOW_MS } from '../../../test/fixtures/time';

test.each([
  [-3, { isStale: false, unit: 'seconds', count: 0 }],
  [120, { isStale: false, unit: 'seconds', count: 120 }],
  [121, { isStale: true, unit: 'minutes', count: 2 }],
  [600, { isStale: true, unit: 'minutes', count: 10 }],
  [601, null],
])('describes a report that is %i s old', (ageSeconds, expectedAge) => {
  expect(getVehicleAge(buildVehicle(), NOW_MS + ageSeconds * SECOND_MS)).toEqual(expectedAge);
});

test.each([
  [22, 'n'],
  [23, 'ne'],
  [270, 'w'],
  [359, 'n'],
])('rounds a heading of %i degrees to "%s"', (heading, expectedPoint) => {
  expect(getCompassPoint(heading)).toBe(expectedPoint);
});

test('maps an inbound vehicle only if it is the next to serve the stop', () => {
  const vehicles = [
    buildVehicle({ id: 'outbound' }),
    buildVehicle({ id: 'next', directionId: '11M_0' }),
    buildVehicle({ id: 'later', directionId: '11M_0' }),
  ];
  const arrivals = [null, 'next', 'later'].map((vehicleId) => buildArrival({ vehicleId }));

  const mappedVehicles = listMappedVehicles(vehicles, arrivals, getVisit('11M_1', 0));

  expect(mappedVehicles.map(({ id }) => id)).toEqual(['outbound', 'next']);
});

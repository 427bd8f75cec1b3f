import { MINUTE_MS } from '@yau-lok/domain';

import { createUsualTravelTime } from './usualTravelTime.js';
import { createMemoryStore } from '../../dev/simulator/createMemoryStore.js';
import { campusNetwork } from '../../test/server/campus.js';
import { driveVehicle, parseTime } from '../../test/server/liveScenario.js';

// Each trip takes 4 minutes for a kilometre, and the timetable takes 2.
function getUsualMinutes({ tripCount, time }) {
  const { addReport, getSnapshotInputs } = createMemoryStore(campusNetwork);
  for (let index = 0; index < tripCount; index++) {
    driveVehicle(`vehicle-${index}`, '11M_0', { '10:00': 0, '10:16': 4000 }).forEach(addReport);
  }
  const inputs = getSnapshotInputs(parseTime(time));
  const direction = inputs.networkIndex.directionsById.get('11M_0');
  return Math.round(createUsualTravelTime({ ...inputs, direction })(1000, 2000) / MINUTE_MS);
}

test('five earlier trips set the usual time', () => {
  expect(getUsualMinutes({ tripCount: 5, time: '13:00' })).toBe(4);
});

test('the timetable applies with fewer than five trips', () => {
  expect(getUsualMinutes({ tripCount: 4, time: '13:00' })).toBe(2);
});

test('the trips of the last two hours do not change the usual time', () => {
  expect(getUsualMinutes({ tripCount: 5, time: '12:00' })).toBe(2);
});

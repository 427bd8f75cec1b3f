import { HOUR_MS, MINUTE_MS } from '@yau-lok/domain';

import { evaluateTraffic } from './evaluateTraffic.js';
import { campusNetwork } from '../../test/server/campus.js';
import { parseTime } from '../../test/server/liveScenario.js';
import { generateJams } from '../simulator/generateJams.js';

const options = {
  network: { ...campusNetwork, routes: campusNetwork.routes.filter(({ id }) => id === '11M') },
  fromMs: parseTime('10:00'),
  toMs: parseTime('14:00'),
  seed: 1,
};
const { jamResults, otherLevels } = evaluateTraffic({
  ...options,
  historyMs: HOUR_MS,
  jams: generateJams(options),
});

test('each jam shows as congested within 3 minutes or two vehicles', () => {
  expect(jamResults.map(({ isTimely }) => isTimely)).toEqual([true, true]);
});

test('each jam clears within 10 minutes of its end', () => {
  expect(Math.max(...jamResults.map(({ clearingMs }) => clearingMs))).toBeLessThan(10 * MINUTE_MS);
});

test('without a jam, fewer than 1 in 200 levels are congested', () => {
  const congestedCount = otherLevels.filter((level) => level === 'congested').length;

  expect(congestedCount / otherLevels.length).toBeLessThan(1 / 200);
});

import { DAY_MS, HOUR_MS, SECOND_MS } from '@yau-lok/domain';

import { evaluateScenario } from './evaluateScenario.js';
import { generateLoopTraces } from './generateLoopTraces.js';
import { buildLoopNetwork } from './loopNetwork.js';
import { campusNetwork } from '../../test/server/campus.js';

const TUESDAY_EVENING_MS = Date.parse('2027-01-12T17:30:00+08:00');
const PERIOD = { fromMs: TUESDAY_EVENING_MS, seed: 7, reportIntervalMs: 30 * SECOND_MS };
// Between them, these have short and long headways, layovers and the campus spur.
const routes = campusNetwork.routes.filter(({ id }) => ['11M', '792M'].includes(id));
const network = { ...campusNetwork, routes };

function getUnfulfilledPercent({ unfulfilledCount, estimateCount }) {
  return (100 * unfulfilledCount) / estimateCount;
}

describe('on the campus routes after a day of history', () => {
  let result;

  beforeAll(() => {
    const toMs = PERIOD.fromMs + 4 * HOUR_MS;
    result = evaluateScenario({ ...PERIOD, network, toMs, historyMs: DAY_MS });
  });

  test('scores at least 95', () => {
    expect(result.score).toBeGreaterThanOrEqual(95);
  });

  test('has a mean absolute error of at most 46 s', () => {
    expect(result.meanAbsoluteErrorSeconds).toBeLessThanOrEqual(46);
  });

  test('has a mean signed error within 40 s', () => {
    expect(Math.abs(result.meanSignedErrorSeconds)).toBeLessThanOrEqual(40);
  });

  test('has an estimate at least 99% of the time', () => {
    expect(result.coveragePercent).toBeGreaterThanOrEqual(99);
  });

  test('is accurate for at least 85% of the departures from a terminus', () => {
    const { accurateCount, estimateCount } = result.firstStop;

    expect(accurateCount / estimateCount).toBeGreaterThanOrEqual(0.85);
  });

  test('leaves under 0.1% of the estimates of trips under way unfulfilled', () => {
    expect(getUnfulfilledPercent(result.departed)).toBeLessThan(0.1);
  });

  test('leaves under 1% of the estimates of next trips unfulfilled', () => {
    expect(getUnfulfilledPercent(result.planned)).toBeLessThan(1);
  });
});

test('scores at least 85 on the campus routes with no history', () => {
  const toMs = PERIOD.fromMs + HOUR_MS;

  const { score } = evaluateScenario({ ...PERIOD, network, toMs, historyMs: 0 });

  expect(score).toBeGreaterThanOrEqual(85);
});

test.each([
  { dwells: 'random dwells', hasHolds: false, minScore: 90 },
  { dwells: 'timetable holds', hasHolds: true, minScore: 92 },
])('scores at least $minScore on a 50 min loop with $dwells', ({ hasHolds, minScore }) => {
  const { score } = evaluateScenario({
    ...PERIOD,
    network: buildLoopNetwork(),
    generate: generateLoopTraces,
    toMs: PERIOD.fromMs + 5 * HOUR_MS,
    historyMs: DAY_MS,
    hasHolds,
  });

  expect(score).toBeGreaterThanOrEqual(minScore);
});

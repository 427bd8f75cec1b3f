import { DAY_MS, HOUR_MS, SECOND_MS } from '@yau-lok/domain';

import { evaluateScenario } from './evaluateScenario.js';
import { generateLoopTraces } from './generateLoopTraces.js';
import { buildLoopNetwork } from './loopNetwork.js';
import { readGtfsFeed } from '../../server/import/gtfs/readGtfsFeed.js';
import { formatNumber, printTable } from '../bench/report.js';
import { CAMPUS_FEED_PATH } from '../paths.js';
import { generateJams } from '../simulator/generateJams.js';

const TUESDAY_MS = Date.parse('2027-01-12T05:00:00+08:00');
const EVENING_PEAK_MS = TUESDAY_MS + 12.5 * HOUR_MS;
const COARSE_INTERVAL_MS = 30 * SECOND_MS;

const period = { fromMs: TUESDAY_MS, toMs: TUESDAY_MS + DAY_MS, historyMs: DAY_MS, seed: 7 };
const campus = { ...period, network: await readGtfsFeed(CAMPUS_FEED_PATH) };
const loop = {
  ...period,
  network: buildLoopNetwork(),
  generate: generateLoopTraces,
  reportIntervalMs: COARSE_INTERVAL_MS,
};

const scenarios = {
  'Campus, a day of history': campus,
  'Campus, no history': {
    ...campus,
    fromMs: EVENING_PEAK_MS,
    toMs: EVENING_PEAK_MS + HOUR_MS,
    historyMs: 0,
  },
  'Campus, 30 s reports': { ...campus, reportIntervalMs: COARSE_INTERVAL_MS },
  'Campus, jams': { ...campus, jams: generateJams(campus) },
  'Loop, random dwells': { ...loop, hasHolds: false },
  'Loop, timetable holds': { ...loop, hasHolds: true },
};

function formatPercent(count, totalCount) {
  return `${formatNumber((100 * count) / totalCount, 1)}%`;
}

function formatUnfulfilled({ unfulfilledCount, estimateCount }) {
  return `${formatNumber(unfulfilledCount)} (${formatPercent(unfulfilledCount, estimateCount)})`;
}

const rows = Object.entries(scenarios).map(([name, scenario]) => {
  console.error(`Evaluating: ${name}`);
  const { firstStop, departed, planned, ...accuracy } = evaluateScenario(scenario);
  return {
    Scenario: name,
    Score: formatNumber(accuracy.score, 1),
    'Absolute error': `${formatNumber(accuracy.meanAbsoluteErrorSeconds)} s`,
    'Signed error': `${formatNumber(accuracy.meanSignedErrorSeconds)} s`,
    Coverage: `${formatNumber(accuracy.coveragePercent, 1)}%`,
    'Accurate departures': formatPercent(firstStop.accurateCount, firstStop.estimateCount),
    'Unfulfilled, under way': formatUnfulfilled(departed),
    'Unfulfilled, next trip': formatUnfulfilled(planned),
  };
});
printTable('Forecasts on simulated traces', rows);

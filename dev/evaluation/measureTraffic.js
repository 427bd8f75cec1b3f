import { DAY_MS, HOUR_MS, SECOND_MS } from '@yau-lok/domain';

import { evaluateTraffic } from './evaluateTraffic.js';
import { readGtfsFeed } from '../../server/import/gtfs/readGtfsFeed.js';
import { getPercentile } from '../bench/report.js';
import { CAMPUS_FEED_PATH } from '../paths.js';
import { generateJams } from '../simulator/generateJams.js';

const FROM_MS = Date.parse('2027-01-12T06:00:00+08:00');
const TO_MS = FROM_MS + 16 * HOUR_MS;
const SCENARIOS = [
  { name: 'One day of history', historyMs: DAY_MS, seed: 11 },
  { name: 'No history', historyMs: 0, seed: 12 },
];

function formatDurations(durationsMs) {
  const getSeconds = (percent) => Math.round(getPercentile(durationsMs, percent) / SECOND_MS);
  return `median ${getSeconds(50)} s, 90th percentile ${getSeconds(90)} s`;
}

function formatShare(levels, expectedLevel) {
  const matchCount = levels.filter((level) => level === expectedLevel).length;
  return `${((100 * matchCount) / levels.length).toFixed(3)}% of ${levels.length} samples`;
}

function summarizeEvaluation({ jamResults, otherLevels }) {
  const detectedResults = jamResults.filter(({ detectionMs }) => detectionMs !== null);
  const detectionTimesMs = detectedResults.map(({ detectionMs }) => detectionMs);
  return {
    'Jams that a vehicle entered': jamResults.length,
    Detected: detectedResults.length,
    'Detected within 3 min or two vehicles': jamResults.filter(({ isTimely }) => isTimely).length,
    'Time to detect': formatDurations(detectionTimesMs),
    'Time to clear': formatDurations(detectedResults.map(({ clearingMs }) => clearingMs)),
    'Congested without a jam': formatShare(otherLevels, 'congested'),
    'Slow without a jam': formatShare(otherLevels, 'slow'),
  };
}

const network = await readGtfsFeed(CAMPUS_FEED_PATH);
for (const { name, historyMs, seed } of SCENARIOS) {
  const options = { network, fromMs: FROM_MS, toMs: TO_MS, seed };
  console.log(name);
  console.table(
    summarizeEvaluation(evaluateTraffic({ ...options, historyMs, jams: generateJams(options) }))
  );
}

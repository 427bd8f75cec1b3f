import { createAccuracyScorer } from './accuracyScorer.js';
import { createEstimateAuditor } from './estimateAuditor.js';
import { replayReports } from '../../server/replay/replayReports.js';
import { generateTraces } from '../simulator/generateTraces.js';

/**
 * Simulates `historyMs` before `fromMs` and then [fromMs, toMs), replays the reports and scores the
 * forecasts of that period. The other options go to `generate`.
 */
export function evaluateScenario({ generate = generateTraces, historyMs, ...options }) {
  const { network, fromMs, toMs } = options;
  const { reports, arrivals, departures } = generate({ ...options, fromMs: fromMs - historyMs });
  const scorer = createAccuracyScorer({ arrivals, fromMs });
  const auditor = createEstimateAuditor({ arrivals, departures, toMs });
  for (const step of replayReports({ network, reports, fromMs })) {
    scorer.addStep(step);
    auditor.addStep(step);
  }
  return { ...scorer.getResult(), ...auditor.getResult() };
}

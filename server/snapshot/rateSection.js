import { SECOND_MS } from '@yau-lok/domain';

import { measurePass } from './sectionPass.js';

const LEVELS_WORST_FIRST = ['congested', 'slow', 'smooth'];
// The first rule that a pass meets applies. A red signal causes a short delay and no long queue. A
// slow driver causes a delay only on a long section, where the ratio stays low.
const RULES = [
  { level: 'congested', minDelayMs: 60 * SECOND_MS, minRatio: 1, minQueueMeters: 100 },
  { level: 'congested', minDelayMs: 150 * SECOND_MS, minRatio: 1.4, minQueueMeters: 0 },
  { level: 'slow', minDelayMs: 60 * SECOND_MS, minRatio: 1.25, minQueueMeters: 0 },
];

function ratePass(pass, getUsualTravelTimeMs) {
  const { delayMs, ratio, queueMeters } = measurePass(pass, getUsualTravelTimeMs);
  const rule = RULES.find(
    ({ minDelayMs, minRatio, minQueueMeters }) =>
      delayMs >= minDelayMs && ratio >= minRatio && queueMeters >= minQueueMeters
  );
  if (rule) return rule.level;
  return pass.isComplete ? 'smooth' : 'unknown';
}

// The evidence is the last vehicle to enter and complete the section, and those that entered after
// it. A vehicle that it overtook was standing for its own reasons.
function selectEvidence(passes) {
  const latestFirst = passes.toSorted((first, second) => second.enteredAtMs - first.enteredAtMs);
  const completeIndex = latestFirst.findIndex((pass) => pass.isComplete);
  return completeIndex === -1 ? latestFirst : latestFirst.slice(0, completeIndex + 1);
}

/** Returns { level, observedAtMs } from the recent `passes` of a section, or null without evidence. */
export function rateSection(passes, getUsualTravelTimeMs) {
  const ratings = selectEvidence(passes).map((pass) => ({
    level: ratePass(pass, getUsualTravelTimeMs),
    observedAtMs: pass.observedAtMs,
  }));
  for (const level of LEVELS_WORST_FIRST) {
    const rating = ratings.find((candidate) => candidate.level === level);
    if (rating) return rating;
  }
  return null;
}

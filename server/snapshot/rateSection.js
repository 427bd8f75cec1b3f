import { SECOND_MS } from '@yau-lok/domain';

import { measurePass } from './sectionPass.js';

const LEVELS_WORST_FIRST = ['congested', 'slow', 'smooth'];
const MIN_QUEUE_METERS = 125;
// The delay rules out a red signal, and the ratio rules out a slow driver on a long section.
const CONGESTED_THRESHOLD = { minDelayMs: 150 * SECOND_MS, minRatio: 1.4 };
const SLOW_THRESHOLD = { minDelayMs: 60 * SECOND_MS, minRatio: 1.25 };

function ratePass(pass, getUsualTravelTimeMs) {
  const { delayMs, ratio, queueMeters } = measurePass(pass, getUsualTravelTimeMs);
  const meetsThreshold = ({ minDelayMs, minRatio }) => delayMs >= minDelayMs && ratio >= minRatio;
  if (queueMeters >= MIN_QUEUE_METERS || meetsThreshold(CONGESTED_THRESHOLD)) return 'congested';
  if (meetsThreshold(SLOW_THRESHOLD)) return 'slow';
  return pass.isComplete ? 'smooth' : 'unknown';
}

// The evidence is the last vehicle to enter and complete the section, and those that entered after
// it. A vehicle that it overtook was not held up by traffic.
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

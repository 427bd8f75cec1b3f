import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

import { createAccuracyScorer } from './accuracyScorer.js';

const TRIP = { vehicleId: 'bus-1', directionId: '11M_0' };
const ARRIVAL = { ...TRIP, stopIndex: 1, tripStartedAtMs: 0, arrivedAtMs: 15 * MINUTE_MS };

function scoreConstantError({ errorSeconds, lastForecastMinute = 14 }) {
  const scorer = createAccuracyScorer({ arrivals: [ARRIVAL], fromMs: 0 });
  const estimatedAtMs = ARRIVAL.arrivedAtMs - errorSeconds * SECOND_MS;
  const forecasts = [{ ...TRIP, estimates: [{ stopIndex: 1, estimatedAtMs }] }];
  for (let minute = 0; minute <= lastForecastMinute; minute++) {
    scorer.addStep({ forecastAtMs: minute * MINUTE_MS, forecasts });
  }
  return scorer.getResult();
}

test.each([
  [-91, 0],
  [-61, 25],
  [-31, 75],
  [-30, 100],
  [90, 100],
  [91, 75],
  [151, 50],
  [211, 25],
  [271, 0],
])('scores a vehicle that comes %i s after its estimates as %i', (errorSeconds, expectedScore) => {
  expect(scoreConstantError({ errorSeconds }).score).toBe(expectedScore);
});

test('reports a negative signed error for an early vehicle', () => {
  expect(scoreConstantError({ errorSeconds: -20 })).toMatchObject({
    meanAbsoluteErrorSeconds: 20,
    meanSignedErrorSeconds: -20,
  });
});

test('counts a sample as inaccurate when the last forecast is over 3 min old', () => {
  expect(scoreConstantError({ errorSeconds: 0, lastForecastMinute: 6 })).toMatchObject({
    score: 50,
    coveragePercent: 60,
  });
});

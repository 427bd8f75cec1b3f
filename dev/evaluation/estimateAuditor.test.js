import { HOUR_MS, MINUTE_MS } from '@yau-lok/domain';

import { createEstimateAuditor } from './estimateAuditor.js';

const TRIP = { vehicleId: 'bus-1', directionId: '11M_0' };

function auditDeparture(estimatedMinutes) {
  const departures = [{ ...TRIP, departedAtMs: 5 * MINUTE_MS }];
  const auditor = createEstimateAuditor({ arrivals: [], departures, toMs: HOUR_MS });
  const estimates = [{ stopIndex: 0, estimatedAtMs: estimatedMinutes * MINUTE_MS }];
  auditor.addStep({ forecastAtMs: 0, forecasts: [{ ...TRIP, hasDeparted: false, estimates }] });
  return auditor.getResult();
}

test.each([
  [15, 0],
  [16, 1],
])(
  'counts an estimate of minute %i for minute 5 as %i unfulfilled',
  (minutes, unfulfilledCount) => {
    expect(auditDeparture(minutes).planned).toEqual({ estimateCount: 1, unfulfilledCount });
  }
);

test('ignores an estimate that could be fulfilled after the traces end', () => {
  expect(auditDeparture(55).planned.estimateCount).toBe(0);
});

test('counts a departure that leaves 2 min before its estimate as inaccurate', () => {
  expect(auditDeparture(7).firstStop).toEqual({ estimateCount: 1, accurateCount: 0 });
});

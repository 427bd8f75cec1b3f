import { DAY_MS, MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

import { replayReports } from './replayReports.js';
import { NOW_MS } from '../../test/fixtures/time.js';
import { campusNetwork, simulateReports } from '../../test/server/campus.js';

const REPORTS = simulateReports({ routeId: '11M', durationMinutes: 15 });
const FROM_MS = NOW_MS - 5 * MINUTE_MS;

function listSteps(reports, fromMs = FROM_MS) {
  return [...replayReports({ network: campusNetwork, reports, fromMs })];
}

test('forecasts at each multiple of 15 s from the start time', () => {
  const steps = listSteps(REPORTS, FROM_MS + SECOND_MS).slice(0, 2);

  expect(steps.map(({ forecastAtMs }) => forecastAtMs - FROM_MS)).toEqual([15_000, 30_000]);
});

test('uses no report from after a forecast', () => {
  const earlierReports = REPORTS.filter(({ reportedAtMs }) => reportedAtMs <= FROM_MS);

  expect(listSteps(earlierReports)).toEqual([listSteps(REPORTS)[0]]);
});

test('gives the same forecasts for reports in any order', () => {
  const toSet = (steps) => new Set(steps.at(-1).forecasts);

  expect(toSet(listSteps(REPORTS.toReversed()))).toEqual(toSet(listSteps(REPORTS)));
});

test('treats a vehicle that reports no route as off duty', () => {
  const [{ vehicleId }] = listSteps(REPORTS).at(-1).forecasts;
  const report = { ...REPORTS[0], vehicleId, routeId: null, reportedAtMs: NOW_MS };

  const { forecasts } = listSteps([...REPORTS, report]).at(-1);

  expect(forecasts.map((forecast) => forecast.vehicleId)).not.toContain(vehicleId);
});

test('skips the time in which no vehicle is on duty', () => {
  expect(listSteps(REPORTS, FROM_MS - 365 * DAY_MS).length).toBeLessThanOrEqual(15 * 4 + 1);
});

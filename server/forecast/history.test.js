import { DAY_MS } from '@yau-lok/domain';

import {
  addTripToHistory,
  createHistory,
  HISTORY_RETENTION_DAYS,
  listPastTrajectories,
} from './history.js';

function listStoredEndTimesMs(endTimesMs, lineId = 'line-1') {
  const history = createHistory();
  for (const endedAtMs of endTimesMs) {
    addTripToHistory(history, { lineId: 'line-1', startedAtMs: 0, endedAtMs, stepSeconds: [] });
  }
  return listPastTrajectories(history, { lineId }).map(({ endedAtMs }) => endedAtMs);
}

test('orders trips by their end, whatever order they are added in', () => {
  expect(listStoredEndTimesMs([3000, 1000, 2000])).toEqual([1000, 2000, 3000]);
});

test('drops trips that are past retention', () => {
  const latestMs = (HISTORY_RETENTION_DAYS + 1) * DAY_MS;

  expect(listStoredEndTimesMs([DAY_MS - 1, DAY_MS, latestMs])).toEqual([DAY_MS, latestMs]);
});

test('has no trips for a line whose shape has changed', () => {
  expect(listStoredEndTimesMs([1000], 'line-2')).toEqual([]);
});

import { SECOND_MS } from '@yau-lok/domain';
import { stringify } from 'csv-stringify/sync';

import { indexBy } from '../collections.js';
import { memoize } from '../memoize.js';

const COLUMNS = ['vehicleId', 'routeId', 'stopId', 'forecastAt', 'estimatedAt'];
const MAX_CACHED_SECONDS = 20_000;

/** Yields the CSV header, and then the rows of each step of `replayReports` as one string. */
export function* formatForecasts(network, steps) {
  const directions = network.routes.flatMap((route) => route.directions);
  const directionsById = indexBy(directions, ({ id }) => id);
  // A day has millions of rows, but few distinct ids and seconds.
  const formatId = memoize((id) => stringify([[id]], { eof: false }));
  const formatEpochSeconds = memoize(
    (seconds) => new Date(seconds * SECOND_MS).toISOString(),
    MAX_CACHED_SECONDS
  );
  const formatTime = (timeMs) => formatEpochSeconds(Math.round(timeMs / SECOND_MS));

  yield stringify([COLUMNS]);
  for (const { forecastAtMs, forecasts } of steps) {
    const forecastAt = formatTime(forecastAtMs);
    let rows = '';
    for (const { vehicleId, directionId, estimates } of forecasts) {
      const { routeId, stopIds } = directionsById.get(directionId);
      const tripCells = `${formatId(vehicleId)},${formatId(routeId)}`;
      for (const { stopIndex, estimatedAtMs } of estimates) {
        const stopCell = formatId(stopIds[stopIndex]);
        rows += `${tripCells},${stopCell},${forecastAt},${formatTime(estimatedAtMs)}\n`;
      }
    }
    yield rows;
  }
}

import { SECOND_MS } from '@yau-lok/domain';
import { stringify } from 'csv-stringify/sync';

import { indexBy } from '../collections.js';
import { memoizeFunction } from '../memoizeFunction.js';

const COLUMNS = ['vehicleId', 'routeId', 'stopId', 'forecastAt', 'estimatedAt'];
const MAX_CACHED_SECONDS = 20_000;

/** Yields the CSV header, and then the rows of each step of `replayReports` as one string. */
export function* formatForecasts(network, steps) {
  const directions = network.routes.flatMap((route) => route.directions);
  const directionsById = indexBy(directions, ({ id }) => id);
  // A day has millions of rows, but few distinct ids and seconds.
  const formatCell = memoizeFunction((id) => `${stringify([[id]], { eof: false })},`);
  const formatEpochSeconds = memoizeFunction(
    (seconds) => new Date(seconds * SECOND_MS).toISOString().replace('.000', ''),
    MAX_CACHED_SECONDS
  );
  const formatTime = (timeMs) => formatEpochSeconds(Math.round(timeMs / SECOND_MS));

  yield stringify([COLUMNS]);
  for (const { forecastAtMs, forecasts } of steps) {
    const forecastAtCell = `${formatTime(forecastAtMs)},`;
    let rows = '';
    for (const { vehicleId, directionId, estimates } of forecasts) {
      const { routeId, stopIds } = directionsById.get(directionId);
      const tripCells = formatCell(vehicleId) + formatCell(routeId);
      for (const { stopIndex, estimatedAtMs } of estimates) {
        const stopCell = formatCell(stopIds[stopIndex]);
        rows += `${tripCells}${stopCell}${forecastAtCell}${formatTime(estimatedAtMs)}\n`;
      }
    }
    yield rows;
  }
}

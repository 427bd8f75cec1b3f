import { stringify } from 'csv-stringify/sync';

import { indexBy } from '../import/collections.js';

const COLUMNS = ['vehicleId', 'routeId', 'stopId', 'forecastAt', 'estimatedAt'];

// A day has millions of rows and few distinct ids, so each id is quoted once.
function createCellFormatter() {
  const cellsById = new Map();
  return (id) => {
    if (!cellsById.has(id)) cellsById.set(id, stringify([[id]], { eof: false }));
    return cellsById.get(id);
  };
}

/** Yields the CSV header, and then the rows of each step of `replayReports` as one string. */
export function* formatForecasts(network, steps) {
  const directions = network.routes.flatMap((route) => route.directions);
  const directionsById = indexBy(directions, ({ id }) => id);
  const formatCell = createCellFormatter();
  yield stringify([COLUMNS]);
  for (const { forecastAtMs, forecasts } of steps) {
    const forecastAt = new Date(forecastAtMs).toISOString();
    let rows = '';
    for (const { vehicleId, directionId, estimates } of forecasts) {
      const { routeId, stopIds } = directionsById.get(directionId);
      const tripCells = `${formatCell(vehicleId)},${formatCell(routeId)}`;
      for (const { stopIndex, estimatedAtMs } of estimates) {
        const estimatedAt = new Date(estimatedAtMs).toISOString();
        rows += `${tripCells},${formatCell(stopIds[stopIndex])},${forecastAt},${estimatedAt}\n`;
      }
    }
    yield rows;
  }
}

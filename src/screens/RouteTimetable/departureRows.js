import { getDepartureStatus } from '../../arrivals/departures';

const MAX_UNGROUPED_DEPARTURES = 20;
// Fills whole lines of a grid with one to four columns.
const DEPARTURES_PER_ROW = 12;

/** Splits `departures` into one band of past times, then one band per headway. */
function listBands(departures, nextDeparture) {
  const bands = [];
  for (const departure of departures) {
    const status = getDepartureStatus(departure, nextDeparture);
    const headwayMinutes = status === 'past' ? null : departure.headwayMinutes;
    const band = bands.at(-1);
    if (band?.headwayMinutes === headwayMinutes && status !== 'next') {
      band.departures.push(departure);
    } else {
      bands.push({ status, headwayMinutes, departures: [departure] });
    }
  }
  return bands;
}

function listTimeRows(bandKey, departures) {
  return Array.from({ length: Math.ceil(departures.length / DEPARTURES_PER_ROW) }, (_, index) => ({
    type: 'times',
    key: `${bandKey}:${index}`,
    departures: departures.slice(index * DEPARTURES_PER_ROW, (index + 1) * DEPARTURES_PER_ROW),
  }));
}

/**
 * Returns the list rows of one day's `departures`. Many departures get a "band" row per headway,
 * followed by "times" rows while it is expanded. The band of `nextDeparture` starts expanded, and
 * `expansionsByKey` holds the rider's choices.
 */
export function listDepartureRows({ departures, nextDeparture, expansionsByKey }) {
  if (departures.length <= MAX_UNGROUPED_DEPARTURES) return listTimeRows('all', departures);
  return listBands(departures, nextDeparture).flatMap((band) => {
    // A band's key stays the same as its departures pass.
    const key = band.status === 'past' ? 'past' : String(band.departures.at(-1).timeMs);
    const isExpanded = expansionsByKey[key] ?? band.status === 'next';
    const timeRows = isExpanded ? listTimeRows(key, band.departures) : [];
    return [{ type: 'band', key, isExpanded, ...band }, ...timeRows];
  });
}

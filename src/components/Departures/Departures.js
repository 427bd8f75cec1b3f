import { DepartureTimes } from './DepartureTimes';
import { HeadwayBand } from './HeadwayBand';
import { listHeadwayBands } from '../../arrivals/departures';
import { Card } from '../Card';

const MAX_UNGROUPED_DEPARTURES = 20;

/** One day's departures: a grid if they are few, else one row per headway band. */
export function Departures({ departures, nextDeparture }) {
  if (departures.length <= MAX_UNGROUPED_DEPARTURES) {
    return (
      <Card>
        <DepartureTimes departures={departures} nextDeparture={nextDeparture} />
      </Card>
    );
  }
  return (
    <Card>
      {listHeadwayBands(departures, nextDeparture).map((band) => (
        <HeadwayBand key={band.key} band={band} nextDeparture={nextDeparture} />
      ))}
    </Card>
  );
}

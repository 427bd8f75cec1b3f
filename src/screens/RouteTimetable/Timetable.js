import { getDayType } from '@yau-lok/domain';
import { useState } from 'react';

import { DepartureRow } from './DepartureRow';
import { TimetableSummary } from './TimetableSummary';
import { listDepartureRows } from './departureRows';
import { findServiceDate } from './serviceDate';
import { listDepartures } from '../../arrivals/departures';
import { ListScreen } from '../../components/ListScreen';
import { useNetwork } from '../../hooks/useNetwork';
import { useNextDeparture } from '../../hooks/useNextDeparture';
import { useToday } from '../../hooks/useToday';

export function Timetable({ header, visit }) {
  const { timetables } = useNetwork();
  const nextDeparture = useNextDeparture(visit);
  const today = useToday();
  const [chosenDayType, setChosenDayType] = useState(null);
  const [expansionsByKey, setExpansionsByKey] = useState({});
  // Just after midnight, the next departure can still belong to yesterday's timetable.
  const currentDate = nextDeparture?.serviceDate ?? today;
  const dayType = chosenDayType ?? getDayType(timetables, currentDate);
  const serviceDate = findServiceDate(timetables, dayType, currentDate);
  const departures = serviceDate ? listDepartures(timetables, visit, serviceDate) : [];
  const rows = listDepartureRows({ departures, nextDeparture, expansionsByKey });

  return (
    <ListScreen
      header={header}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <TimetableSummary
          visit={visit}
          dayType={dayType}
          departures={departures}
          nextDeparture={nextDeparture}
          onDayTypeChange={setChosenDayType}
        />
      }
      renderItem={({ item: row, index }) => (
        <DepartureRow
          row={row}
          nextRow={rows[index + 1]}
          isFirst={index === 0}
          nextDeparture={nextDeparture}
          onToggle={() => setExpansionsByKey({ ...expansionsByKey, [row.key]: !row.isExpanded })}
        />
      )}
    />
  );
}

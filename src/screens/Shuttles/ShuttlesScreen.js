import { useState } from 'react';

import { FirstShuttleCard } from './FirstShuttleCard';
import { HolidayCalendarNotice } from './HolidayCalendarNotice';
import { LastUpdated } from './LastUpdated';
import { NoShuttles } from './NoShuttles';
import { OriginSection } from './OriginSection';
import { ShuttlesHeader } from './ShuttlesHeader';
import { getShuttleTimetable } from './shuttleSchedules';
import { useDayTypeSelection } from './useDayTypeSelection';
import { useShuttles } from '../../api/contentResources';
import { DayTypeSelector } from '../../components/DayTypeSelector';
import { ListScreen } from '../../components/ListScreen';
import { PullToRefresh } from '../../components/PullToRefresh';
import { useClockValue } from '../../hooks/useClockValue';
import { useNetwork } from '../../hooks/useNetwork';

export function ShuttlesScreen() {
  const { timetables } = useNetwork();
  const [kind, setKind] = useState('campus');
  const shuttles = useShuttles();
  const services = shuttles.records?.filter((service) => service.kind === kind) ?? [];
  const isPublished = services.length > 0;
  const { currentDayType, dayType, selectDayType } = useDayTypeSelection(services);
  const { date, originGroups } = useClockValue((nowMs) =>
    getShuttleTimetable({ services, timetables, dayType, nowMs })
  );
  return (
    <ListScreen
      refreshControl={<PullToRefresh />}
      ListHeaderComponent={
        <>
          <ShuttlesHeader shuttles={shuttles} kind={kind} onChangeKind={setKind} />
          {isPublished && (
            <>
              <DayTypeSelector value={dayType} onChange={selectDayType} />
              <HolidayCalendarNotice />
              {dayType === currentDayType && <FirstShuttleCard services={services} />}
            </>
          )}
        </>
      }
      data={originGroups}
      keyExtractor={([{ service }]) => service.origin}
      renderItem={({ item }) => <OriginSection schedules={item} services={services} />}
      ListEmptyComponent={shuttles.records && <NoShuttles isPublished={isPublished} date={date} />}
      ListFooterComponent={isPublished && <LastUpdated services={services} />}
    />
  );
}

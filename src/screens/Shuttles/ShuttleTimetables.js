import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstShuttleCard } from './FirstShuttleCard';
import { HolidayCalendarNotice } from './HolidayCalendarNotice';
import { LastUpdated } from './LastUpdated';
import { ShuttleCard } from './ShuttleCard';
import { getShuttleTimetable } from './shuttleSchedules';
import { useDayTypeSelection } from './useDayTypeSelection';
import { useDescribeDay } from './useDescribeDay';
import { DayTypeSelector } from '../../components/DayTypeSelector';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { SectionHeading } from '../../components/SectionHeading';
import { useClockValue } from '../../hooks/useClockValue';
import { useLocalize } from '../../hooks/useLocalize';
import { useNetwork } from '../../hooks/useNetwork';

/** `services` are those of one kind, on every day type. */
export function ShuttleTimetables({ services }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const describeDay = useDescribeDay();
  const { timetables } = useNetwork();
  const { currentDayType, dayType, selectDayType } = useDayTypeSelection(services);
  const { date, originGroups } = useClockValue((nowMs) =>
    getShuttleTimetable({ services, timetables, dayType, nowMs })
  );
  return (
    <>
      <DayTypeSelector value={dayType} onChange={selectDayType} />
      <HolidayCalendarNotice />
      {dayType === currentDayType && <FirstShuttleCard services={services} />}
      {originGroups.length === 0 && (
        <EmptyState
          icon="calendar-remove"
          title={t('shuttles.noService.title', { day: describeDay(date) })}
          description={t('shuttles.noService.description')}
        />
      )}
      {originGroups.map((schedules) => (
        <Fragment key={schedules[0].service.origin}>
          <SectionHeading>
            {t('shuttles.fromOrigin', { origin: localize(schedules[0].service, 'origin') })}
          </SectionHeading>
          {schedules.map((schedule) => (
            <ShuttleCard key={schedule.service.id} schedule={schedule} services={services} />
          ))}
        </Fragment>
      ))}
      <LastUpdated services={services} />
    </>
  );
}

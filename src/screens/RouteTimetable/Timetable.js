import { useNavigation } from '@react-navigation/native';
import { getCampusDate, getDayType } from '@yau-lok/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ServiceHours } from './ServiceHours';
import { StopSelector } from './StopSelector';
import { findServiceDate } from './serviceDate';
import { listDepartures } from '../../arrivals/departures';
import { getVisitParams } from '../../arrivals/stopVisits';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DayTypeSelector } from '../../components/DayTypeSelector';
import { Departures } from '../../components/Departures/Departures';
import { DirectionToggle } from '../../components/DirectionToggle';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { SectionHeading } from '../../components/SectionHeading';
import { useClockValue } from '../../hooks/useClockValue';
import { useNetwork } from '../../hooks/useNetwork';
import { useNextDeparture } from '../../hooks/useNextDeparture';
import { SPACING } from '../../styles/tokens';

export function Timetable({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timetables } = useNetwork();
  const nextDeparture = useNextDeparture(visit);
  const today = useClockValue((nowMs) => getCampusDate(timetables, nowMs));
  // Just after midnight, the next departure can still belong to yesterday's timetable.
  const currentDate = nextDeparture?.serviceDate ?? today;
  const [chosenDayType, setChosenDayType] = useState(null);
  const dayType = chosenDayType ?? getDayType(timetables, currentDate);
  const serviceDate = findServiceDate(timetables, dayType, currentDate);
  const departures = serviceDate ? listDepartures(timetables, visit, serviceDate) : [];
  const hasService = departures.length > 0;

  return (
    <>
      <DirectionToggle
        visit={visit}
        onChange={(directionId) => navigation.setParams({ directionId })}
      />
      <DayTypeSelector value={dayType} onChange={setChosenDayType} />
      {hasService ? (
        <>
          <Card>
            <StopSelector
              visit={visit}
              onChange={(selectedVisit) => navigation.setParams(getVisitParams(selectedVisit))}
            />
            <ServiceHours
              route={visit.route}
              departures={departures}
              nextDeparture={nextDeparture}
            />
          </Card>
          <AppText variant="footnote" color="onSurfaceVariant" style={styles.note}>
            {t('timetable.approximate')}
          </AppText>
          <SectionHeading isProminent>{t('timetable.departures')}</SectionHeading>
          <Departures departures={departures} nextDeparture={nextDeparture} />
        </>
      ) : (
        <EmptyState
          icon="calendar-remove"
          title={t('timetable.noService')}
          description={t('timetable.noServiceDescription')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ServiceHours } from './ServiceHours';
import { StopSelector } from './StopSelector';
import { getVisitParams } from '../../arrivals/stopVisits';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DayTypeSelector } from '../../components/DayTypeSelector';
import { DirectionToggle } from '../../components/DirectionToggle';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { SectionHeading } from '../../components/SectionHeading';
import { ServiceAlerts } from '../../components/ServiceAlerts/ServiceAlerts';
import { SPACING } from '../../styles/tokens';

/** Selects the direction, day and stop, and shows the first and last of their `departures`. */
export function TimetableSummary({ visit, dayType, departures, nextDeparture, onDayTypeChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasService = departures.length > 0;
  return (
    <>
      <ServiceAlerts routeIds={[visit.route.id]} />
      <DirectionToggle
        visit={visit}
        onChange={(directionId) => navigation.setParams({ directionId })}
      />
      <DayTypeSelector value={dayType} onChange={onDayTypeChange} />
      <Card>
        <StopSelector
          visit={visit}
          onChange={(selectedVisit) => navigation.setParams(getVisitParams(selectedVisit))}
        />
        {hasService && (
          <ServiceHours route={visit.route} departures={departures} nextDeparture={nextDeparture} />
        )}
      </Card>
      {hasService ? (
        <>
          <AppText variant="footnote" color="onSurfaceVariant" style={styles.note}>
            {t('timetable.approximate')}
          </AppText>
          <SectionHeading isProminent>{t('timetable.departures')}</SectionHeading>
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

import { addCalendarDays } from '@yau-lok/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findFirstDeparture } from './shuttleCalendar';
import { useDescribeDay } from './useDescribeDay';
import { AppText } from '../../components/AppText';
import { useNetwork } from '../../hooks/useNetwork';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../styles/tokens';

/** Says when a shuttle with the name and origin of `service` next leaves, on any day type. */
export function ServiceEndedNotice({ service, services }) {
  const { t } = useTranslation();
  const describeDay = useDescribeDay();
  const { timetables } = useNetwork();
  const tomorrow = addCalendarDays(useToday(), 1);
  const matchingServices = services.filter(
    ({ name, origin }) => name === service.name && origin === service.origin
  );
  const departure = findFirstDeparture(matchingServices, timetables, tomorrow);
  return (
    <View accessible style={styles.notice}>
      <AppText variant="footnote" color="onSurfaceVariant">
        {t('shuttles.ended')}
      </AppText>
      {departure && (
        <AppText variant="footnote" weight="semibold" color="primary">
          {t('shuttles.resumes', { time: departure.time, day: describeDay(departure.date) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findFirstDeparture, getNextMorningDate } from './shuttleCalendar';
import { useDescribeDay } from './useDescribeDay';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useClockValue } from '../../hooks/useClockValue';
import { useLocalize } from '../../hooks/useLocalize';
import { useNetwork } from '../../hooks/useNetwork';
import { joinPhrases } from '../../locales/languages';
import { SPACING } from '../../styles/tokens';

/** The first shuttle of the coming morning, or of the next day that has service. */
export function FirstShuttleCard({ services }) {
  const { t, i18n } = useTranslation();
  const localize = useLocalize();
  const describeDay = useDescribeDay();
  const { timetables } = useNetwork();
  const fromDate = useClockValue((nowMs) => getNextMorningDate(timetables, nowMs));
  const departure = findFirstDeparture(services, timetables, fromDate);
  if (!departure) return null;

  const title = t('shuttles.firstShuttle', { day: describeDay(departure.date) });
  const origins = new Set(departure.services.map((service) => localize(service, 'origin')));
  const description = t('shuttles.fromOrigin', {
    origin: [...origins].join(t('shuttles.originSeparator')),
  });
  return (
    <Card accessible aria-label={joinPhrases(i18n, [title, departure.time, description])}>
      <View style={styles.row}>
        <View style={styles.summary}>
          <Icon name="weather-sunset-up" color="primary" />
          <View style={styles.text}>
            <AppText weight="semibold">{title}</AppText>
            <AppText variant="footnote" color="onSurfaceVariant">
              {description}
            </AppText>
          </View>
        </View>
        <AppText variant="title" isTabular>
          {departure.time}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  summary: {
    flexGrow: 1,
    flexBasis: '65%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
});

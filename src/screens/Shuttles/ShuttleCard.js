import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DepartureCountdown } from './DepartureCountdown';
import { ServiceEndedNotice } from './ServiceEndedNotice';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DepartureGrid } from '../../components/DepartureGrid';
import { useLocalize } from '../../hooks/useLocalize';
import { formatDate } from '../../locales/dates';
import { SPACING } from '../../styles/tokens';

/** `services` are searched for this shuttle's next day once `schedule` has ended. */
export function ShuttleCard({ schedule, services }) {
  const { t, i18n } = useTranslation();
  const localize = useLocalize();
  const { service, departures, nextDepartureMs, hasEnded } = schedule;
  const name = localize(service, 'name');
  const hoursText = localize(service, 'hoursText');
  return (
    <Card>
      <View style={styles.content}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="label">
              {name}
            </AppText>
            {Boolean(hoursText) && (
              <AppText variant="footnote" color="onSurfaceVariant">
                {hoursText}
              </AppText>
            )}
            {service.validUntil && (
              <AppText variant="footnote" color="onSurfaceVariant">
                {t('shuttles.validUntil', {
                  date: formatDate(i18n, service.validUntil, 'withYear'),
                })}
              </AppText>
            )}
          </View>
          {nextDepartureMs !== null && <DepartureCountdown departureMs={nextDepartureMs} />}
        </View>
        <DepartureGrid departures={departures} description={name} />
      </View>
      {hasEnded && <ServiceEndedNotice service={service} services={services} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: 14 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  titles: { flexGrow: 1, flexBasis: '60%' },
});

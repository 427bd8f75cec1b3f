import { formatCampusTime, getCampusDate } from '@yau-lok/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isNetworkWide } from './currentAlerts';
import { describeRoute } from '../../arrivals/arrivalText';
import { useLocalize } from '../../hooks/useLocalize';
import { useNetwork } from '../../hooks/useNetwork';
import { formatDate } from '../../locales/dates';
import { joinPhrases } from '../../locales/languages';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { RouteBadge } from '../RouteBadge';

function AffectedRoutes({ alert }) {
  const { t, i18n } = useTranslation();
  const routes = useNetwork().routes.filter(({ id }) => alert.routeIds.includes(id));
  if (isNetworkWide(alert)) {
    return (
      <AppText variant="footnote" weight="semibold" color="warning">
        {t('alerts.networkWide')}
      </AppText>
    );
  }
  const routeNames = routes.map((route) => describeRoute(i18n, route));
  return (
    <View accessible role="img" aria-label={joinPhrases(i18n, routeNames)} style={styles.badges}>
      {routes.map((route) => (
        <RouteBadge key={route.id} route={route} />
      ))}
    </View>
  );
}

function PeriodBoundary({ label, timestamp }) {
  const { t, i18n } = useTranslation();
  const { timetables } = useNetwork();
  const timeMs = Date.parse(timestamp);
  const date = formatDate(i18n, getCampusDate(timetables, timeMs), 'withYear');
  return (
    <View accessible style={styles.boundary}>
      <AppText variant="footnote" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText variant="footnote" weight="semibold">
        {t('alerts.dateTime', { date, time: formatCampusTime(timetables, timeMs) })}
      </AppText>
    </View>
  );
}

export function AlertDetails({ alert }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const description = localize(alert, 'description');
  return (
    <Card>
      <View style={styles.section}>
        <AffectedRoutes alert={alert} />
        <AppText role="heading" variant="headline">
          {localize(alert, 'title')}
        </AppText>
        {Boolean(description) && <AppText>{description}</AppText>}
      </View>
      <View style={styles.section}>
        <PeriodBoundary label={t('alerts.from')} timestamp={alert.startsAt} />
        <PeriodBoundary label={t('alerts.until')} timestamp={alert.endsAt} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, padding: SPACING.lg },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  boundary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { ArrivalTimes } from './ArrivalTimes/ArrivalTimes';
import { RouteBadge } from './RouteBadge';
import { Touchable } from './Touchable';
import { TrafficBadge } from './TrafficBadge';
import { describeRoute, getVisitTitle } from '../arrivals/arrivalText';
import { getVisitParams } from '../arrivals/stopVisits';
import { joinPhrases } from '../locales/languages';
import { COMPACT_WINDOW_WIDTH, SPACING } from '../styles/tokens';

const BADGE_SIZE = 36;

/** One direction at one stop, with its next times. Its heading opens the route's map. */
export function ArrivalRow({ feed, visit, trafficLevel = 'unknown' }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  const title = getVisitTitle(i18n, visit);
  const label = joinPhrases(i18n, [
    describeRoute(i18n, visit.route),
    title,
    trafficLevel !== 'unknown' && t(`arrivals.spokenTraffic.${trafficLevel}`),
  ]);

  return (
    <View>
      <Touchable
        aria-label={label}
        accessibilityHint={t('common.opensRouteMap')}
        style={styles.heading}
        onPress={() => navigation.navigate('RouteMap', getVisitParams(visit))}>
        <RouteBadge route={visit.route} size={BADGE_SIZE} />
        <View style={styles.title}>
          <AppText variant="label">{title}</AppText>
          <TrafficBadge level={trafficLevel} />
        </View>
      </Touchable>
      <View style={[styles.times, !isCompact && styles.indented]}>
        <ArrivalTimes feed={feed} visit={visit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingTop: 10,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  times: { paddingLeft: SPACING.md, paddingRight: SPACING.sm, paddingBottom: SPACING.md },
  indented: { marginLeft: BADGE_SIZE + SPACING.md },
});

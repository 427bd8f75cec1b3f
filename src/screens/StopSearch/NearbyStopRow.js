import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Destination } from './Destination';
import { selectSoonestVisit } from './nearby';
import { describeMissingTimes, describeVisit, getVisitTitle } from '../../arrivals/arrivalText';
import { listStopVisits } from '../../arrivals/stopVisits';
import { AppText } from '../../components/AppText';
import { ArrivalTime } from '../../components/ArrivalTimes/ArrivalTime';
import { Touchable } from '../../components/Touchable';
import { useArrivalsDisplay } from '../../hooks/useArrivalsDisplay';
import { useClockValue } from '../../hooks/useClockValue';
import { useLocalize } from '../../hooks/useLocalize';
import { useNetwork } from '../../hooks/useNetwork';
import { joinPhrases } from '../../locales/languages';
import { formatDistance } from '../../reminders/reminderText';
import { SPACING } from '../../styles/tokens';

/** A stop with its distance and its next arrival on any route. */
export function NearbyStopRow({ stop, distanceMeters, feed }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const network = useNetwork();
  const name = useLocalize()(stop, 'name');
  const distance = t('search.distance', { distance: formatDistance(i18n, distanceMeters) });
  const visits = listStopVisits(network, stop);
  const visit = useClockValue((nowMs) =>
    selectSoonestVisit({ feed, timetables: network.timetables, visits, nowMs })
  );
  const display = useArrivalsDisplay(feed, visit);
  const nextTime = display.times?.[0];
  const spokenArrival = describeVisit(i18n, visit, { ...display, times: [nextTime] });

  return (
    <Touchable
      aria-label={joinPhrases(i18n, [name, distance, spokenArrival])}
      onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}>
      <View aria-hidden style={styles.row}>
        <View style={styles.text}>
          <View>
            <AppText variant="label">{name}</AppText>
            <AppText variant="footnote" color="onSurfaceVariant">
              {distance}
            </AppText>
          </View>
          <Destination routes={[visit.route]} title={getVisitTitle(i18n, visit)} />
          {!nextTime && (
            <AppText variant="footnote" color="onSurfaceVariant">
              {describeMissingTimes(i18n, display)}
            </AppText>
          )}
        </View>
        {nextTime && <ArrivalTime visit={visit} time={nextTime} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flexBasis: '55%', flexGrow: 1, gap: 6 },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listDepartures, listDepartureTiles } from '../../arrivals/departures';
import { getVisitParams } from '../../arrivals/stopVisits';
import { Button } from '../../components/Button';
import { DepartureGrid } from '../../components/DepartureGrid';
import { SectionHeading } from '../../components/SectionHeading';
import { useLocalize } from '../../hooks/useLocalize';
import { useNetwork } from '../../hooks/useNetwork';
import { SPACING } from '../../styles/tokens';

const MAX_DEPARTURE_COUNT = 12;

/** The start of the timetable at `visit`, from `nextDeparture` on. */
export function FirstDepartures({ visit, nextDeparture }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timetables } = useNetwork();
  const stop = useLocalize()(visit.stop, 'name');
  const departures = listDepartures(timetables, visit, nextDeparture.serviceDate).filter(
    ({ timeMs }) => timeMs >= nextDeparture.timeMs
  );
  const tiles = listDepartureTiles(departures.slice(0, MAX_DEPARTURE_COUNT), nextDeparture);
  return (
    <View style={styles.section}>
      <SectionHeading>{t('timetable.departuresFrom', { stop })}</SectionHeading>
      <DepartureGrid departures={tiles} />
      {departures.length > MAX_DEPARTURE_COUNT && (
        <Button
          label={t('routeMap.fullTimetable')}
          variant="text"
          isCompact
          onPress={() => navigation.navigate('RouteTimetable', getVisitParams(visit))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});

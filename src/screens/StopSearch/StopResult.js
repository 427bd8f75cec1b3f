import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Destination } from './Destination';
import { describeRoute, getVisitTitle } from '../../arrivals/arrivalText';
import { listStopVisits } from '../../arrivals/stopVisits';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useLocalize } from '../../hooks/useLocalize';
import { useNetwork } from '../../hooks/useNetwork';
import { joinPhrases } from '../../locales/languages';
import { SPACING } from '../../styles/tokens';

function groupByDestination(i18n, visits) {
  const routesByTitle = new Map();
  for (const visit of visits) {
    const title = getVisitTitle(i18n, visit);
    routesByTitle.set(title, (routesByTitle.get(title) ?? new Set()).add(visit.route));
  }
  return [...routesByTitle].map(([title, routes]) => ({ title, routes: [...routes] }));
}

/** Opposite kerbs share a name, so a result says where its routes go. */
export function StopResult({ stop }) {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const name = useLocalize()(stop, 'name');
  const destinations = groupByDestination(i18n, listStopVisits(useNetwork(), stop));
  const spokenDestinations = destinations.flatMap(({ title, routes }) => [
    title,
    ...routes.map((route) => describeRoute(i18n, route)),
  ]);
  return (
    <Touchable
      aria-label={joinPhrases(i18n, [name, ...spokenDestinations])}
      style={styles.row}
      onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}>
      <View style={styles.text}>
        <AppText variant="label">{name}</AppText>

        {destinations.map(({ title, routes }) => (
          <Destination key={title} title={title} routes={routes} />
        ))}
      </View>
      <Icon name="chevron-right" color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  text: { flex: 1, gap: 6 },
});

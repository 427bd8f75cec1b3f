import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ArrivalRow } from '../../components/ArrivalRow';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { NoServiceRow } from '../../components/NoServiceRow';
import { Touchable } from '../../components/Touchable';
import { useLocalize } from '../../hooks/useLocalize';
import { useStopVisits } from '../../hooks/useStopVisits';
import { SPACING } from '../../styles/tokens';

export function FavouriteCard({ stop, routeIds, feed }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const navigation = useNavigation();
  const { servedVisits, unservedVisits } = useStopVisits({ feed, stop, routeIds });
  const openStop = () =>
    navigation.navigate('StopDetail', { stopId: stop.id, routeId: routeIds?.[0] });
  return (
    // A tap on the times opens the stop too. Screen readers use the button in the heading.
    <Pressable accessible={false} tabIndex={-1} onPress={openStop}>
      <Card>
        <Touchable
          aria-label={localize(stop, 'name')}
          accessibilityHint={t('home.opensStop')}
          style={styles.heading}
          onPress={openStop}>
          <Icon name="star" size={22} color="star" />
          <AppText variant="headline" weight="bold" style={styles.name}>
            {localize(stop, 'name')}
          </AppText>
          <Icon name="chevron-right" color="onSurfaceVariant" />
        </Touchable>
        {servedVisits.map((visit) => (
          <ArrivalRow key={visit.key} feed={feed} visit={visit} />
        ))}
        {unservedVisits.map((visit) => (
          <NoServiceRow key={visit.key} feed={feed} visit={visit} />
        ))}
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  name: { flex: 1 },
});

import { useIsFocused, useNavigation } from '@react-navigation/native';
import Color from 'color';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getSpokenRouteName } from '../../arrivals/arrivalText';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useLocalize } from '../../hooks/useLocalize';
import { SPACING } from '../../styles/tokens';

/** Extends under the status bar, whose icons it matches to the text's `color`. */
export function TripHeader({ route, direction, color, backgroundColor, isTitleHidden, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const localize = useLocalize();
  const headsign = localize(direction, 'headsign');
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm, backgroundColor }]}>
      {isFocused && <StatusBar style={Color(color).isLight() ? 'light' : 'dark'} />}
      <IconButton
        icon="chevron-down"
        label={t('trip.minimize')}
        color={color}
        onPress={() => navigation.goBack()}
      />
      {!isTitleHidden && (
        <AppText
          role="heading"
          aria-label={t('trip.routeTitle', { route: getSpokenRouteName(route), headsign })}
          variant="headline"
          color={color}
          style={styles.title}>
          {t('trip.routeTitle', { route: route.shortName, headsign })}
        </AppText>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.sm },
  title: { flex: 1 },
});

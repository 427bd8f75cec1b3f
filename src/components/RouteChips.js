import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { describeRoute } from '../arrivals/arrivalText';
import { useNetwork } from '../hooks/useNetwork';
import { COMPACT_WINDOW_WIDTH, MAP_OVERLAY_SHADOW, RADIUS, SPACING } from '../styles/tokens';

function RouteChip({ route, isSelected, onPress }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  // Without their markers, five chips fit a narrow phone.
  const hasMarker = useWindowDimensions().width >= COMPACT_WINDOW_WIDTH;
  return (
    <View style={styles.shadow}>
      <Touchable
        aria-label={describeRoute(i18n, route)}
        accessibilityHint={t('common.opensRouteMap')}
        accessibilityState={{ selected: isSelected }}
        style={[styles.chip, { backgroundColor: isSelected ? route.color : colors.surfaceRaised }]}
        onPress={onPress}>
        {hasMarker && (
          <View
            style={[
              styles.marker,
              route.mode === 'minibus' && styles.roundMarker,
              { backgroundColor: isSelected ? route.textColor : route.color },
            ]}
          />
        )}
        <AppText weight="bold" color={isSelected ? route.textColor : 'onSurface'}>
          {route.shortName}
        </AppText>
      </Touchable>
    </View>
  );
}

/** A row of raised chips over a map. */
export function RouteChips({ selectedRouteId, onSelect }) {
  const { routes } = useNetwork();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}>
      {routes.map((route) => (
        <RouteChip
          key={route.id}
          route={route}
          isSelected={route.id === selectedRouteId}
          onPress={() => onSelect(route.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { flexGrow: 1, gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  shadow: { flexGrow: 1, borderRadius: RADIUS.pill, boxShadow: MAP_OVERLAY_SHADOW },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
  },
  marker: { width: 10, height: 10, borderRadius: 3 },
  roundMarker: { borderRadius: RADIUS.pill },
});

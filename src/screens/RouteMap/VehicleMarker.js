import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Path, Svg } from 'react-native-svg';

import { getCompassPoint, getVehicleAge } from './vehicles';
import { describeRoute } from '../../arrivals/arrivalText';
import { AppText } from '../../components/AppText';
import { VehicleDisc } from '../../components/VehicleDisc';
import { useClockValue } from '../../hooks/useClockValue';
import { useAdapters } from '../../hooks/useRuntime';
import { joinPhrases } from '../../locales/languages';
import { RADIUS, SPACING } from '../../styles/tokens';

// The disc is at the centre of the box and the age is at its bottom.
const FRESH_SIZE = { width: 64, height: 76 };
const STALE_SIZE = { width: 144, height: 76 };
const Z_INDEX_ABOVE_STOPS = 1;

export function VehicleMarker({ route, vehicle }) {
  const { Marker } = useAdapters().map;
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const age = useClockValue((nowMs) => getVehicleAge(vehicle, nowMs));
  if (!age) return null;

  const { isStale, unit, count } = age;
  const label = joinPhrases(i18n, [
    describeRoute(i18n, route),
    t(`map.headings.${getCompassPoint(vehicle.heading)}`),
    // Seconds would make a screen reader repeat the label at each tick.
    isStale && t('map.spokenLastSeen', { count }),
  ]);
  return (
    <Marker
      // A native marker keeps the size that it mounted with.
      key={unit}
      position={vehicle}
      size={isStale ? STALE_SIZE : FRESH_SIZE}
      label={label}
      zIndex={Z_INDEX_ABOVE_STOPS}>
      <VehicleDisc isStale={isStale}>
        <View testID="vehicle-heading" style={{ transform: [{ rotate: `${vehicle.heading}deg` }] }}>
          <Svg width={16} height={16}>
            <Path d="M8 0.5 13.5 14 8 11 2.5 14z" fill={colors.onVehicle} />
          </Svg>
        </View>
      </VehicleDisc>
      <View style={[styles.age, { backgroundColor: colors.surfaceRaised }]}>
        <AppText variant="caption" allowFontScaling={false} isTabular>
          {t(`map.age.${unit}`, { count })}
        </AppText>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  age: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});

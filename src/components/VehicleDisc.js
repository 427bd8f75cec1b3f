import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../styles/tokens';

const SIZE = 28;

/** The symbol of a vehicle, on the map and in a timeline. `children` is its glyph. */
export function VehicleDisc({ isStale, children }) {
  const { colors } = useTheme();
  const backgroundColor = isStale ? colors.staleVehicle : colors.vehicle;
  return (
    <View
      testID="vehicle-disc"
      style={[styles.disc, { backgroundColor, borderColor: colors.onVehicle }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});

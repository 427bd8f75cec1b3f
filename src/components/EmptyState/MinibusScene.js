import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Circle, Ellipse, G, Path, Rect, Svg } from 'react-native-svg';

import { Icon } from '../Icon';

const WIDTH = 208;
const HEIGHT = 108;
const SIGN = { x: 180, y: 19, radius: 17 };
const WINDOW_COLOR = '#24423A';
const WINDOW_X_POSITIONS = [27, 51, 75, 99];
const WHEEL_X_POSITIONS = [48, 122];

/** A green minibus at a stop whose sign shows `icon`. */
export function MinibusScene({ icon }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.scene}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Ellipse cx={104} cy={100} rx={96} ry={6} fill={colors.outlineVariant} />
        <Path
          d="M20 40h122c5 9 11 24 11 34v10a6 6 0 0 1-6 6H26a6 6 0 0 1-6-6z"
          fill={colors.onBrand}
        />
        <Path d="M20 41v-3a13 13 0 0 1 13-13h92c9 0 14 6 17.5 16z" fill={colors.brand} />
        {WINDOW_X_POSITIONS.map((x) => (
          <Rect key={x} x={x} y={45} width={20} height={17} rx={3} fill={WINDOW_COLOR} />
        ))}
        <Path d="M126 45h13l7 17h-20a3 3 0 0 1-3-3V48a3 3 0 0 1 3-3z" fill={WINDOW_COLOR} />
        <Rect x={20} y={68} width={132.5} height={3.5} fill={colors.brand} />
        <Rect x={145} y={75} width={8} height={5} rx={2} fill={colors.alert} />
        {WHEEL_X_POSITIONS.map((x) => (
          <G key={x}>
            <Circle cx={x} cy={89} r={11} fill={colors.vehicle} />
            <Circle cx={x} cy={89} r={4} fill={colors.onVehicle} />
          </G>
        ))}
        <Rect x={SIGN.x - 1.5} y={SIGN.y} width={3} height={80} fill={colors.onSurfaceVariant} />
        <Circle cx={SIGN.x} cy={SIGN.y} r={SIGN.radius} fill={colors.alert} />
      </Svg>
      <View style={styles.sign}>
        <Icon name={icon} size={20} color="onAlert" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { width: WIDTH, height: HEIGHT },
  sign: {
    position: 'absolute',
    left: SIGN.x - SIGN.radius,
    top: SIGN.y - SIGN.radius,
    width: 2 * SIGN.radius,
    height: 2 * SIGN.radius,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

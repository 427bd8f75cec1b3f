import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Rect, Svg } from 'react-native-svg';

import { AppText } from './AppText';
import { RADIUS, SPACING } from '../styles/tokens';

const GLYPH_SIZE = 13;
const BARS = [
  { x: 0, height: 5 },
  { x: 4.75, height: 9 },
  { x: 9.5, height: 13 },
];
const STYLES_BY_LEVEL = {
  smooth: { tone: 'primary', filledBarCount: 1 },
  slow: { tone: 'warning', filledBarCount: 2 },
  congested: { tone: 'error', filledBarCount: 3 },
};

/** Shows the level as bars, a word and a colour together. Shows nothing for "unknown". */
export function TrafficBadge({ level }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (level === 'unknown') return null;

  const { tone, filledBarCount } = STYLES_BY_LEVEL[level];
  return (
    <View
      accessible
      aria-label={t(`arrivals.spokenTraffic.${level}`)}
      style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}>
      <Svg width={GLYPH_SIZE} height={GLYPH_SIZE}>
        {BARS.map(({ x, height }, index) => (
          <Rect
            key={x}
            x={x}
            y={GLYPH_SIZE - height}
            width={3.5}
            height={height}
            rx={1}
            fill={colors[tone]}
            opacity={index < filledBarCount ? 1 : 0.25}
          />
        ))}
      </Svg>
      <AppText variant="caption" color={tone}>
        {t(`arrivals.traffic.${level}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});

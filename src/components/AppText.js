import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { FONT_FAMILY, FONT_WEIGHTS, MAX_SCALED_FONT_SIZE, TYPOGRAPHY } from '../styles/tokens';

/**
 * `color` is the name of a theme colour, or a colour value such as a route's. `isInline` is for
 * text inside larger text, which its own line height would clip.
 */
export function AppText({
  variant = 'body',
  color = 'onSurface',
  weight,
  isCentered,
  isTabular,
  isInline,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const { fontSize, fontWeight, lineHeight } = TYPOGRAPHY[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / fontSize)}
      style={[
        styles.text,
        { fontSize, fontWeight: FONT_WEIGHTS[weight] ?? fontWeight, color: colors[color] ?? color },
        !isInline && { lineHeight },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY, flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

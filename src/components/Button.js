import Color from 'color';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { MIN_TARGET_SIZE, SPACING } from '../styles/tokens';

const HEIGHT = 52;
const RIPPLE_OPACITY = 0.2;
const COLORS_BY_VARIANT = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  destructive: { background: 'errorContainer', foreground: 'error' },
  alert: { background: 'onAlert', foreground: 'onVehicle' },
  outlined: { border: 'outline', foreground: 'onSurface' },
  text: { foreground: 'primary' },
};

// Paper's Button is 40 pt high and truncates its label, which large text cannot afford.
export function Button({ label, icon, variant = 'filled', isCompact, style, ...touchableProps }) {
  const { colors } = useTheme();
  const { background, foreground, border } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      rippleColor={Color(colors[foreground]).alpha(RIPPLE_OPACITY).string()}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isCompact && styles.compact,
        touchableProps.disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant={isCompact ? 'body' : 'label'}
        weight="semibold"
        color={foreground}
        isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: HEIGHT / 2,
  },
  compact: { minHeight: MIN_TARGET_SIZE },
  disabled: { opacity: 0.45 },
});

import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from 'react-native-paper';

/** A decorative glyph. `color` is the name of a theme colour, or a colour value. */
export function Icon({ name, size = 24, color = 'onSurface' }) {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color] ?? color} />;
}

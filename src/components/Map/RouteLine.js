import Color from 'color';
import { useTheme } from 'react-native-paper';

import { useAdapters } from '../../hooks/useRuntime';
import { getLineColor } from '../../styles/routeColors';

const SOLID_STYLE = { width: 5, opacity: 1, zIndex: 1 };
const DIMMED_STYLE = { width: 3, opacity: 0.35, zIndex: 0 };

export function RouteLine({ route, direction, isDimmed }) {
  const { Polyline } = useAdapters().map;
  const { opacity, ...lineProps } = isDimmed ? DIMMED_STYLE : SOLID_STYLE;
  const color = Color(getLineColor(route, useTheme())).alpha(opacity).string();
  return <Polyline shape={direction.shape} color={color} {...lineProps} />;
}

import { RefreshControl } from 'react-native';
import { useTheme } from 'react-native-paper';

import { usePullToRefresh } from '../api/usePullToRefresh';

/** The `refreshControl` of a list. On Android the list passes its content in `props`. */
export function PullToRefresh(props) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      {...props}
      {...usePullToRefresh()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}

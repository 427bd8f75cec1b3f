import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** A block that holds the space of content that is loading. */
export function Skeleton({ width, height }) {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: 6, backgroundColor: colors.outlineVariant }} />
  );
}

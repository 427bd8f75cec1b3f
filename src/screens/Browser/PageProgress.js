import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

// The bar is visible from the start, before the page reports any progress.
const MIN_PERCENT = 10;

/** `progress` is 0 to 1. Paper's ProgressBar animates even with Reduce Motion on. */
export function PageProgress({ progress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (progress >= 1) return null;
  const percent = Math.max(MIN_PERCENT, Math.round(progress * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('links.loadingPage')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.primaryContainer }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: 0, left: 0, right: 0 },
  bar: { height: 3 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { ProgressBar } from '../../components/ProgressBar';

// The bar is visible from the start, before the page reports any progress.
const MIN_FRACTION = 0.1;

/** `progress` is 0 to 1. */
export function PageProgress({ progress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (progress >= 1) return null;
  return (
    <ProgressBar
      label={t('links.loadingPage')}
      fraction={Math.max(MIN_FRACTION, progress)}
      style={[styles.track, { backgroundColor: colors.primaryContainer }]}
      fillStyle={[styles.fill, { backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: 0, left: 0, right: 0 },
  fill: { height: 3 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAdapters } from '../../hooks/useRuntime';
import { useTripSignal } from '../../hooks/useTripSignal';
import { SPACING } from '../../styles/tokens';

const ICONS_BY_SIGNAL = {
  locating: 'crosshairs-gps',
  weak: 'crosshairs-question',
  offRoute: 'map-marker-path',
  unavailable: 'crosshairs-off',
};

/** Says why the trip's progress may be behind. Shows nothing while the signal is good. */
export function TripSignalBanner() {
  const { t } = useTranslation();
  const { location, systemSettings } = useAdapters();
  const signal = useTripSignal();
  if (signal === 'good') return null;

  async function openSettings() {
    if ((await location.getPermission()) === 'disabled') systemSettings.openLocationSettings();
    else systemSettings.openAppSettings();
  }

  return (
    <>
      <Banner
        icon={ICONS_BY_SIGNAL[signal]}
        title={t(`trip.signals.${signal}.title`)}
        description={t(`trip.signals.${signal}.description`)}
        isFullBleed
      />
      {signal === 'unavailable' && (
        <Button
          label={t('permissions.openSettings')}
          icon="cog-outline"
          variant="tonal"
          isCompact
          style={styles.button}
          onPress={openSettings}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
});

import { useMutation } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useAdapters } from '../../hooks/useRuntime';
import { toastAtom } from '../../state/toast';
import { MAP_OVERLAY_SHADOW, RADIUS } from '../../styles/tokens';
import { IconButton } from '../IconButton';

export function LocationButton({ style, onLocate }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { location } = useAdapters();
  const setToast = useSetAtom(toastAtom);
  const { mutate: locateRider, isPending } = useMutation({
    mutationFn: () => location.getPosition(),
    networkMode: 'always',
    onSuccess: (position) => onLocate(position),
    onError: () => setToast({ messageKey: 'map.locationFailed' }),
  });
  return (
    <View style={[styles.surface, { backgroundColor: colors.surfaceRaised }, style]}>
      <IconButton
        icon={isPending ? 'crosshairs' : 'crosshairs-gps'}
        color={isPending ? 'onSurfaceVariant' : 'onSurface'}
        label={t('map.showLocation')}
        aria-busy={isPending}
        onPress={() => locateRider()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADIUS.pill, boxShadow: MAP_OVERLAY_SHADOW },
});

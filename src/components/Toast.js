import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { toastAtom } from '../state/toast';
import { RADIUS, SPACING } from '../styles/tokens';

const DURATION_MS = 4000;
// Below the top bar, because the bottom of each screen holds its main action.
const TOP_OFFSET = 72;

/** Shows and announces the value of toastAtom. Touches pass through it. */
export function Toast() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useAtom(toastAtom);
  const message = toast && t(toast.messageKey, toast.values);
  useAnnouncement(message);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, setToast]);

  if (!toast) return null;
  return (
    <View
      role="status"
      style={[styles.toast, { top: insets.top + TOP_OFFSET, backgroundColor: colors.banner }]}>
      <AppText weight="semibold" color="onBanner">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
});

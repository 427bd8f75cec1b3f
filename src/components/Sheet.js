import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useAdapters } from '../hooks/useRuntime';
import { isReduceMotionOnAtom } from '../state/device';
import { RADIUS, SPACING } from '../styles/tokens';

function SheetPanel({ title, titleRef, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.backdrop, { paddingTop: insets.top, backgroundColor: colors.backdrop }]}
      onAccessibilityEscape={onClose}>
      <Pressable aria-hidden tabIndex={-1} style={styles.dismissArea} onPress={onClose} />
      <View
        style={[
          styles.panel,
          { backgroundColor: colors.background, borderColor: colors.outlineVariant },
        ]}>
        <View style={styles.header}>
          {/* Focus needs a native view, and the ref of Paper's Text is not one. */}
          <View ref={titleRef} accessible role="heading" style={styles.title}>
            <AppText variant="title">{title}</AppText>
          </View>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          tabIndex={0}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

/** A modal panel at the bottom of the screen, for pickers and prompts. Render it to show it. */
export function Sheet({ title, onClose, children }) {
  const { screenReader } = useAdapters();
  const isReduceMotionOn = useAtomValue(isReduceMotionOnAtom);
  const titleRef = useRef(null);
  // A get-off alert opens from any screen, and a modal would cover it.
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isReduceMotionOn ? 'none' : 'fade'}
      onShow={() => titleRef.current && screenReader.focus(titleRef.current)}
      onRequestClose={onClose}>
      {/* A modal is its own window, so it measures its own insets. */}
      <SafeAreaProvider>
        <SheetPanel title={title} titleRef={titleRef} onClose={onClose}>
          {children}
        </SheetPanel>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  dismissArea: { flexGrow: 1, minHeight: SPACING.xl },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  title: { flex: 1, paddingHorizontal: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});

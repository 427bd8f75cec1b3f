import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../../styles/tokens';

const ICONS_BY_TONE = { error: 'alert-circle', warning: 'information' };

/** Shows and announces `text`. `tone` is "error" or "warning". */
export function FormMessage({ tone, text }) {
  const { colors } = useTheme();
  useAnnouncement(text);
  return (
    <View
      accessible
      role="alert"
      style={[styles.message, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={ICONS_BY_TONE[tone]} size={20} color={tone} />
      <AppText variant="footnote" weight="semibold" color={tone}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
});

import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { joinPhrases } from '../locales/languages';
import { RADIUS, SPACING } from '../styles/tokens';

/** A status that is announced when it appears. `isFullBleed` squares its corners. */
export function Banner({ icon, title, description, isFullBleed }) {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  const label = joinPhrases(i18n, [title, description]);
  useAnnouncement(useIsFocused() ? label : null);
  return (
    <View
      accessible
      role="alert"
      aria-label={label}
      style={[styles.banner, !isFullBleed && styles.rounded, { backgroundColor: colors.banner }]}>
      <Icon name={icon} size={20} color="onBanner" />
      <View style={styles.text}>
        <AppText weight="bold" color="onBanner">
          {title}
        </AppText>
        <AppText variant="footnote" color="onBanner">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  rounded: { borderRadius: RADIUS.tile },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ScreenTitle } from '../../components/ScreenTitle';
import { LANGUAGES, localizeField } from '../../locales/languages';
import { SPACING } from '../../styles/tokens';

/** Shows the name in both languages, as the sign at the stop does. */
export function StopHeading({ stop, action }) {
  const { language } = useTranslation().i18n;
  const otherLanguage = LANGUAGES.find((candidate) => candidate !== language);
  const name = localizeField(stop, 'name', language);
  const otherName = localizeField(stop, 'name', otherLanguage);
  return (
    <View style={styles.heading}>
      <ScreenTitle>{name}</ScreenTitle>
      <View style={styles.row}>
        {otherName !== name && (
          <AppText
            accessibilityLanguage={otherLanguage}
            color="onSurfaceVariant"
            style={styles.otherName}>
            {otherName}
          </AppText>
        )}
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  otherName: { paddingHorizontal: SPACING.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { joinPhrases } from '../locales/languages';
import { SPACING } from '../styles/tokens';

/** With `onPress` the whole row is one control, and `trailing` defaults to a chevron. */
export function ListRow({
  leading,
  title,
  titleColor,
  description,
  trailing,
  onPress,
  ...rowProps
}) {
  const { i18n } = useTranslation();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {Boolean(description) && (
          <AppText variant="footnote" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...rowProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={joinPhrases(i18n, [title, description])}
      style={styles.row}
      onPress={onPress}
      {...rowProps}>
      {content}
      {trailing === undefined && <Icon name="chevron-right" color="onSurfaceVariant" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { joinPhrases } from '../locales/languages';
import { SPACING } from '../styles/tokens';

/**
 * With `onPress` the whole row is one control, and `trailing` defaults to a chevron. `badge` moves
 * below the text when the two do not fit side by side.
 */
export function ListRow({
  leading,
  title,
  titleColor,
  description,
  badge,
  trailing,
  isCompact,
  onPress,
  ...rowProps
}) {
  const { i18n } = useTranslation();
  const rowStyle = [styles.row, isCompact && styles.compact];
  const content = (
    <>
      {leading}
      <View style={styles.body}>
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
        {badge}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={rowStyle} {...rowProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={joinPhrases(i18n, [title, description])}
      style={rowStyle}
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
  compact: { minHeight: 48, paddingVertical: SPACING.sm },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  text: { flexGrow: 1, maxWidth: '100%' },
});

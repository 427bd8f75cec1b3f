import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AlertDetails } from './AlertDetails';
import { useLocalize } from '../../hooks/useLocalize';
import { joinPhrases } from '../../locales/languages';
import { RADIUS, SPACING } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';

// A long title must not push the times off the screen. The sheet has the full text.
const MAX_TITLE_LINES = 4;

/** Names the first of `alerts`, and opens all of them in a sheet. */
export function AlertSummary({ alerts, style }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const localize = useLocalize();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = localize(alerts[0], 'title');
  const otherAlertsText = alerts.length > 1 && t('alerts.more', { count: alerts.length - 1 });
  return (
    <>
      <Touchable
        aria-label={joinPhrases(i18n, [t('alerts.label', { title }), otherAlertsText])}
        style={[styles.row, { backgroundColor: colors.warningContainer }, style]}
        onPress={() => setIsSheetOpen(true)}>
        <Icon name="alert" size={20} color="warning" />
        <View style={styles.text}>
          <AppText variant="footnote" weight="bold" color="warning" numberOfLines={MAX_TITLE_LINES}>
            {title}
          </AppText>
          {otherAlertsText && (
            <AppText variant="footnote" color="warning">
              {otherAlertsText}
            </AppText>
          )}
        </View>
        <Icon name="chevron-right" size={20} color="warning" />
      </Touchable>
      {isSheetOpen && (
        <Sheet
          title={t('alerts.title', { count: alerts.length })}
          onClose={() => setIsSheetOpen(false)}>
          {alerts.map((alert) => (
            <AlertDetails key={alert.id} alert={alert} />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
  text: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReminderRow } from './ReminderRow';
import { Button } from '../../components/Button';
import { joinPhrases } from '../../locales/languages';

// The button moves to its own line when it would leave the summary less than this.
const MIN_SUMMARY_WIDTH = 220;

export function PastReminderRow({ reminder, summary }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ReminderRow reminderId={reminder.id} summary={summary} isPast />
      </View>
      {summary.route && (
        <Button
          label={t('reminders.useAgain')}
          aria-label={joinPhrases(i18n, [t('reminders.useAgain'), summary.title])}
          variant="text"
          isCompact
          onPress={() =>
            navigation.navigate('ReminderSetup', { reminderId: reminder.id, isCopy: true })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  summary: { flexGrow: 1, flexBasis: MIN_SUMMARY_WIDTH },
});

import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { ActiveReminderCard } from './ActiveReminderCard';
import { NotificationsOffNotice } from './NotificationsOffNotice';
import { PastReminderRow } from './PastReminderRow';
import { summarizeReminder } from './reminderSummary';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SectionHeading } from '../../components/SectionHeading';
import { useNetwork } from '../../hooks/useNetwork';
import { useToday } from '../../hooks/useToday';
import { activeRemindersAtom, pastRemindersAtom } from '../../state/trip';

export function RemindersScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const network = useNetwork();
  const today = useToday();
  const getSummary = (fields) => summarizeReminder({ i18n, network, today, ...fields });
  const activeReminders = useAtomValue(activeRemindersAtom);
  const pastReminders = useAtomValue(pastRemindersAtom);
  const isEmpty = activeReminders.length === 0 && pastReminders.length === 0;
  const addButtonProps = {
    icon: 'plus',
    label: t('reminderSetup.newTitle'),
    onPress: () => navigation.navigate('ReminderSetup'),
  };
  return (
    <Screen>
      <View style={styles.heading}>
        <ScreenTitle>{t('common.tabs.Reminders')}</ScreenTitle>
        {!isEmpty && (
          <IconButton
            color="primary"
            style={{ backgroundColor: colors.primaryContainer }}
            {...addButtonProps}
          />
        )}
      </View>
      {isEmpty && (
        <EmptyState
          icon="bell"
          title={t('reminders.empty')}
          description={t('reminders.emptyDescription')}>
          <Button {...addButtonProps} />
        </EmptyState>
      )}
      {activeReminders.length > 0 && (
        <>
          <NotificationsOffNotice />
          <SectionHeading>{t('reminders.active')}</SectionHeading>
        </>
      )}
      {activeReminders.map((reminder) => (
        <ActiveReminderCard
          key={reminder.id}
          reminder={reminder}
          summary={getSummary({ reminder })}
        />
      ))}
      {pastReminders.length > 0 && (
        <>
          <SectionHeading>{t('reminders.past')}</SectionHeading>
          <Card>
            {pastReminders.map((reminder) => (
              <PastReminderRow
                key={reminder.id}
                reminder={reminder}
                summary={getSummary({ reminder, isPast: true })}
              />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useReminderChanges } from '../../hooks/useReminderChanges';

export function ReminderActions({ reminderId, title, isPast, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cancelReminder, deleteReminder } = useReminderChanges();
  const editReminder = () => navigation.navigate('ReminderSetup', { reminderId });

  function runAction(action) {
    onClose();
    action(reminderId);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        <ListRow
          leading={<IconTile icon="pencil-outline" />}
          title={t('reminders.edit')}
          onPress={() => runAction(editReminder)}
        />
        {!isPast && (
          <ListRow
            leading={<IconTile icon="bell-off-outline" tone="warning" />}
            title={t('reminders.cancel')}
            description={t('reminders.cancelDescription')}
            trailing={null}
            onPress={() => runAction(cancelReminder)}
          />
        )}
        <ListRow
          leading={<IconTile icon="delete-outline" tone="error" />}
          title={t('reminders.delete')}
          titleColor="error"
          trailing={null}
          onPress={() => runAction(deleteReminder)}
        />
      </Card>
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReminderRow } from './ReminderRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StartTripButton } from '../../components/TripStart/StartTripButton';
import { SPACING } from '../../styles/tokens';

function TripButton({ reminder, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (reminder.state === 'scheduled') {
    return <StartTripButton reminderId={reminder.id} reminderTitle={title} style={styles.button} />;
  }
  return (
    <Button
      label={t('trip.view')}
      icon="navigation-variant"
      variant="tonal"
      isCompact
      style={styles.button}
      onPress={() => navigation.navigate('ActiveTrip')}
    />
  );
}

export function ActiveReminderCard({ reminder, summary }) {
  return (
    <Card>
      <View>
        <ReminderRow reminderId={reminder.id} summary={summary} />
        {reminder.type === 'getoff' && <TripButton reminder={reminder} title={summary.title} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
});

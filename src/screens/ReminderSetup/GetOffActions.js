import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { useLocalize } from '../../hooks/useLocalize';
import { useNetwork } from '../../hooks/useNetwork';
import { getRide, getRideStop, isAlertImmediate } from '../../reminders/ride';
import { SPACING } from '../../styles/tokens';

function AlertStop({ draft }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const network = useNetwork();
  const ride = getRide(network, draft);
  if (!ride) return null;

  const stop = getRideStop(network, ride, ride.alertIndex);
  const messageKey = isAlertImmediate(network, ride) ? 'immediateAlertAt' : 'alertAt';
  return (
    <View style={styles.alertStop}>
      <Icon name="bell-ring" size={18} color="primary" />
      <AppText variant="footnote" weight="semibold">
        {t(`reminderSetup.${messageKey}`, { stop: localize(stop, 'name') })}
      </AppText>
    </View>
  );
}

export function GetOffActions({ draft, isDisabled, onSave, onSaveAndStart }) {
  const { t } = useTranslation();
  return (
    <>
      <AlertStop draft={draft} />
      <View style={styles.buttons}>
        <Button
          label={t('reminderSetup.save')}
          variant="tonal"
          disabled={isDisabled}
          style={styles.button}
          onPress={onSave}
        />
        <Button
          label={t('reminderSetup.saveAndStart')}
          disabled={isDisabled}
          style={styles.button}
          onPress={onSaveAndStart}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  alertStop: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeNotifyTime } from './setupText';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useClockValue } from '../../hooks/useClockValue';
import { useNetwork } from '../../hooks/useNetwork';
import { joinPhrases } from '../../locales/languages';
import { SPACING } from '../../styles/tokens';

const UNKNOWN_TIME = '--:--';

function NotifyTime({ draft }) {
  const { t, i18n } = useTranslation();
  const { timetables } = useNetwork();
  const notifyTime = useClockValue((nowMs) =>
    describeNotifyTime({ i18n, timetables, draft, nowMs })
  );
  const { clockTime = UNKNOWN_TIME, wait, isPast } = notifyTime ?? {};
  const timeColor = isPast ? 'error' : 'onSurface';
  return (
    <View
      accessible
      aria-hidden={!notifyTime}
      aria-label={joinPhrases(i18n, [t('reminders.leaveAt', { time: clockTime }), wait])}
      style={styles.notifyTime}>
      <AppText variant="footnote" color="onSurfaceVariant">
        {t('reminderSetup.leaveAt')}
      </AppText>
      <View style={styles.time}>
        <AppText variant="figure" color={notifyTime ? timeColor : 'onSurfaceVariant'} isTabular>
          {clockTime}
        </AppText>
        <AppText color={isPast ? 'error' : 'onSurfaceVariant'}>{wait}</AppText>
      </View>
    </View>
  );
}

export function ArrivalActions({ draft, isDisabled, onSave }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <NotifyTime draft={draft} />
      <Button
        label={t('reminderSetup.save')}
        disabled={isDisabled}
        style={styles.button}
        onPress={onSave}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  notifyTime: { flex: 5 },
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  button: { flex: 3 },
});

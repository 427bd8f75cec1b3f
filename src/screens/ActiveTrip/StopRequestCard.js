import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRuntime } from '../../hooks/useRuntime';
import { RADIUS, SPACING } from '../../styles/tokens';

function CallOut({ instruction }) {
  const { t } = useTranslation();
  const { reminders } = useRuntime();
  const [speechStatus, setSpeechStatus] = useState(null);
  const errorMessage = speechStatus === 'noVoice' ? t('trip.noCantoneseVoice') : null;
  useAnnouncement(errorMessage);

  async function speakCallOut() {
    const { status } = await reminders.speakCallOut();
    setSpeechStatus(status);
  }

  return (
    <>
      <AppText color="onSurfaceVariant" isCentered>
        {instruction}
      </AppText>
      <AppText accessibilityLanguage="zh-HK" variant="display" isCentered style={styles.phrase}>
        {t('notifications.callOutPhrase')}
      </AppText>
      <AppText variant="headline" weight="regular" color="onSurfaceVariant" isCentered>
        {t('trip.callOutPronunciation')}
      </AppText>
      <Button
        label={t('trip.sayIt')}
        icon="volume-high"
        variant="tonal"
        isCompact
        style={styles.button}
        onPress={speakCallOut}
      />
      {errorMessage && (
        <AppText variant="footnote" color="error" isCentered>
          {errorMessage}
        </AppText>
      )}
    </>
  );
}

function Bell({ instruction }) {
  const { t } = useTranslation();
  return (
    <>
      <IconTile icon="gesture-tap-button" tone="error" />
      <AppText variant="figure" isCentered>
        {t('trip.pressBell')}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered>
        {instruction}
      </AppText>
    </>
  );
}

/** Says how and when to ask the driver of a "minibus" or a "bus" to stop. */
export function StopRequestCard({ mode, isStopNext }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Request = mode === 'minibus' ? CallOut : Bell;
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <Request instruction={t(`trip.stopRequest.${mode}.${isStopNext ? 'now' : 'later'}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.panel,
  },
  // The largest size at which the phrase fits on one line of a 320 pt screen.
  phrase: { fontSize: 42, lineHeight: 56 },
  button: { marginTop: SPACING.sm },
});

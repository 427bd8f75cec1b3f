import { giveAlert } from './giveAlert';
import { requireNotifications } from './permissions';
import { hasOpenedExactAlarmSettingsAtom } from '../state/reminders';

const TEST_ALERT_ID = 'test-alert';
const CALL_OUT_LANGUAGE = 'zh-Hant';

export async function sendTestAlert(context) {
  const { adapters, i18n } = context;
  const refusal = await requireNotifications(adapters);
  if (refusal) return { status: refusal };
  await giveAlert(context, TEST_ALERT_ID, {
    title: i18n.t('notifications.test.title'),
    body: i18n.t('notifications.test.body'),
  });
}

/** The phrase is for the driver, so it is always Cantonese and bypasses the screen reader. */
export async function speakCallOut({ adapters: { speech }, i18n }) {
  if (!(await speech.hasVoice(CALL_OUT_LANGUAGE))) return { status: 'noVoice' };
  await speech.speak(i18n.t('notifications.callOutPhrase'), CALL_OUT_LANGUAGE);
}

export async function openExactAlarmSettings({ adapters, store }) {
  await adapters.notifications.openExactAlarmSettings();
  await store.set(hasOpenedExactAlarmSettingsAtom, true);
}

import { useNavigation } from '@react-navigation/native';
import { formatCampusTime } from '@yau-lok/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { isPermissionRefusal } from '../../components/PermissionPrompt';
import { useTripStart } from '../../components/TripStart/useTripStart';
import { useSendDiagnosticEvent } from '../../diagnostics/useSendDiagnosticEvent';
import { useNetwork } from '../../hooks/useNetwork';
import { useRuntime } from '../../hooks/useRuntime';
import { toastAtom } from '../../state/toast';

const EDITING = { step: 'editing' };

/**
 * Saves a draft and leaves the screen. `step` is "editing", "saving", "permission" or
 * "exactAlarms", and `refusal` is the status of a refused save. SavePrompts shows the last two.
 */
export function useReminderSave() {
  const navigation = useNavigation();
  const { reminders, store } = useRuntime();
  const { timetables } = useNetwork();
  const sendDiagnosticEvent = useSendDiagnosticEvent();
  const [{ step, refusal, refusedRequest }, setState] = useState(EDITING);
  const tripStart = useTripStart({
    onStarted: () => navigation.isFocused() && navigation.replace('ActiveTrip'),
    onAborted: closeForm,
  });

  // The rider can leave during a save, and goBack would then close another screen.
  function closeForm() {
    if (navigation.isFocused()) navigation.goBack();
  }

  function showConfirmation({ type, notifyAt }) {
    const time = notifyAt && formatCampusTime(timetables, Date.parse(notifyAt));
    store.set(toastAtom, { messageKey: `reminderSetup.saved.${type}`, values: { time } });
  }

  async function saveDraft({ draft, shouldStartTrip }) {
    Keyboard.dismiss();
    setState({ step: 'saving' });
    const { status, reminder, shouldOfferExactAlarms } = await reminders.saveReminder(draft);
    if (status !== 'saved') {
      const nextStep = isPermissionRefusal(status) ? 'permission' : 'editing';
      setState({ step: nextStep, refusal: status, refusedRequest: { draft, shouldStartTrip } });
      return;
    }

    sendDiagnosticEvent('reminder_saved', { type: reminder.type });
    if (shouldStartTrip) {
      await tripStart.startTrip(reminder.id);
    } else if (shouldOfferExactAlarms) {
      setState({ step: 'exactAlarms' });
    } else {
      showConfirmation(reminder);
      closeForm();
    }
  }

  return {
    step,
    refusal,
    tripStart,
    saveDraft,
    // The form's current draft has no arrival while its times reload after a visit to settings.
    retrySave: () => saveDraft(refusedRequest),
    resumeEditing: () => setState(EDITING),
  };
}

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
 * Saves `draft` and leaves the screen. `step` is "editing", "saving", "permission" or
 * "exactAlarms", and `refusal` is the status of a refused save. SavePrompts shows the last two.
 */
export function useReminderSave(draft) {
  const navigation = useNavigation();
  const { reminders, store } = useRuntime();
  const { timetables } = useNetwork();
  const sendDiagnosticEvent = useSendDiagnosticEvent();
  const [{ step, refusal, shouldStartTrip }, setState] = useState(EDITING);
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

  async function saveDraft(options = {}) {
    Keyboard.dismiss();
    setState({ step: 'saving' });
    const { status, reminder, shouldOfferExactAlarms } = await reminders.saveReminder(draft);
    if (status !== 'saved') {
      const nextStep = isPermissionRefusal(status) ? 'permission' : 'editing';
      setState({ ...options, step: nextStep, refusal: status });
      return;
    }

    sendDiagnosticEvent('reminder_saved', { type: reminder.type });
    if (options.shouldStartTrip) {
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
    retrySave: () => saveDraft({ shouldStartTrip }),
    resumeEditing: () => setState(EDITING),
  };
}

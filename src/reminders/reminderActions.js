import { randomUUID } from 'expo-crypto';

import { applyTransition, commitTransition } from './applyTransition';
import { createReminder } from './createReminder';
import { findDuplicate, validateDraft } from './drafts';
import { requireNotifications, requireTripPermissions } from './permissions';
import { scheduleNotification } from './reconcileNotifications';
import {
  EMPTY_STATE,
  markCancelled,
  removeReminder,
  updateTargets,
  upsertReminder,
} from './transitions';
import { getNowMs } from '../state/clock';
import { networkAtom } from '../state/network';
import { hasOpenedExactAlarmSettingsAtom } from '../state/reminders';
import { activeRemindersAtom } from '../state/trip';

function getDraftRefusal(store, draft) {
  return validateDraft({
    draft,
    network: store.get(networkAtom),
    activeReminders: store.get(activeRemindersAtom),
    nowMs: getNowMs(store),
  });
}

async function storeDraft(context, draft) {
  const { adapters, store } = context;
  // The arrival can have come too close while a permission prompt was open.
  const refusal = getDraftRefusal(store, draft);
  if (refusal) return { status: refusal };

  // Reusing the id replaces the earlier notification in one step.
  const duplicateId = findDuplicate(store.get(activeRemindersAtom), draft)?.id;
  const reminder = createReminder(draft, draft.id ?? duplicateId ?? randomUUID(), getNowMs(store));
  const isArrival = reminder.type === 'arrival';
  if (isArrival) reminder.alarmAt = await scheduleNotification(context, reminder);
  await commitTransition(store, (state) => upsertReminder(state, reminder, duplicateId));

  const shouldOfferExactAlarms =
    isArrival &&
    adapters.notifications.hasExactAlarmSetting &&
    !store.get(hasOpenedExactAlarmSettingsAtom);
  return { status: 'saved', reminder, shouldOfferExactAlarms };
}

export async function saveReminder(context, draft) {
  const { adapters, store, runExclusive } = context;
  const requirePermissions =
    draft.type === 'arrival' ? requireNotifications : requireTripPermissions;
  const refusal = getDraftRefusal(store, draft) ?? (await requirePermissions(adapters));
  return refusal ? { status: refusal } : runExclusive(() => storeDraft(context, draft));
}

export function cancelReminder({ adapters, store, runExclusive }, id) {
  return runExclusive(async () => {
    await adapters.notifications.cancel(id);
    await commitTransition(store, (state) => markCancelled(state, id, getNowMs(store)));
  });
}

export function deleteReminder({ adapters, store, runExclusive }, id) {
  return runExclusive(async () => {
    await adapters.notifications.cancel(id);
    await commitTransition(store, (state) => removeReminder(state, id));
  });
}

export function clearReminders({ adapters, store, runExclusive }) {
  return runExclusive(async () => {
    await adapters.notifications.clearAll();
    await commitTransition(store, () => EMPTY_STATE);
  });
}

/** Moves each scheduled arrival reminder with its target among `arrivals`. */
export function followArrivals({ store, runExclusive }, arrivals) {
  return runExclusive(async () => {
    await applyTransition(store, (state) => updateTargets(state, arrivals));
  });
}

import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormMessage } from './FormMessage';
import { findDuplicate, MAX_ACTIVE_REMINDERS } from '../../reminders/drafts';
import { activeRemindersAtom } from '../../state/trip';

/** Leaves out the form's own reminder, which is active from Save until the screen closes. */
function useOtherActiveReminders(editedId) {
  const activeReminders = useAtomValue(activeRemindersAtom);
  const [initialIds] = useState(() => activeReminders.map(({ id }) => id));
  return activeReminders.filter(({ id }) => id !== editedId && initialIds.includes(id));
}

function getMessageKey({ draft, refusal, otherReminders }) {
  if (refusal) return `reminderSetup.errors.${refusal}`;
  if (findDuplicate(otherReminders, draft)) return 'reminderSetup.duplicate';
  return otherReminders.length < MAX_ACTIVE_REMINDERS ? null : 'reminderSetup.limit';
}

/** Shows why Save was refused. Before that, warns of a replacement or of the limit. */
export function DraftNotice({ draft, refusal }) {
  const { t } = useTranslation();
  const otherReminders = useOtherActiveReminders(draft.id);
  const messageKey = getMessageKey({ draft, refusal, otherReminders });
  if (!messageKey) return null;
  return (
    <FormMessage
      tone={refusal ? 'error' : 'warning'}
      text={t(messageKey, { maxCount: MAX_ACTIVE_REMINDERS })}
    />
  );
}

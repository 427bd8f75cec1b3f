import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormMessage } from './FormMessage';
import { findDuplicate, isLimitReached, MAX_ACTIVE_REMINDERS } from '../../reminders/drafts';
import { activeRemindersAtom, tripAtom } from '../../state/trip';

/** Ignores the reminder and the trip that the form creates, which exist before it has closed. */
function useWarningKey(draft) {
  const store = useStore();
  const activeReminders = useAtomValue(activeRemindersAtom);
  const [initialIds] = useState(() => activeReminders.map(({ id }) => id));
  const [initialTrip] = useState(() => store.get(tripAtom));
  const earlierReminders = activeReminders.filter(({ id }) => initialIds.includes(id));
  const duplicate = findDuplicate(earlierReminders, draft);

  if (initialTrip && [draft.id, duplicate?.id].includes(initialTrip.reminderId)) {
    return 'reminderSetup.endsTrip';
  }
  if (duplicate) return 'reminderSetup.duplicate';
  return isLimitReached(earlierReminders, draft) ? 'reminderSetup.limit' : null;
}

/** Shows why Save was refused. Before that, warns of a replacement or of the limit. */
export function DraftNotice({ draft, refusal }) {
  const { t } = useTranslation();
  const warningKey = useWarningKey(draft);
  const messageKey = refusal ? `reminderSetup.errors.${refusal}` : warningKey;
  if (!messageKey) return null;
  return (
    <FormMessage
      tone={refusal ? 'error' : 'warning'}
      text={t(messageKey, { maxCount: MAX_ACTIVE_REMINDERS })}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { summarizeReminder } from './reminderSummary';
import { useClockValue } from '../../hooks/useClockValue';
import { useNetwork } from '../../hooks/useNetwork';

export function useReminderSummary({ reminder, isPast }) {
  const { i18n } = useTranslation();
  const network = useNetwork();
  return useClockValue((nowMs) => summarizeReminder({ i18n, network, reminder, isPast, nowMs }));
}

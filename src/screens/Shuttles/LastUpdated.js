import { getCampusDate } from '@yau-lok/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { useNetwork } from '../../hooks/useNetwork';
import { formatDate } from '../../locales/dates';

export function LastUpdated({ services }) {
  const { t, i18n } = useTranslation();
  const { timetables } = useNetwork();
  const updatedAtMs = Math.max(...services.map(({ updatedAt }) => Date.parse(updatedAt)));
  const date = formatDate(i18n, getCampusDate(timetables, updatedAtMs), 'withYear');
  return (
    <AppText variant="footnote" color="onSurfaceVariant" isCentered>
      {t('shuttles.updated', { date })}
    </AppText>
  );
}

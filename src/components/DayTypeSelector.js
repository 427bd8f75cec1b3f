import { DAY_TYPES } from '@yau-lok/domain';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from './ChoiceChips';

export function DayTypeSelector({ value, onChange }) {
  const { t } = useTranslation();
  const options = DAY_TYPES.map((dayType) => ({
    value: dayType,
    label: t(`common.dayTypes.${dayType}`),
  }));
  return (
    <ChoiceChips label={t('common.day')} options={options} value={value} onChange={onChange} />
  );
}

import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '../../components/ChoiceChips';
import { SectionHeading } from '../../components/SectionHeading';
import { STOPS_BEFORE_OPTIONS } from '../../reminders/drafts';

export function StopsBeforeField({ value, onChange }) {
  const { t } = useTranslation();
  const label = t('reminderSetup.alertMe');
  const options = STOPS_BEFORE_OPTIONS.map((count) => ({
    value: count,
    label: t('reminderSetup.stopsBefore', { count }),
  }));
  return (
    <>
      <SectionHeading>{label}</SectionHeading>
      <ChoiceChips label={label} options={options} value={value} onChange={onChange} />
    </>
  );
}

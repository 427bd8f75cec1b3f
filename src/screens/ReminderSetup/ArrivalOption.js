import { useTranslation } from 'react-i18next';

import { describeArrivalOption } from './setupText';
import { RadioRow } from '../../components/RadioRow';
import { SourceBadge } from '../../components/SourceBadge';
import { useClockValue } from '../../hooks/useClockValue';
import { useNetwork } from '../../hooks/useNetwork';

export function ArrivalOption({ arrival, walkMinutes, ...rowProps }) {
  const { i18n } = useTranslation();
  const { timetables } = useNetwork();
  const { clockTime, description, label, source } = useClockValue((nowMs) =>
    describeArrivalOption({ i18n, timetables, arrival, walkMinutes, nowMs })
  );
  return (
    <RadioRow
      aria-label={label}
      title={clockTime}
      description={description}
      badge={<SourceBadge source={source} />}
      {...rowProps}
    />
  );
}

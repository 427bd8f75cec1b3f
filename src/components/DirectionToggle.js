import { useTranslation } from 'react-i18next';

import { SegmentedControl } from './SegmentedControl';
import { describeDirection } from '../arrivals/arrivalText';

/** Calls `onChange(directionId)`. `palette` is that of SegmentedControl. */
export function DirectionToggle({ visit, palette, onChange }) {
  const { t, i18n } = useTranslation();
  return (
    <SegmentedControl
      label={t('routeMap.direction')}
      options={visit.route.directions.map((direction) => ({
        value: direction.id,
        label: describeDirection(i18n, direction),
      }))}
      value={visit.direction.id}
      palette={palette}
      onChange={onChange}
    />
  );
}

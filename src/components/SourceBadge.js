import { useTranslation } from 'react-i18next';

import { IconCaption } from './IconCaption';

const STYLES_BY_SOURCE = {
  estimated: { icon: 'access-point', color: 'primary' },
  scheduled: { icon: 'clock-outline', color: 'onSurfaceVariant' },
};

/** Says whether a time is "estimated" or "scheduled". */
export function SourceBadge({ source }) {
  const { t } = useTranslation();
  return <IconCaption {...STYLES_BY_SOURCE[source]}>{t(`arrivals.${source}`)}</IconCaption>;
}

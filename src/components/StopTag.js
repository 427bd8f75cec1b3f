import { useTranslation } from 'react-i18next';

import { IconCaption } from './IconCaption';

const STYLES_BY_KIND = {
  board: { icon: 'walk', color: 'onSurfaceVariant' },
  alert: { icon: 'bell-ring', color: 'primary' },
  alight: { icon: 'flag-checkered', color: 'onSurface' },
};

/** Marks a stop of a ride. `kind` is "board", "alert" or "alight". */
export function StopTag({ kind }) {
  const { t } = useTranslation();
  return <IconCaption {...STYLES_BY_KIND[kind]}>{t(`trip.stopTags.${kind}`)}</IconCaption>;
}

import { useTranslation } from 'react-i18next';

import { RadioRow } from './RadioRow';
import { StopTag } from './StopTag';
import { useLocalize } from '../hooks/useLocalize';
import { joinPhrases } from '../locales/languages';

export function StopOption({ stop, tagKind, ...rowProps }) {
  const { t, i18n } = useTranslation();
  const localize = useLocalize();
  const name = localize(stop, 'name');
  return (
    <RadioRow
      aria-label={joinPhrases(i18n, [name, tagKind && t(`trip.stopTags.${tagKind}`)])}
      title={name}
      badge={tagKind && <StopTag kind={tagKind} />}
      isCompact
      {...rowProps}
    />
  );
}

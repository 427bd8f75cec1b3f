import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { Browser } from './Browser';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { linksAtom } from '../../state/content';

/** Takes a `linkId` and never a URL, so it opens only what the editor has published. */
export function BrowserScreen({ route: { params } }) {
  const { t } = useTranslation();
  const link = useAtomValue(linksAtom)?.find(({ id }) => id === params.linkId);
  if (link) return <Browser link={link} />;
  return (
    <Screen header={<TitleBar title={t('links.title')} />}>
      <EmptyState
        icon="link-variant-off"
        title={t('links.removed.title')}
        description={t('links.removed.description')}
      />
    </Screen>
  );
}

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useOpenExternalUrl } from '../../hooks/useOpenExternalUrl';

export function AttributionRow({ attribution: { name, url } }) {
  const openExternalUrl = useOpenExternalUrl();
  if (!url) return <ListRow title={name} />;
  return (
    <ListRow
      role="link"
      title={name}
      description={url.replace(/^https?:\/\//, '')}
      trailing={<Icon name="open-in-new" size={20} color="onSurfaceVariant" />}
      onPress={() => openExternalUrl(url)}
    />
  );
}

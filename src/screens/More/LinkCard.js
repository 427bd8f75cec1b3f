import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useLocalize } from '../../hooks/useLocalize';

const DEFAULT_GLYPH = 'link-variant';
const GLYPHS_BY_ICON = {
  train: 'train',
  bus: 'bus-double-decker',
  shuttle: 'bus-clock',
  weather: 'weather-hurricane',
};

export function LinkCard({ link, onPress }) {
  const localize = useLocalize();
  return (
    <Card>
      <ListRow
        role="link"
        leading={<IconTile icon={GLYPHS_BY_ICON[link.icon] ?? DEFAULT_GLYPH} />}
        title={localize(link, 'title')}
        description={localize(link, 'description')}
        onPress={onPress}
      />
    </Card>
  );
}

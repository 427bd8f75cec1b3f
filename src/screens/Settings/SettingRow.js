import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

/** `name` is the key under "settings" in the locale files that has the row's texts. */
export function SettingRow({ name, icon, tone, description, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={t(`settings.${name}.title`)}
      titleColor={tone}
      description={description ?? t(`settings.${name}.description`)}
      {...rowProps}
    />
  );
}

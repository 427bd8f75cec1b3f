import { useTranslation } from 'react-i18next';

import { AppIdentity } from './AppIdentity';
import { AttributionRow } from './AttributionRow';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { TitleBar } from '../../components/TitleBar';
import { useNetwork } from '../../hooks/useNetwork';

const ICONS_BY_PRIVACY_TOPIC = {
  account: 'cellphone-lock',
  location: 'map-marker-outline',
  requests: 'eye-off-outline',
  diagnostics: 'chart-box-outline',
};

export function AboutScreen() {
  const { t } = useTranslation();
  const { attributions } = useNetwork().timetables;
  return (
    <Screen header={<TitleBar title={t('about.title')} />}>
      <AppIdentity />
      <Card>
        <ListRow
          accessible
          leading={<IconTile icon="information-outline" tone="warning" />}
          title={t('about.unofficial.title')}
          description={t('about.unofficial.description')}
        />
      </Card>

      <SectionHeading>{t('about.privacy.title')}</SectionHeading>
      <Card>
        {Object.entries(ICONS_BY_PRIVACY_TOPIC).map(([topic, icon]) => (
          <ListRow
            key={topic}
            accessible
            leading={<IconTile icon={icon} />}
            title={t(`about.privacy.${topic}.title`)}
            description={t(`about.privacy.${topic}.description`)}
          />
        ))}
      </Card>

      {attributions.length > 0 && (
        <>
          <SectionHeading>{t('about.credits')}</SectionHeading>
          <Card>
            {attributions.map((attribution, index) => (
              <AttributionRow key={index} attribution={attribution} />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}

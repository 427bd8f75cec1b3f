import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShuttleCard } from './ShuttleCard';
import { SectionHeading } from '../../components/SectionHeading';
import { useLocalize } from '../../hooks/useLocalize';
import { SPACING } from '../../styles/tokens';

/** The `schedules` of one origin. `services` are all those of the same kind. */
export function OriginSection({ schedules, services }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  return (
    <View style={styles.section}>
      <SectionHeading>
        {t('shuttles.fromOrigin', { origin: localize(schedules[0].service, 'origin') })}
      </SectionHeading>
      {schedules.map((schedule) => (
        <ShuttleCard key={schedule.service.id} schedule={schedule} services={services} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BarFrame } from './BarFrame';
import { BarText } from './BarText';
import { joinPhrases } from '../../locales/languages';
import { Icon } from '../Icon';

/** A bar that opens Active Trip. */
export function OpenTripBar({ leading, title, description, color, backgroundColor }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  return (
    <BarFrame
      aria-label={joinPhrases(i18n, [title, description])}
      accessibilityHint={t('trip.opensTrip')}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={description}
      backgroundColor={backgroundColor}
      onPress={() => navigation.navigate('ActiveTrip', undefined, { pop: true })}>
      {leading}
      <BarText title={title} description={description} color={color} />
      <Icon name="chevron-up" color={color} />
    </BarFrame>
  );
}

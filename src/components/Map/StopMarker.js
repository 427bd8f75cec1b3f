import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLocalize } from '../../hooks/useLocalize';
import { useAdapters } from '../../hooks/useRuntime';
import { MIN_TARGET_SIZE } from '../../styles/tokens';

const SIZE = { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE };

/** Opens Stop Detail, with the optional `params`. `children` is the stop's symbol. */
export function StopMarker({ stop, params, children }) {
  const { Marker } = useAdapters().map;
  const { t } = useTranslation();
  const localize = useLocalize();
  const navigation = useNavigation();
  return (
    <Marker
      position={stop}
      size={SIZE}
      label={t('map.stopMarker', { stop: localize(stop, 'name') })}
      onPress={() => navigation.navigate('StopDetail', { ...params, stopId: stop.id })}>
      {children}
    </Marker>
  );
}

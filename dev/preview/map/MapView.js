import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { LocationDot } from './LocationDot.js';
import { Polyline } from './Polyline.js';
import { CameraContext } from './camera.js';
import { useCamera } from './useCamera.js';
import { useNetwork } from '../../../src/hooks/useNetwork.js';

const ROAD_WIDTH = 9;

/** There are no tiles, so the network's own shapes stand for the roads. */
export function MapView({ region, padding, showsUserLocation, children }) {
  const { colors } = useTheme();
  const { directionsById } = useNetwork();
  const { camera, viewProps } = useCamera(region, padding);
  return (
    <View testID="map" style={[StyleSheet.absoluteFill, styles.map]} {...viewProps}>
      {camera && (
        <CameraContext value={camera}>
          {[...directionsById.values()].map(({ id, shape }) => (
            <Polyline key={id} shape={shape} color={colors.mapRoad} width={ROAD_WIDTH} />
          ))}
          {children}
          {showsUserLocation && <LocationDot />}
        </CameraContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'clip', cursor: 'grab', touchAction: 'none', userSelect: 'none' },
});

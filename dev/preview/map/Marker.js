import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraContext, projectPosition } from './camera.js';

// A native map draws every marker above every line.
const BASE_Z_INDEX = 10;

export function Marker({ position, size, label, zIndex = 0, onPress, children }) {
  const { x, y } = projectPosition(useContext(CameraContext), position);
  const frame = { ...size, left: x - size.width / 2, top: y - size.height / 2 };
  return (
    <View
      role="img"
      aria-label={label}
      style={[
        styles.marker,
        frame,
        { zIndex: BASE_Z_INDEX + zIndex },
        onPress ? styles.pressable : styles.inert,
      ]}
      onClick={onPress}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  pressable: { cursor: 'pointer' },
  inert: { pointerEvents: 'none' },
});

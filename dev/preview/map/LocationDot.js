import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Marker } from './Marker.js';
import { useAdapters } from '../../../src/hooks/useRuntime.js';

const SIZE = { width: 18, height: 18 };

/** The dot that a native map draws at the rider's position. */
export function LocationDot() {
  const { location } = useAdapters();
  const [position, setPosition] = useState(null);
  useEffect(() => {
    location.getPosition().then(setPosition, () => setPosition(null));
  }, [location]);

  if (!position) return null;
  return (
    <Marker position={position} size={SIZE} label="My location">
      <View style={[styles.dot, SIZE]} />
    </Marker>
  );
}

const styles = StyleSheet.create({
  dot: { borderWidth: 3, borderRadius: '50%', borderColor: 'white', backgroundColor: '#1A73E8' },
});

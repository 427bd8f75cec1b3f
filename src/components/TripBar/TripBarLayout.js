import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';

import { TripBar } from './TripBar';
import { tripBarKindAtom } from './tripBarState';
import { WithoutBottomInset } from '../WithoutBottomInset';

/** Puts the trip bar below a screen. The tree is the same without it, so nothing remounts. */
export function TripBarLayout({ children }) {
  const isBarVisible = useAtomValue(tripBarKindAtom) !== null;
  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <WithoutBottomInset isEnabled={isBarVisible}>{children}</WithoutBottomInset>
      </View>
      <TripBar />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { SPACING } from '../../styles/tokens';

const CARD_COUNT = 3;
const TILE_COUNT = 4;

export function ShuttlesSkeleton() {
  return Array.from({ length: CARD_COUNT }, (_, cardIndex) => (
    <Card key={cardIndex}>
      <View style={styles.content}>
        <Skeleton width="35%" height={18} />
        <Skeleton width="60%" height={12} />
        <View style={styles.tiles}>
          {Array.from({ length: TILE_COUNT }, (_, tileIndex) => (
            <Skeleton key={tileIndex} width="23%" height={46} />
          ))}
        </View>
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: 14 },
  tiles: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.sm },
});

import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { SPACING } from '../../styles/tokens';

const CARD_COUNT = 5;

export function LinksSkeleton() {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index}>
      <View style={styles.row}>
        <Skeleton width={44} height={44} />
        <View style={styles.text}>
          <Skeleton width="35%" height={16} />
          <Skeleton width="75%" height={12} />
        </View>
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1, gap: SPACING.sm },
});

import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame, useScrollProps } from './ScreenFrame';
import { SPACING } from '../styles/tokens';

// By default, FlashList scrolls to follow an item when `data` is replaced.
const FIXED_SCROLL_OFFSET = { disabled: true };

// FlashList positions its items absolutely, so `gap` has no effect between them.
function ItemSeparator() {
  return <View style={styles.separator} />;
}

/** A screen that renders only the visible items of a list. `listProps` are those of FlashList. */
export function ListScreen({ header, ...listProps }) {
  const scrollProps = useScrollProps({ hasFooter: false });
  return (
    <ScreenFrame header={header}>
      <FlashList
        {...scrollProps}
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        ItemSeparatorComponent={ItemSeparator}
        ListHeaderComponentStyle={styles.listHeader}
        ListFooterComponentStyle={styles.listFooter}
        {...listProps}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACING.md },
  listHeader: { gap: SPACING.md, paddingBottom: SPACING.md },
  listFooter: { gap: SPACING.md, paddingTop: SPACING.md },
});

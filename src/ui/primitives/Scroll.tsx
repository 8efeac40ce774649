import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { SPACE } from '../theme/metrics';

/** A screen's scrolling content, inside the gutters. */
export function Scroll({ contentContainerStyle, ...rest }: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.gutters, styles.stacked, contentContainerStyle]}
      {...rest}
    />
  );
}

/** The same for a list of any length. New rows at the top come into view, since those are the urgent ones. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={styles.gutters}
      {...props}
    />
  );
}

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm, paddingBottom: SPACE.xl },
  stacked: { flexGrow: 1, gap: SPACE.md },
  gap: { height: SPACE.md },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LivePages } from '../../hooks/useLive';
import { useOffline } from '../../hooks/useSession';
import { Button } from '../../primitives/Button';
import { List, Scroll } from '../../primitives/Scroll';
import { SPACE } from '../../theme/metrics';
import { Pending } from './Pending';

interface Props<Item> {
  pages: LivePages<Item>;
  renderItem: (item: Item, isLast: boolean) => ReactElement;
  empty: ReactNode;
  /** Rows touch, as those of a timeline must. */
  joined?: boolean;
}

export function PagedList<Item extends { id: string }>({ pages, renderItem, empty, joined }: Props<Item>): ReactNode {
  const offline = useOffline();
  if (!pages.value || pages.failure)
    return (
      <Scroll>
        <Pending on={pages} />
      </Scroll>
    );

  const { items, hasMore } = pages.value;
  const more = hasMore ? (
    <Button
      variant="ghost"
      label={offline ? 'Connect to see older ones' : 'Show older'}
      disabled={offline}
      busy={!pages.confirmed && !offline}
      onPress={pages.showMore}
      style={styles.more}
    />
  ) : null;
  if (items.length === 0)
    return (
      <Scroll>
        {empty}
        {more}
      </Scroll>
    );
  return (
    <List
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderItem(item, index === items.length - 1)}
      onEndReached={pages.showMore}
      {...(joined && { ItemSeparatorComponent: null })}
      ListFooterComponent={more}
    />
  );
}

const styles = StyleSheet.create({ more: { marginTop: SPACE.md } });

import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { RankedTracker } from '../../../domain/trackers/ranking';
import { SECOND } from '../../../domain/units/time';
import type { Refresh } from '../../hooks/useFleet';
import { useSteadyOrder, type TrackerList } from '../../hooks/useTrackerList';
import { List } from '../../primitives/Scroll';
import { usePalette } from '../../theme/useTheme';
import { FAB_SIZE } from '../shell/Fab';
import type { SwipeSide } from './SwipeRow';
import { TrackerRow } from './TrackerRow';

const CLOSE_SWIPE_AFTER = 10 * SECOND;

interface Props extends Refresh {
  list: TrackerList;
  /** Changes with the search or the filter, which starts the list again from its top. */
  query: string;
  header: ReactElement | null;
  onPress: (serial: string) => void;
}

export function TrackerRows({ list, query, header, refreshing, refresh, onPress }: Props): ReactNode {
  const { accent } = usePalette();
  const [touching, setTouching] = useState(false);
  const [swiped, setSwiped] = useState<{ serial: string; side: SwipeSide } | null>(null);
  const rows = useSteadyOrder(list, query, touching || swiped !== null);
  const scroller = useRef<FlashListRef<RankedTracker>>(null);
  useEffect(() => scroller.current?.scrollToTop({ animated: false }), [query]);
  // A row left open would hold the order for good, and keep a spoiling load from coming to the top.
  useEffect(() => {
    const timer = setTimeout(() => setSwiped(null), CLOSE_SWIPE_AFTER);
    return () => clearTimeout(timer);
  }, [swiped]);

  const onOpen = useCallback((serial: string, side: SwipeSide | null) => setSwiped(side && { serial, side }), []);
  const renderItem = useCallback(
    ({ item }: { item: RankedTracker }) => (
      <TrackerRow
        entry={item}
        open={swiped?.serial === item.tracker.serial ? swiped.side : null}
        onOpen={onOpen}
        onPress={onPress}
      />
    ),
    [swiped, onOpen, onPress],
  );
  const down = (): void => setTouching(true);
  const up = (): void => setTouching(false);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={styles.list}
      onTouchStart={down}
      onTouchEnd={up}
      onTouchCancel={up}
      onPointerDown={down}
      onPointerUp={up}
      onPointerLeave={up}
    >
      <List
        ref={scroller}
        data={rows}
        keyExtractor={({ tracker }) => tracker.serial}
        renderItem={renderItem}
        onScrollBeginDrag={down}
        onScrollEndDrag={up}
        ListHeaderComponent={header}
        ListFooterComponent={<View style={styles.underFab} />}
        refreshControl={
          <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={accent} colors={[accent]} />
        }
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, underFab: { height: FAB_SIZE } });

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RankedTracker } from '../../../domain/trackers/ranking';
import { countOf } from '../../../domain/units/numbers';
import { List } from '../../primitives/Scroll';
import { Column } from '../../primitives/Stack';
import { Touchable } from '../../primitives/Touchable';
import { SPACE } from '../../theme/metrics';
import { FleetMap } from '../map/FleetMap';
import { Sheet } from '../shell/Sheet';
import { TrackerCard } from './TrackerCard';

/** The fleet map, with a list for trackers that share one spot. */
export function FleetMapPane({
  entries,
  onPress,
}: {
  entries: RankedTracker[];
  onPress: (serial: string) => void;
}): ReactNode {
  const [together, setTogether] = useState<Set<string> | null>(null);
  const choose = ([first, ...others]: string[]): void => {
    setTogether(first && others.length > 0 ? new Set([first, ...others]) : null);
    if (first && others.length === 0) onPress(first);
  };
  return (
    <Column fill style={styles.pane}>
      <FleetMap entries={entries} onChoose={choose} />
      {together && (
        <Sheet tall title={`${countOf(together.size, 'tracker')} here`} onClose={() => setTogether(null)}>
          <List
            data={entries.filter(({ tracker }) => together.has(tracker.serial))}
            keyExtractor={({ tracker }) => tracker.serial}
            renderItem={({ item }) => (
              <Touchable onPress={() => choose([item.tracker.serial])}>
                <TrackerCard entry={item} />
              </Touchable>
            )}
          />
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ pane: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm } });

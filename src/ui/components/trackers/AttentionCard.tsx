import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TRACKER_FILTERS, type FilterCounts } from '../../../domain/trackers/filters';
import { countOf } from '../../../domain/units/numbers';
import { Card } from '../../primitives/Card';
import { Icon } from '../../primitives/Icon';
import { Column } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { ChevronRightIcon, CircleCheckIcon, TriangleAlertIcon } from '../../theme/icons';
import { RADIUS, SPACE } from '../../theme/metrics';

const TROUBLES = ['out_of_range', 'silent', 'opened', 'drifting'] as const;

/** Always the same height, so that trouble arriving moves no row. */
export function AttentionCard({ counts, onPress }: { counts: FilterCounts; onPress: () => void }): ReactNode {
  const troubled = counts.attention > 0;
  const tone = counts.out_of_range > 0 ? 'danger' : troubled ? 'warning' : 'good';
  const troubles = TROUBLES.filter((name) => counts[name] > 0).map(
    (name) => `${counts[name]} ${TRACKER_FILTERS[name].label.toLowerCase()}`,
  );
  return (
    <Card tone={tone} onPress={troubled ? onPress : undefined} style={styles.card}>
      <Icon shape={troubled ? TriangleAlertIcon : CircleCheckIcon} tone={tone} />
      <Column fill>
        <Text variant="row" numberOfLines={1}>
          {troubled
            ? `${countOf(counts.attention, 'load')} ${counts.attention === 1 ? 'needs' : 'need'} attention`
            : 'Nothing needs attention'}
        </Text>
        <Text variant="note" tone="secondary" numberOfLines={1}>
          {troubled ? troubles.join(' · ') : countOf(counts.active, 'open trip')}
        </Text>
      </Column>
      {troubled && <Icon shape={ChevronRightIcon} size={18} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 10,
    marginBottom: SPACE.md,
    borderRadius: RADIUS.row,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { Card } from './Card';
import { Text } from './Text';

/** Two to a row, in a row that wraps. */
export function StatTile({ label, value, tone }: { label: string; value: string; tone: Tone | null }): ReactNode {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} tone={tone} style={styles.tile}>
      <Text variant="caption" tone="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="figure" tone={tone ?? 'text'}>
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, padding: 14, gap: SPACE.xs, borderRadius: RADIUS.row },
  label: { textTransform: 'uppercase', letterSpacing: 0.5 },
});

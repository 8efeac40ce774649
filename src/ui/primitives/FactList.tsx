import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Fact } from '../../domain/shipments/wording';
import { Card } from './Card';
import { Row } from './Stack';
import { Text } from './Text';

export function FactList({ facts }: { facts: readonly Fact[] }): ReactNode {
  return (
    <Card>
      {facts.map(({ label, value }) => (
        <Row key={label} gap="lg" align="flex-start">
          <Text variant="small" tone="secondary" style={styles.label}>
            {label}
          </Text>
          <Text variant="label" selectable style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '50%' }, value: { flex: 1, textAlign: 'right' } });

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme/metrics';
import { Column } from './Stack';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="md" style={styles.section}>
      <Text role="heading" variant="section" tone="accent">
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACE.md } });

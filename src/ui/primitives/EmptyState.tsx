import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconShape } from '../theme/icons';
import { SPACE } from '../theme/metrics';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Column } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconShape;
  title: string;
  hint?: string;
  /** The action that fills it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactNode {
  return (
    <Column gap="md" style={styles.centre}>
      <Icon shape={icon} tone="muted" size={64} />
      <Text variant="strong" centred>
        {title}
      </Text>
      {!!hint && (
        <Text variant="small" tone="secondary" centred style={styles.hint}>
          {hint}
        </Text>
      )}
      {children}
    </Column>
  );
}

export function LoadingState(): ReactNode {
  return (
    <Column style={styles.centre}>
      <Spinner large />
    </Column>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
  hint: { maxWidth: 320 },
});

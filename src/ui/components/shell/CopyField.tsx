import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { showDone, showProblem } from '../../hooks/useToast';
import { FieldFrame, useFieldBox } from '../../primitives/FieldFrame';
import { IconButton } from '../../primitives/IconButton';
import { Text } from '../../primitives/Text';
import { CopyIcon } from '../../theme/icons';
import { SPACE } from '../../theme/metrics';

export function CopyField({ label, value, hint }: { label: string; value: string; hint?: string }): ReactNode {
  const copy = async (): Promise<void> => {
    if (await setStringAsync(value).catch(() => false)) showDone('Copied');
    else showProblem({ message: 'Copying failed. Select the text instead' });
  };
  return (
    <FieldFrame label={label} hint={hint}>
      <View role="group" aria-label={label} style={useFieldBox({ invalid: false })}>
        <Text variant="label" selectable style={styles.value}>
          {value}
        </Text>
        <IconButton bare icon={CopyIcon} tone="accent" label={`Copy: ${label}`} onPress={copy} />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: SPACE.sm } });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../theme/metrics';
import { tintOf, type Tone } from '../theme/palette';
import { usePalette } from '../theme/useTheme';
import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: tintOf(usePalette(), tone) }]}>
      <Text variant="badge" tone={tone === 'muted' ? 'secondary' : tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.badge, paddingHorizontal: 10, paddingVertical: SPACE.xs, flexShrink: 1 },
});

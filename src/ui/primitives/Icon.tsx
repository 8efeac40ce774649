import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconShape } from '../theme/icons';
import { RADIUS } from '../theme/metrics';
import { tintOf, type Ink, type Tone } from '../theme/palette';
import { usePalette } from '../theme/useTheme';

interface Props {
  shape: IconShape;
  tone?: Ink;
  size?: number;
  /** For an icon that stands without words. */
  label?: string;
}

export function Icon({ shape: Shape, tone = 'secondary', size = 20, label }: Props): ReactNode {
  const colour = usePalette()[tone];
  return (
    <View {...(label ? { role: 'img', accessible: true, 'aria-label': label } : { 'aria-hidden': true })}>
      <Shape size={size} color={colour} strokeWidth={size > 40 ? 1.25 : 2} />
    </View>
  );
}

export function IconTile({
  shape,
  tone = 'accent',
  size = 40,
  square,
}: Props & { tone?: Tone; square?: boolean }): ReactNode {
  const backgroundColor = tintOf(usePalette(), tone);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor, borderRadius: square ? RADIUS.control : RADIUS.round },
      ]}
    >
      <Icon shape={shape} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

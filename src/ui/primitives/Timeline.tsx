import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { makeStyles, usePalette } from '../theme/useTheme';
import { Column, Row } from './Stack';

export function TimelineItem({
  tone = 'muted',
  last,
  children,
}: {
  tone?: Tone;
  last: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <View style={[styles.dot, { backgroundColor: usePalette()[tone] }]} />
        {!last && <View style={styles.line} />}
      </Column>
      <Column fill style={styles.content}>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  dot: { width: 10, height: 10, marginVertical: SPACE.xs, borderRadius: RADIUS.round },
  line: { flex: 1, width: 2, backgroundColor: palette.border },
  content: { paddingBottom: SPACE.lg, gap: 2 },
}));

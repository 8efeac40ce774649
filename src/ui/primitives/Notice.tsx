import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { CircleAlertIcon, type IconShape } from '../theme/icons';
import { RADIUS, SPACE } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  /** Nothing is shown without it. */
  text: string | null | false | undefined;
  tone?: Tone;
  icon?: IconShape;
}

export function Notice({ text, tone = 'warning', icon = CircleAlertIcon }: Props): ReactNode {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Card role="alert" tone={tone} style={styles.notice}>
      <Icon shape={icon} tone={tone} size={18} />
      <Text variant="small">{text}</Text>
    </Card>
  );
}

/** A small line of text behind an icon. */
export function IconNote({
  text,
  tone = 'secondary',
  icon = CircleAlertIcon,
  lines,
}: Props & { lines?: number }): ReactNode {
  if (!text) return null;
  return (
    <Row gap="xs" style={styles.note}>
      <Icon shape={icon} tone={tone} size={14} />
      <Text variant="note" tone={tone} numberOfLines={lines}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', padding: SPACE.md, borderRadius: RADIUS.control },
  note: { flexShrink: 1 },
});

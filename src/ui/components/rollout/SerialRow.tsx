import type { ReactNode } from 'react';
import type { Registration } from '../../../domain/rollout/serialList';
import { Badge } from '../../primitives/Badge';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import type { Tone } from '../../theme/palette';

export interface SerialLine {
  serial: string;
  result: Registration | 'new' | 'skipped';
  reason?: string;
}

const BADGES: Record<SerialLine['result'], { label: string; tone: Tone }> = {
  new: { label: 'New', tone: 'accent' },
  skipped: { label: 'Skipped', tone: 'warning' },
  registered: { label: 'Registered', tone: 'good' },
  already_yours: { label: 'Already yours', tone: 'muted' },
  taken: { label: 'In another organisation', tone: 'danger' },
};

export function SerialRow({ line: { serial, result, reason } }: { line: SerialLine }): ReactNode {
  return (
    <Row>
      <Column fill>
        <Text variant="row" numberOfLines={2}>
          {serial}
        </Text>
        {reason && (
          <Text variant="note" tone="secondary">
            {reason}
          </Text>
        )}
      </Column>
      <Badge {...BADGES[result]} />
    </Row>
  );
}

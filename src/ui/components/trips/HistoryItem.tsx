import type { ReactNode } from 'react';
import type { HistoryLine } from '../../../domain/changes/wording';
import { formatDateTime } from '../../../domain/units/clock';
import { Text } from '../../primitives/Text';
import { TimelineItem } from '../../primitives/Timeline';

export function HistoryItem({ line, last }: { line: HistoryLine; last: boolean }): ReactNode {
  return (
    <TimelineItem last={last}>
      <Text variant="row">{line.title}</Text>
      {line.details.map((detail, index) => (
        <Text key={index} variant="small" tone="secondary">
          {detail}
        </Text>
      ))}
      <Text variant="note" tone="muted">
        {line.author} · {formatDateTime(line.at)}
      </Text>
    </TimelineItem>
  );
}

import { useState, type ReactNode } from 'react';
import type { LocatedExcursion } from '../../../domain/reports/report';
import { formatMinutes, SIDE_LABELS } from '../../../domain/reports/wording';
import { formatDateTime } from '../../../domain/units/clock';
import { formatNumber } from '../../../domain/units/numbers';
import { formatTemperature } from '../../../domain/units/temperature';
import { MINUTE } from '../../../domain/units/time';
import { useUnit } from '../../hooks/useSession';
import { Button } from '../../primitives/Button';
import { Section } from '../../primitives/Section';
import { Column } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { TimelineItem } from '../../primitives/Timeline';
import { SIDE_TONES } from '../../theme/looks';

export function ExcursionList({ excursions }: { excursions: LocatedExcursion[] }): ReactNode {
  const unit = useUnit();
  const [most, setMost] = useState(5);
  if (excursions.length === 0) return null;
  return (
    <Section title={`Excursions (${formatNumber(excursions.length)})`}>
      <Column>
        {excursions.slice(0, most).map(({ side, start, end, peak_c, place }, index, shown) => (
          <TimelineItem key={end} tone={SIDE_TONES[side]} last={index === shown.length - 1}>
            <Text variant="row">
              {SIDE_LABELS[side]} for {formatMinutes((end - start) / MINUTE)}
            </Text>
            <Text variant="small" tone="secondary">
              {[`Peak ${formatTemperature(peak_c, unit)}`, place].filter(Boolean).join(' · ')}
            </Text>
            <Text variant="note" tone="muted">
              {formatDateTime(start)} – {formatDateTime(end)}
            </Text>
          </TimelineItem>
        ))}
        {excursions.length > most && (
          <Button variant="ghost" label="Show more excursions" onPress={() => setMost(most + 50)} />
        )}
      </Column>
    </Section>
  );
}

import type { ReactNode } from 'react';
import { useHistory } from '../../hooks/useTrips';
import { Button } from '../../primitives/Button';
import { Section } from '../../primitives/Section';
import { Column } from '../../primitives/Stack';
import { Pending } from '../shell/Pending';
import { HistoryItem } from '../trips/HistoryItem';

export function TripHistory({ tripId }: { tripId: string }): ReactNode {
  const history = useHistory(tripId);
  return (
    <Section title="History">
      <Column>
        {history.value?.items.map((line, index, lines) => (
          <HistoryItem key={line.id} line={line} last={index === lines.length - 1} />
        )) ?? <Pending on={history} />}
        {history.value?.hasMore && <Button variant="ghost" label="Show older" onPress={history.showMore} />}
      </Column>
    </Section>
  );
}

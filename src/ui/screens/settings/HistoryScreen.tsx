import type { ReactNode } from 'react';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { PagedList } from '../../components/shell/PagedList';
import { PushedScreen } from '../../components/shell/Screen';
import { HistoryItem } from '../../components/trips/HistoryItem';
import { useHistory } from '../../hooks/useTrips';
import { EmptyState } from '../../primitives/EmptyState';
import { HistoryIcon } from '../../theme/icons';

export function HistoryScreen(): ReactNode {
  const history = useHistory(null);
  return (
    <PushedScreen title="History">
      <OfflineBanner updatedAt={history.updatedAt} />
      <PagedList
        joined
        pages={history}
        empty={<EmptyState icon={HistoryIcon} title="Nothing has happened yet" />}
        renderItem={(line, isLast) => <HistoryItem line={line} last={isLast} />}
      />
    </PushedScreen>
  );
}

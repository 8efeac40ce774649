import { useState, type ReactNode } from 'react';
import type { Alert } from '../../../domain/alerts/alert';
import { headlineOf } from '../../../domain/alerts/wording';
import { useChange } from '../../hooks/useChange';
import type { LivePages } from '../../hooks/useLive';
import { PagedList } from '../shell/PagedList';
import { AcknowledgeSheet } from './AcknowledgeSheet';
import { AlertCard } from './AlertCard';

export function AlertList({
  pages,
  empty,
  onPress,
}: {
  pages: LivePages<Alert>;
  empty: ReactNode;
  onPress?: (alert: Alert) => void;
}): ReactNode {
  const change = useChange();
  const [noting, setNoting] = useState<Alert | null>(null);
  return (
    <>
      <PagedList
        pages={pages}
        empty={empty}
        renderItem={(alert) => (
          <AlertCard alert={alert} onNote={() => setNoting(alert)} onPress={onPress && (() => onPress(alert))} />
        )}
      />
      {noting && (
        <AcknowledgeSheet
          title="Acknowledge"
          subject={headlineOf(noting)}
          acknowledge={(note) => change({ kind: 'acknowledge', alert_ids: [noting.id], note })}
          onClose={() => setNoting(null)}
        />
      )}
    </>
  );
}

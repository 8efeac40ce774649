import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactNode } from 'react';
import { ALERT_TYPES, type AlertFilter } from '../../../domain/alerts/alert';
import { ALERT_TITLES } from '../../../domain/alerts/wording';
import type { Millis } from '../../../domain/units/time';
import { AcknowledgeSheet } from '../../components/alerts/AcknowledgeSheet';
import { AlertList } from '../../components/alerts/AlertList';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { Bar, TabScreen } from '../../components/shell/Screen';
import { useAlerts, useBulkAcknowledgement, useUnacknowledgedCount } from '../../hooks/useAlerts';
import { useHasRole, useOffline } from '../../hooks/useSession';
import { whenConnected } from '../../hooks/useTask';
import { useOpenTrackerDetail } from '../../navigation/useOpenTrackerDetail';
import { Button } from '../../primitives/Button';
import { Chip, ChipRow } from '../../primitives/Chip';
import { EmptyState } from '../../primitives/EmptyState';
import { IconButton } from '../../primitives/IconButton';
import { BellIcon, CheckCheckIcon, SearchXIcon } from '../../theme/icons';

const EVERY_ALERT: AlertFilter = { types: [], unacknowledgedOnly: false };

export function AlertsScreen(): ReactNode {
  const openTrackerDetail = useOpenTrackerDetail();
  const [filter, setFilter] = useState(EVERY_ALERT);
  const alerts = useAlerts(filter);
  const unacknowledgedCount = useUnacknowledgedCount();
  const isOperator = useHasRole('operator');
  const { newestKnown, acknowledgeAll } = useBulkAcknowledgement();
  const [seenUntil, setSeenUntil] = useState<Millis | null>(null);
  const isOffline = useOffline();
  const { types, unacknowledgedOnly } = filter;
  const summary = unacknowledgedCount ? `${unacknowledgedCount} not yet acknowledged` : 'Newest first';

  const empty =
    types.length > 0 || unacknowledgedOnly ? (
      <EmptyState icon={SearchXIcon} title="No alert matches">
        <Button variant="outlined" label="Show all" onPress={() => setFilter(EVERY_ALERT)} />
      </EmptyState>
    ) : (
      <EmptyState icon={BellIcon} title="No alerts yet" hint="They appear here the moment a load needs attention." />
    );

  return (
    <TabScreen
      title="Alerts"
      subtitle={alerts.confirmed || isOffline ? summary : 'Updating…'}
      actions={
        isOperator &&
        unacknowledgedCount && (
          <IconButton
            icon={CheckCheckIcon}
            tone="accent"
            label="Acknowledge all"
            onPress={whenConnected(() => setSeenUntil(newestKnown))}
          />
        )
      }
    >
      <OfflineBanner updatedAt={alerts.updatedAt} />
      <Bar>
        <ChipRow>
          <Chip
            label="Unacknowledged"
            chosen={unacknowledgedOnly}
            onPress={() => setFilter({ types, unacknowledgedOnly: !unacknowledgedOnly })}
          />
          {ALERT_TYPES.map((type) => (
            <Chip
              key={type}
              label={ALERT_TITLES[type]}
              chosen={types.includes(type)}
              onPress={() => setFilter({ types: xor(types, [type]), unacknowledgedOnly })}
            />
          ))}
        </ChipRow>
      </Bar>
      <AlertList
        pages={alerts}
        empty={empty}
        onPress={({ tracker_id, trip_id }) => openTrackerDetail({ serial: tracker_id, tripId: trip_id })}
      />
      {seenUntil !== null && (
        <AcknowledgeSheet
          title="Acknowledge all"
          subject={`Every unacknowledged alert up to now${types.length > 0 ? ` of these types: ${types.map((type) => ALERT_TITLES[type]).join(', ')}` : ''}. Your name is recorded on each.`}
          acknowledge={(note) => acknowledgeAll(filter, seenUntil, note)}
          onClose={() => setSeenUntil(null)}
        />
      )}
    </TabScreen>
  );
}

import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatPosition } from '../../../domain/geography/position';
import { boundsAround } from '../../../domain/geography/viewport';
import { DATA_GAP } from '../../../domain/reports/figures';
import type { GuestView } from '../../../domain/trackers/guestView';
import { TRIP_STATE_LABELS } from '../../../domain/trips/trip';
import { formatAge, formatDateTime } from '../../../domain/units/clock';
import { formatTemperature } from '../../../domain/units/temperature';
import { MapCard } from '../../components/map/MapCard';
import { TrackerPin } from '../../components/map/Pins';
import { PositionLine } from '../../components/map/PositionLine';
import { Pending } from '../../components/shell/Pending';
import { PushedScreen } from '../../components/shell/Screen';
import { useGuestLookup } from '../../hooks/useGuestLookup';
import { useLoaded } from '../../hooks/useLoaded';
import { useNow } from '../../hooks/useNow';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../primitives/Card';
import { EmptyState } from '../../primitives/EmptyState';
import { FactList } from '../../primitives/FactList';
import { IconButton } from '../../primitives/IconButton';
import { Notice } from '../../primitives/Notice';
import { Scroll } from '../../primitives/Scroll';
import { Summary } from '../../primitives/SettingsRow';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { MapPinIcon, PackageIcon, RefreshCwIcon, TruckIcon } from '../../theme/icons';

export function GuestTrackerScreen({ route }: ScreenProps<'GuestTracker'>): ReactNode {
  const { serial } = route.params;
  const { found, lookUp } = useGuestLookup();
  const view = found?.asked === serial ? found.view : null;
  const missing = !view;
  const opening = useLoaded(useCallback(async () => missing && lookUp(serial), [missing, lookUp, serial]));
  const { progress, run } = useTask();
  return (
    <PushedScreen
      title={view?.serial ?? 'Tracker'}
      actions={
        <IconButton
          icon={RefreshCwIcon}
          label="Refresh"
          busy={progress !== 'idle'}
          onPress={() => run(() => lookUp(serial))}
        />
      }
    >
      {view ? <LatestReading view={view} /> : <Pending on={opening} />}
    </PushedScreen>
  );
}

function LatestReading({ view: { trip_state, temp_c, position, last_reading_at } }: { view: GuestView }): ReactNode {
  const now = useNow();
  const underWay = trip_state === 'open';
  const stale = temp_c !== null && now - temp_c.at > DATA_GAP;
  const look = { tone: underWay ? 'accent' : 'muted', icon: underWay ? TruckIcon : PackageIcon } as const;
  return (
    <Scroll>
      <Card tone={look.tone}>
        <Row>
          <Summary {...look} title={trip_state ? TRIP_STATE_LABELS[trip_state] : 'No trip'} subtitle="Trip status" />
          {temp_c && (
            <Text variant="title" tone={stale ? 'secondary' : 'text'}>
              {formatTemperature(temp_c.value, 'C')}
            </Text>
          )}
        </Row>
      </Card>
      <Notice text={stale && `This temperature was measured ${formatAge(temp_c.at, now)}, and may have changed.`} />
      <FactList
        facts={[
          {
            label: 'Temperature',
            value: temp_c ? `${formatTemperature(temp_c.value, 'F')}, ${formatAge(temp_c.at, now)}` : 'None yet',
          },
          { label: 'Position', value: position ? formatPosition(position.value) : 'None yet' },
          { label: 'Last report', value: last_reading_at ? formatDateTime(last_reading_at) : 'None yet' },
        ]}
      />
      {position ? (
        <Column fill style={styles.map}>
          <MapCard
            key={position.at}
            whole={boundsAround([position.value], 6)}
            inWords={formatPosition(position.value)}
            markersIn={() => [
              {
                key: 'tracker',
                label: 'Latest position',
                position: position.value,
                layer: 1,
                content: <TrackerPin {...look} />,
              },
            ]}
          />
          <PositionLine position={position.value} age={formatAge(position.at, now)} />
        </Column>
      ) : (
        <EmptyState icon={MapPinIcon} title="No position reported yet" />
      )}
    </Scroll>
  );
}

const styles = StyleSheet.create({ map: { minHeight: 300 } });

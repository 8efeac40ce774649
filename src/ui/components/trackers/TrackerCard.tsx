import type { ReactNode } from 'react';
import { outlookOf } from '../../../domain/lookAhead/outlook';
import { describeOutlook } from '../../../domain/lookAhead/wording';
import { CONDITIONS, describeCondition, describeLastReport, needsAttention } from '../../../domain/trackers/condition';
import type { RankedTracker } from '../../../domain/trackers/ranking';
import { countOf } from '../../../domain/units/numbers';
import { useUnit } from '../../hooks/useSession';
import { Badge } from '../../primitives/Badge';
import { Icon, IconTile } from '../../primitives/Icon';
import { IconNote } from '../../primitives/Notice';
import { Spinner } from '../../primitives/Spinner';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { ClockIcon, LayersIcon, PauseIcon } from '../../theme/icons';
import { CONDITION_LOOKS } from '../../theme/looks';
import { RADIUS, SPACE } from '../../theme/metrics';
import { makeStyles, usePalette } from '../../theme/useTheme';
import { TrendLine } from '../chart/TrendLine';
import { LatestTemperature, temperatureTone } from './LatestTemperature';

export function TrackerCard({
  entry: { tracker, condition, rankedAt: now },
  busy,
}: {
  entry: RankedTracker;
  busy?: boolean;
}): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const unit = useUnit();
  const { trip } = tracker;
  const { tone, icon } = CONDITION_LOOKS[condition.kind];
  const lineTone = temperatureTone({ tracker, condition, now });
  const outlook = trip && describeOutlook(outlookOf(trip, now), unit, now);
  const estimate = [needsAttention(condition) && outlook?.rate, outlook?.warning ?? outlook?.arrival]
    .filter(Boolean)
    .join(' · ');

  return (
    <Column gap="sm" style={[styles.card, CONDITIONS[condition.kind].rank === 0 && { borderColor: palette[tone] }]}>
      <Row gap="md">
        <IconTile square shape={icon} tone={tone} size={42} />
        <Column fill>
          <Text variant="strong" numberOfLines={2}>
            {trip?.shipment.name ?? 'No shipment'}
          </Text>
          <Row gap="xs">
            <Text variant="note" tone="secondary">
              {tracker.serial}
            </Text>
            {tracker.alerts_suspended && <Icon shape={PauseIcon} tone="warning" size={14} label="Alerts suspended" />}
            {tracker.trip_count > 1 && (
              <Icon shape={LayersIcon} size={14} label={countOf(tracker.trip_count, 'trip')} />
            )}
          </Row>
        </Column>
        <Column align="flex-end">
          <LatestTemperature tracker={tracker} condition={condition} now={now} />
          {trip?.state === 'open' && (
            <TrendLine
              samples={trip.recent.temps}
              range={trip.shipment}
              tone={lineTone === 'text' ? 'accent' : lineTone}
            />
          )}
        </Column>
      </Row>
      <Row spread>
        <Badge tone={tone} label={describeCondition(condition, now)} />
        {busy ? (
          <Spinner />
        ) : (
          <IconNote icon={ClockIcon} tone="muted" lines={1} text={describeLastReport(tracker, now)} />
        )}
      </Row>
      {estimate !== '' && (
        <Text variant="note" tone={outlook?.warning ? 'warning' : 'muted'}>
          Estimate: {estimate}
        </Text>
      )}
    </Column>
  );
}

const useStyles = makeStyles((palette) => ({
  card: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));

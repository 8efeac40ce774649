import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BATTERY_LOW_PCT } from '../../../domain/alerts/breaches';
import { allowanceLeft, outlookOf } from '../../../domain/lookAhead/outlook';
import { describeOutlook } from '../../../domain/lookAhead/wording';
import { describeLastReport } from '../../../domain/trackers/condition';
import type { Tracker } from '../../../domain/trackers/tracker';
import { formatDuration } from '../../../domain/units/time';
import { useNow } from '../../hooks/useNow';
import { useUnit } from '../../hooks/useSession';
import { IconNote } from '../../primitives/Notice';
import { Row } from '../../primitives/Stack';
import {
  BatteryLowIcon,
  BatteryMediumIcon,
  ClockAlertIcon,
  ClockIcon,
  HourglassIcon,
  RouteIcon,
} from '../../theme/icons';
import { SPACE } from '../../theme/metrics';

export function LiveNotes({ tracker }: { tracker: Tracker }): ReactNode {
  const unit = useUnit();
  const now = useNow();
  const trip = tracker.status === 'active' ? tracker.trip : null;
  const battery = tracker.latest.battery_pct?.value;
  const batteryLow = battery !== undefined && battery <= BATTERY_LOW_PCT;
  const left = trip && allowanceLeft(trip);
  const outlook = trip && describeOutlook(outlookOf(trip, now), unit, now);
  const estimate = [outlook?.rate, outlook?.warning, outlook?.arrival].filter(Boolean).join(' · ');

  return (
    <Row wrap style={styles.notes}>
      <IconNote icon={ClockIcon} text={describeLastReport(tracker, now)} />
      <IconNote
        icon={batteryLow ? BatteryLowIcon : BatteryMediumIcon}
        tone={batteryLow ? 'warning' : 'secondary'}
        text={battery !== undefined && `Battery ${battery}%`}
      />
      {left !== null && (
        <IconNote
          icon={HourglassIcon}
          tone={left > 0 ? 'secondary' : 'danger'}
          text={left > 0 ? `${formatDuration(left)} of allowance left` : 'No allowance left'}
        />
      )}
      <IconNote
        icon={RouteIcon}
        tone={outlook?.warning ? 'warning' : 'secondary'}
        text={estimate && `Estimate: ${estimate}`}
      />
      <IconNote
        icon={ClockAlertIcon}
        tone="warning"
        text={tracker.clock_fault_at !== null && 'This tracker’s clock is wrong, so readings were refused'}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ notes: { columnGap: SPACE.md, rowGap: SPACE.xs } });

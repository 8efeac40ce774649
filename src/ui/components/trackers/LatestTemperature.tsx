import type { ReactNode } from 'react';
import { DATA_GAP } from '../../../domain/reports/figures';
import type { Condition } from '../../../domain/trackers/condition';
import type { Tracker } from '../../../domain/trackers/tracker';
import { formatMoment } from '../../../domain/units/clock';
import { formatTemperature } from '../../../domain/units/temperature';
import type { Millis } from '../../../domain/units/time';
import { useUnit } from '../../hooks/useSession';
import { Text } from '../../primitives/Text';
import { CONDITION_LOOKS } from '../../theme/looks';
import type { Tone } from '../../theme/palette';

interface Props {
  tracker: Tracker;
  condition: Condition;
  now: Millis;
}

/** An old temperature never looks like a good current one. */
export function temperatureTone({ tracker, condition: { kind }, now }: Props): Tone {
  if (kind === 'too_warm' || kind === 'too_cold') return CONDITION_LOOKS[kind].tone;
  const stale = now - (tracker.latest.temp_c?.at ?? 0) > DATA_GAP;
  return stale || ['silent', 'no_temperature', 'waiting', 'closed', 'idle'].includes(kind) ? 'muted' : 'text';
}

/** With its own time, if later readings came without a temperature. */
export function LatestTemperature({ large, ...props }: Props & { large?: boolean }): ReactNode {
  const unit = useUnit();
  const { latest, last_reading_at } = props.tracker;
  if (!latest.temp_c) return null;
  return (
    <>
      <Text variant={large ? 'title' : 'subheading'} tone={temperatureTone(props)}>
        {formatTemperature(latest.temp_c.value, unit)}
      </Text>
      {latest.temp_c.at !== last_reading_at && (
        <Text variant="caption" tone="muted">
          at {formatMoment(latest.temp_c.at, props.now)}
        </Text>
      )}
    </>
  );
}

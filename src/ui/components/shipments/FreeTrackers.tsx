import { sort } from 'd3-array';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { normaliseSerial } from '../../../domain/trackers/serial';
import { useFleet } from '../../hooks/useFleet';
import { Chip, ChipRow } from '../../primitives/Chip';
import { Column } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { RadioIcon } from '../../theme/icons';
import { fillIn, type FormPart } from './useShipmentForm';

const MOST_SUGGESTED = 8;

export function FreeTrackers({ form }: FormPart): ReactNode {
  const typed = normaliseSerial(useWatch({ control: form.control, name: 'serial' }));
  const matching = (useFleet().value?.trackers ?? []).filter(
    ({ status, serial }) => status !== 'active' && serial.includes(typed),
  );
  if (matching.length === 0) return null;
  return (
    <Column>
      <Text variant="note" tone="muted">
        Free trackers
      </Text>
      <ChipRow>
        {sort(matching, ({ status }) => status !== 'idle')
          .slice(0, MOST_SUGGESTED)
          .map(({ serial }) => (
            <Chip
              key={serial}
              icon={RadioIcon}
              label={serial}
              chosen={serial === typed}
              onPress={() => fillIn(form, { serial })}
            />
          ))}
      </ChipRow>
    </Column>
  );
}

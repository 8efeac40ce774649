import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { limitAsTyped } from '../../../domain/shipments/draft';
import { LIMITS_ARE_FIXED } from '../../../domain/shipments/shipment';
import { RANGE_PRESETS } from '../../../domain/shipments/template';
import { Chip, ChipRow } from '../../primitives/Chip';
import { FormField } from '../../primitives/FormField';
import { IconNote } from '../../primitives/Notice';
import { Section } from '../../primitives/Section';
import { Column, Row } from '../../primitives/Stack';
import { LockIcon } from '../../theme/icons';
import { fillIn, type FormPart } from './useShipmentForm';

const LIMITS = ['temp_min', 'temp_max'] as const;
const LABELS = { temp_min: 'Minimum', temp_max: 'Maximum' };

export function RangeFields({ form, unit, fixed }: FormPart & { fixed: boolean }): ReactNode {
  const [typedMin, typedMax] = useWatch({ control: form.control, name: LIMITS });
  // The iPhone's number pads have no minus key.
  const keyboardType = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);
  return (
    <Section title="Temperature range">
      {fixed ? (
        <IconNote icon={LockIcon} text={LIMITS_ARE_FIXED} />
      ) : (
        <ChipRow>
          {RANGE_PRESETS.map((preset) => {
            const [temp_min, temp_max] = LIMITS.map((limit) => limitAsTyped(preset[limit], unit));
            const range = `${temp_min} to ${temp_max}`.replaceAll('-', '−');
            return (
              <Chip
                key={preset.name}
                label={`${preset.name} ${range} °${unit}`}
                chosen={temp_min === typedMin && temp_max === typedMax}
                onPress={() => fillIn(form, { temp_min, temp_max })}
              />
            );
          })}
        </ChipRow>
      )}
      <Row gap="md" align="flex-start">
        {LIMITS.map((name) => (
          <Column key={name} fill>
            <FormField
              control={form.control}
              name={name}
              checkedWith={[...LIMITS]}
              label={`${LABELS[name]} (°${unit})`}
              keyboardType={keyboardType}
              autoCorrect={false}
              readOnly={fixed}
            />
          </Column>
        ))}
      </Row>
    </Section>
  );
}

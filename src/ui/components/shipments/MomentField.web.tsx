import { timeFormat } from 'd3-time-format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Millis } from '../../../domain/units/time';
import { FieldFrame, useFieldBox, type ValueFieldProps } from '../../primitives/FieldFrame';
import { SPACE, TYPE, WEB_FONT } from '../../theme/metrics';
import { usePalette, useScheme } from '../../theme/useTheme';

const asInputValue = timeFormat('%Y-%m-%dT%H:%M');

/** A half-filled date is passed on as NaN, which the form's check refuses. */
export function MomentField({ value, onChange, ...frame }: ValueFieldProps<Millis>): ReactNode {
  const style = {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    marginRight: SPACE.md,
    border: 0,
    background: 'none',
    font: `${TYPE.body.fontSize}px ${WEB_FONT}`,
    color: usePalette().text,
    colorScheme: useScheme(),
  };
  return (
    <FieldFrame {...frame}>
      <View style={useFieldBox({ invalid: !!frame.error })}>
        <input
          type="datetime-local"
          aria-label={frame.label}
          style={style}
          defaultValue={Number.isNaN(value) ? '' : asInputValue(new Date(value))}
          onChange={({ target }) => onChange(new Date(target.value).getTime())}
        />
      </View>
    </FieldFrame>
  );
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { formatDateTime } from '../../../domain/units/clock';
import type { Millis } from '../../../domain/units/time';
import { ChoiceField } from '../../primitives/ChoiceField';
import { FieldFrame, type ValueFieldProps } from '../../primitives/FieldFrame';
import { CalendarClockIcon } from '../../theme/icons';
import { useScheme } from '../../theme/useTheme';

export function MomentField({ value, onChange, ...frame }: ValueFieldProps<Millis>): ReactNode {
  const scheme = useScheme();
  if (Platform.OS === 'ios') {
    return (
      <FieldFrame {...frame}>
        <DateTimePicker
          accessibilityLabel={frame.label}
          mode="datetime"
          themeVariant={scheme}
          value={new Date(value)}
          onValueChange={(_event, date) => onChange(date.getTime())}
        />
      </FieldFrame>
    );
  }
  // Android has no picker for both, so it asks for the date and then the time.
  const pickTime = (day: Date): void =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: day,
      onValueChange: (_event, date) => onChange(date.getTime()),
    });
  const pickDay = (): void =>
    DateTimePickerAndroid.open({ mode: 'date', value: new Date(value), onValueChange: (_event, day) => pickTime(day) });
  return (
    <ChoiceField {...frame} icon={CalendarClockIcon} value={formatDateTime(value)} placeholder="" onPress={pickDay} />
  );
}

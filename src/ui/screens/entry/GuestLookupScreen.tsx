import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Problem } from '../../../domain/problem';
import { serialFromLabel } from '../../../domain/trackers/label';
import { SERIAL_RULE } from '../../../domain/trackers/serial';
import { SerialField } from '../../components/scanning/SerialField';
import { PushedScreen } from '../../components/shell/Screen';
import { SubmitButton } from '../../components/shell/SubmitButton';
import { useGuestLookup } from '../../hooks/useGuestLookup';
import { useSubmit } from '../../hooks/useSubmit';
import { FormField } from '../../primitives/FormField';
import { Scroll } from '../../primitives/Scroll';
import { Column } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { NARROW_COLUMN } from '../../theme/metrics';

export function GuestLookupScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { lookUp } = useGuestLookup();
  const form = useForm({ defaultValues: { serial: '' } });
  const submission = useSubmit(form, async (typed) => {
    const serial = serialFromLabel(typed.serial);
    if (!serial) throw new Problem(SERIAL_RULE, 'serial');
    await lookUp(serial);
    navigate('GuestTracker', { serial });
  });
  return (
    <PushedScreen title="Track a shipment">
      <Scroll contentContainerStyle={NARROW_COLUMN}>
        <Column gap="lg">
          <Text role="heading" variant="title">
            Where is it now?
          </Text>
          <Text tone="secondary">
            Type or scan the serial on the tracker to see its latest position and temperature.
          </Text>
          <FormField
            as={SerialField}
            control={form.control}
            name="serial"
            label="Serial number"
            enterKeyHint="search"
            onSubmitEditing={submission.submit}
          />
          <SubmitButton label="Find tracker" submission={submission} />
        </Column>
      </Scroll>
    </PushedScreen>
  );
}

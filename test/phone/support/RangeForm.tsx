import { draftOf } from '../../../src/domain/shipments/draft';
import { RangeFields } from '../../../src/ui/components/shipments/RangeFields';
import { useShipmentForm } from '../../../src/ui/components/shipments/useShipmentForm';
import { Button } from '../../../src/ui/primitives/Button';
import { ROTTERDAM } from '../../support/places';

const DRAFT = {
  ...draftOf(null, 'C'),
  name: 'Cod',
  serial: 'ABC12345',
  origin: ROTTERDAM,
  no_destination: true,
  started_at: null,
};

/** A shipment form in which every field except the temperature limits is already valid. */
export function RangeForm({ onSave }) {
  const form = useShipmentForm(DRAFT, 'C');
  return (
    <>
      <RangeFields form={form} unit="C" fixed={false} />
      <Button label="Save" onPress={form.handleSubmit(onSave)} />
    </>
  );
}

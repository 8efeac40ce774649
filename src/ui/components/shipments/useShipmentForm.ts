import { mapValues } from 'es-toolkit/object/mapValues';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { checkDraft, type CheckedShipment, type ShipmentDraft } from '../../../domain/shipments/draft';
import type { TempUnit } from '../../../domain/units/temperature';

export type ShipmentFormState = UseFormReturn<ShipmentDraft, unknown, CheckedShipment>;

/** What each part of the form works on. */
export interface FormPart {
  form: ShipmentFormState;
  unit: TempUnit;
}

/** Whether the tracker exists and is free is left to the server, which knows it at the moment of saving. */
export function useShipmentForm(start: ShipmentDraft, unit: TempUnit): ShipmentFormState {
  const resolver: Resolver<ShipmentDraft, unknown, CheckedShipment> = (draft) => {
    const { checked, errors } = checkDraft(draft, unit);
    return checked
      ? { values: checked, errors: {} }
      : { values: {}, errors: mapValues(errors, (message) => ({ type: 'check', message })) };
  };
  return useForm({ defaultValues: start, resolver });
}

/** Sets fields as if the user had, which clears their errors. */
export function fillIn(form: ShipmentFormState, values: Partial<ShipmentDraft>): void {
  for (const name of Object.keys(values) as (keyof ShipmentDraft)[]) {
    form.setValue(name, values[name] ?? null, { shouldDirty: true });
    form.clearErrors(name);
  }
}

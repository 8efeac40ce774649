import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormField } from '../../primitives/FormField';
import { Section } from '../../primitives/Section';
import { Toggle } from '../../primitives/Toggle';
import { CountryField } from './CountryField';
import { PlaceField } from './PlaceField';
import { fillIn, type FormPart } from './useShipmentForm';

export function RouteFields({ form }: FormPart): ReactNode {
  const {
    control,
    formState: { errors },
  } = form;
  const [origin, destination, noDestination, originCountry, destCountry] = useWatch({
    control,
    name: ['origin', 'destination', 'no_destination', 'origin_country', 'dest_country'],
  });
  return (
    <Section title="Route">
      <PlaceField
        label="Origin"
        value={origin}
        near={origin ?? destination}
        error={errors.origin?.message}
        onChange={({ country, ...place }) => fillIn(form, { origin: place, origin_country: country ?? originCountry })}
      />
      <Toggle
        label="No destination required"
        value={noDestination}
        onChange={(no_destination) => fillIn(form, { no_destination, destination })}
      />
      {!noDestination && (
        <PlaceField
          label="Destination"
          value={destination}
          near={destination ?? origin}
          error={errors.destination?.message}
          onChange={({ country, ...place }) =>
            fillIn(form, { destination: place, dest_country: country ?? destCountry })
          }
        />
      )}
      <FormField
        control={control}
        name="geofence_m"
        label="Geofence radius (m)"
        hint="How close counts as at the origin or the destination."
        inputMode="numeric"
      />
      <CountryField
        label="Country of origin"
        value={originCountry}
        onChange={(origin_country) => fillIn(form, { origin_country })}
      />
      {!noDestination && (
        <CountryField
          label="Country of destination"
          value={destCountry}
          onChange={(dest_country) => fillIn(form, { dest_country })}
        />
      )}
    </Section>
  );
}

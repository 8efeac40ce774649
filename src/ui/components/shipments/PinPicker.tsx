import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { FoundPlace } from '../../../domain/geography/placeSearch';
import { formatPosition, wrapped, type Position } from '../../../domain/geography/position';
import { boundsAround } from '../../../domain/geography/viewport';
import { useTowns } from '../../hooks/useMapData';
import { useEarlierPlaces } from '../../hooks/usePlaces';
import { Button } from '../../primitives/Button';
import { Field } from '../../primitives/Field';
import { Column } from '../../primitives/Stack';
import { MapPinIcon } from '../../theme/icons';
import { SPACE } from '../../theme/metrics';
import { MapCard } from '../map/MapCard';
import { TrackerPin } from '../map/Pins';

export function PinPicker({
  near,
  onChoose,
}: {
  near: Position | null;
  onChoose: (place: FoundPlace) => void;
}): ReactNode {
  const towns = useTowns();
  const earlier = useEarlierPlaces('');
  const [pin, setPin] = useState<Position | null>(null);
  const [name, setName] = useState('');
  const suggested = pin ? (towns?.describe(pin) ?? formatPosition(pin)) : '';
  const markers = pin
    ? [
        {
          key: 'pin',
          label: 'Your pin',
          position: pin,
          layer: 1,
          content: <TrackerPin tone="accent" icon={MapPinIcon} />,
        },
      ]
    : [];
  return (
    <Column fill gap="md" style={styles.picker}>
      <MapCard
        whole={boundsAround(near ? [near] : earlier, 6)}
        markersIn={() => markers}
        onPress={setPin}
        inWords="Type coordinates instead"
      />
      <Field
        label="Name of the place"
        value={name}
        onChangeText={setName}
        maxLength={120}
        placeholder={suggested}
        hint={pin ? formatPosition(pin) : 'Tap the map to place the pin.'}
      />
      <Button
        label="Use this place"
        disabled={!pin}
        onPress={() => pin && onChoose({ ...wrapped(pin), label: name.trim() || suggested, country: null })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ picker: { padding: SPACE.gutter, paddingTop: 0 } });

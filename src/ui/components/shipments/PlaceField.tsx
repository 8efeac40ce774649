import { useState, type ReactNode } from 'react';
import type { FoundPlace } from '../../../domain/geography/placeSearch';
import type { Place, Position } from '../../../domain/geography/position';
import { ChoiceField } from '../../primitives/ChoiceField';
import { MapPinIcon } from '../../theme/icons';
import { Sheet } from '../shell/Sheet';
import { PinPicker } from './PinPicker';
import { PlaceChoices } from './PlaceChoices';

interface Props {
  label: string;
  value: Place | null;
  /** Where the map opens. */
  near: Position | null;
  error: string | undefined;
  onChange: (place: FoundPlace) => void;
}

export function PlaceField({ label, value, near, error, onChange }: Props): ReactNode {
  const [step, setStep] = useState<'closed' | 'choices' | 'pin'>('closed');
  const choose = (place: FoundPlace): void => {
    setStep('closed');
    onChange(place);
  };
  return (
    <>
      <ChoiceField
        label={label}
        icon={MapPinIcon}
        value={value?.label ?? null}
        placeholder="Choose a place"
        error={error}
        onPress={() => setStep('choices')}
      />
      {step !== 'closed' && (
        <Sheet tall title={label} onClose={() => setStep('closed')}>
          {step === 'pin' ? (
            <PinPicker near={near} onChoose={choose} />
          ) : (
            <PlaceChoices onChoose={choose} onPin={() => setStep('pin')} />
          )}
        </Sheet>
      )}
    </>
  );
}

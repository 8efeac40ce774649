import type { ReactNode } from 'react';
import { useScanner } from '../../hooks/useScanner';
import { Field, type FieldProps } from '../../primitives/Field';
import { IconButton } from '../../primitives/IconButton';
import { Notice } from '../../primitives/Notice';
import { ScanBarcodeIcon } from '../../theme/icons';
import { ScannerSheet } from './ScannerSheet';

/** A scan fills the field and submits it, as a handheld scanner's Enter key does. */
export function SerialField(props: FieldProps): ReactNode {
  const scanner = useScanner();
  const onSerial = (serial: string): void => {
    props.onChangeText?.(serial);
    props.onSubmitEditing?.();
  };
  return (
    <>
      <Field
        placeholder="Type or scan"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        trailing={<IconButton bare icon={ScanBarcodeIcon} tone="accent" label="Scan barcode" onPress={scanner.open} />}
        {...props}
      />
      <Notice text={scanner.failure} />
      {scanner.scanning && <ScannerSheet onSerial={onSerial} onClose={scanner.close} />}
    </>
  );
}

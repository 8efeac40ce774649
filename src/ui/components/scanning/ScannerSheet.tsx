import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { serialFromLabel } from '../../../domain/trackers/label';
import { Notice } from '../../primitives/Notice';
import { Column } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { RADIUS, SPACE } from '../../theme/metrics';
import { makeStyles } from '../../theme/useTheme';
import { Sheet } from '../shell/Sheet';

const SETTINGS: BarcodeSettings = { barcodeTypes: ['code128', 'code39', 'qr', 'datamatrix'] };

interface Props {
  /** Called once per serial, however often the camera reports it. */
  onSerial: (serial: string) => void;
  onClose: () => void;
  /** Stays open for more labels. */
  many?: boolean;
}

export function ScannerSheet({ onSerial, onClose, many }: Props): ReactNode {
  const styles = useStyles();
  const seen = useRef(new Set<string>());
  const [problem, setProblem] = useState<string | null>(null);

  const onScanned = ({ data }: BarcodeScanningResult): void => {
    const serial = serialFromLabel(data);
    setProblem(serial ? null : 'This code holds no tracker serial');
    if (!serial || seen.current.has(serial) || (!many && seen.current.size > 0)) return;
    seen.current.add(serial);
    if (!many) onClose();
    onSerial(serial);
  };

  return (
    <Sheet tall title="Scan a tracker" onClose={onClose}>
      <Column fill gap="md" style={styles.content}>
        <View style={styles.viewfinder}>
          <CameraView
            style={StyleSheet.absoluteFill}
            barcodeScannerSettings={SETTINGS}
            onBarcodeScanned={onScanned}
            onMountError={() => setProblem('The camera could not be started; type the serial instead')}
          />
          <View style={styles.aim} />
        </View>
        <Notice text={problem} />
        <Text variant="small" tone="secondary" centred>
          Hold the barcode or QR code inside the frame.
        </Text>
      </Column>
    </Sheet>
  );
}

const useStyles = makeStyles((palette) => ({
  content: { padding: SPACE.gutter, paddingTop: 0 },
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: palette.inset,
  },
  aim: { width: '80%', height: 180, borderWidth: 2, borderColor: palette.accent, borderRadius: RADIUS.card },
}));

import { expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { SerialField } from '../../src/ui/components/scanning/SerialField';
import { getAllProps, pressButton } from './support/queries';
import { TestScreen } from './support/TestScreen';

async function openScanner({ granted, ...fieldProps }) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  render(<SerialField label="Serial" {...fieldProps} />, { wrapper: TestScreen });
  await pressButton('Scan barcode');
  return getAllProps('CameraView')[0];
}

test('requests Code 128, Code 39, QR and Data Matrix', async () => {
  const camera = await openScanner({ granted: true });
  expect(camera.barcodeScannerSettings.barcodeTypes).toEqual(['code128', 'code39', 'qr', 'datamatrix']);
});

test('normalises the scanned serial', async () => {
  const onChangeText = jest.fn();
  const camera = await openScanner({ granted: true, onChangeText });
  act(() => camera.onBarcodeScanned({ data: 'abc-12345' }));
  expect(onChangeText).toHaveBeenCalledWith('ABC12345');
});

test('submits once when the camera reports one code 30 times', async () => {
  const onSubmitEditing = jest.fn();
  const camera = await openScanner({ granted: true, onSubmitEditing });
  act(() => {
    for (let scanCount = 0; scanCount < 30; scanCount += 1) camera.onBarcodeScanned({ data: 'ABC12345' });
  });
  expect(onSubmitEditing).toHaveBeenCalledTimes(1);
});

test('shows a message instead of the camera when permission is denied', async () => {
  const camera = await openScanner({ granted: false });
  expect(screen.getByText('Camera access is off; type the serial instead')).toBeOnTheScreen();
  expect(camera).toBeUndefined();
});

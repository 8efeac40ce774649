import { Camera } from 'expo-camera';
import { Problem } from '../../domain/problem';
import { loadBarcodeDecoder } from './barcodeDecoder';

export async function prepareCamera(): Promise<void> {
  const permission = await Camera.requestCameraPermissionsAsync().catch(() => null);
  if (!permission?.granted) throw new Problem('Camera access is off; type the serial instead');
  await loadBarcodeDecoder();
}

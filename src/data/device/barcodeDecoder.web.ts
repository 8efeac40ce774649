import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: (): string => Asset.fromModule(decoder).uri };

/** expo-camera would fetch its decoder from a CDN, and fail silently without it. */
export async function loadBarcodeDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true });
}

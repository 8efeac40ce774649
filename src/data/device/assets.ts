import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAsset(bundled: number): Promise<Uint8Array> {
  const asset = await Asset.fromModule(bundled).downloadAsync();
  return new File(asset.localUri ?? asset.uri).bytes();
}

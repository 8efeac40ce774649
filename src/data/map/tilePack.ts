import { strFromU8, unzipSync } from 'fflate';
import dark from '../../../assets/map/tiles-dark.zip';
import light from '../../../assets/map/tiles-light.zip';
import { TILE_INDEX_FILE, type TileIndex } from '../../domain/geography/tiles';
import { readAsset } from '../device/assets';

export const TILE_PACKS = { dark, light };
export type TileScheme = keyof typeof TILE_PACKS;

/** Each tile's PNG by its name. Tiles that look alike share one array. */
export async function readTilePack(scheme: TileScheme): Promise<Map<string, Uint8Array>> {
  const files = unzipSync(await readAsset(TILE_PACKS[scheme]));
  const index = JSON.parse(strFromU8(files[TILE_INDEX_FILE] as Uint8Array)) as TileIndex;
  return new Map(Object.entries(index).map(([name, picture]) => [name, files[picture] as Uint8Array]));
}

import { memoize } from 'es-toolkit/function/memoize';
import { loadOnce } from './loadOnce';
import { readTilePack, type TileScheme } from './tilePack';

/** Gives the address of a tile by its name. */
export const loadTiles = loadOnce(async (scheme: TileScheme): Promise<(name: string) => string> => {
  const tiles = await readTilePack(scheme);
  const addressOf = memoize((png?: Uint8Array) =>
    URL.createObjectURL(new Blob([png as BlobPart], { type: 'image/png' })),
  );
  return (name) => addressOf(tiles.get(name));
});

import { chunk } from 'es-toolkit/array/chunk';
import { delay } from 'es-toolkit/promise/delay';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { loadOnce } from './loadOnce';
import { readTilePack, TILE_PACKS, type TileScheme } from './tilePack';

const FILES_PER_TURN = 20;

/** Gives the address of a tile by its name. The native map reads files, so a pack is unpacked on first use. */
export const loadTiles = loadOnce(async (scheme: TileScheme): Promise<(name: string) => string> => {
  const folder = new Directory(Paths.cache, `tiles-${scheme}-${Asset.fromModule(TILE_PACKS[scheme]).hash}`);
  const finished = new File(folder, 'finished');
  if (!finished.exists) {
    folder.create({ idempotent: true });
    for (const tiles of chunk([...(await readTilePack(scheme))], FILES_PER_TURN)) {
      for (const [name, png] of tiles) new File(folder, name).write(png);
      // Lets the screen draw and answer touches.
      await delay(0);
    }
    finished.create();
  }
  return (name) => `${folder.uri.replace(/\/$/, '')}/${name}`;
});

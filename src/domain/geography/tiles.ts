/** The bundled tiles go this far in. Closer views enlarge them. */
export const DEEPEST_TILE_ZOOM = 6;
export const TILE_SIZE_PX = 512;

export function tileName(zoom: number | string, x: number | string, y: number | string): string {
  return `${zoom}-${x}-${y}.png`;
}

/** Most tiles are open sea or bare land, so a pack holds each picture once, and an index of which tile shows which. */
export const TILE_INDEX_FILE = 'index.json';
export type TileIndex = Record<string, string>;

import { strFromU8, unzipSync } from 'fflate';
import townsPack from '../../../assets/map/towns.zip';
import { Towns, type TownRow } from '../../domain/geography/towns';
import { readAsset } from '../device/assets';
import { loadOnce } from './loadOnce';

export const loadTowns = loadOnce(async () => {
  const json = unzipSync(await readAsset(townsPack))['towns.json'] as Uint8Array;
  return new Towns(JSON.parse(strFromU8(json)) as TownRow[]);
});

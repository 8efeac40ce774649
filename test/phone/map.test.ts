import { Buffer } from 'node:buffer';
import { beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { TownLabel } from '../../src/ui/components/map/Pins';
import { getAllProps } from './support/queries';
import { renderPacificRoute } from './support/routeMap';

beforeEach(() => renderPacificRoute());

test('replaces the base map with tiles from the cache directory', () => {
  expect(getAllProps('UrlTile')).toMatchObject([
    { urlTemplate: 'file:///cache/tiles-dark-hash/{z}-{x}-{y}.png', maximumNativeZ: 6, shouldReplaceMapContent: true },
  ]);
});

test('extracts the last tile of the deepest zoom level as a PNG', async () => {
  const bytes = await new File('file:///cache/tiles-dark-hash/6-63-63.png').bytes();
  expect(Buffer.from(bytes).toString('latin1', 1, 4)).toBe('PNG');
});

test('centres a Pacific route on the Pacific', () => {
  expect(getAllProps('MapView')[0].initialRegion.longitude).toBeCloseTo(-171.34);
});

test('splits the polyline at the antimeridian', () => {
  const longitudes = getAllProps('Polyline').map(({ coordinates }) => coordinates.map(({ longitude }) => longitude));
  expect(longitudes).toEqual([
    [170, 180],
    [-180, -170],
  ]);
});

test('draws a geofence at the origin and at the destination', () => {
  expect(getAllProps('Circle')).toMatchObject([
    { center: { latitude: 35.45 }, radius: 1_000 },
    { center: { latitude: 47.6 }, radius: 1_000 },
  ]);
});

test('marks the latest position with a longitude in the range -180 to 180', () => {
  expect(screen.getByLabelText('Latest position').props.coordinate).toEqual({ latitude: 50, longitude: -170 });
});

test('labels the towns in the viewport', () => {
  expect(screen.UNSAFE_queryAllByType(TownLabel).length).toBeGreaterThan(0);
});

test('declares the pixel size of the bundled tiles', async () => {
  const bytes = await new File('file:///cache/tiles-dark-hash/0-0-0.png').bytes();
  const pngWidth = Buffer.from(bytes).readUInt32BE(16);
  expect(getAllProps('UrlTile')[0].tileSize).toBe(pngWidth);
});

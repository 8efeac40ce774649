import { readFileSync } from 'node:fs';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import Constants from 'expo-constants';
import { File } from 'expo-file-system';
import { loadTiles } from '../../../src/data/map/tiles';
import { loadTowns } from '../../../src/data/map/towns';
import { RouteMap } from '../../../src/ui/components/map/RouteMap';
import { CONDITION_LOOKS } from '../../../src/ui/theme/looks';
import { TestScreen } from './TestScreen';

const PLAN = {
  origin_lat: 35.45,
  origin_lng: 139.66,
  origin_label: 'Yokohama',
  dest_lat: 47.6,
  dest_lng: -122.34,
  dest_label: 'Seattle',
  geofence_m: 1_000,
};
const ROUTE = [
  {
    side: 'above',
    points: [
      { lat: 50, lng: 170 },
      { lat: 50, lng: 190 },
    ],
  },
];

function mockMapAsset(name) {
  new File(name).write(new Uint8Array(readFileSync(`assets/map/${name}.zip`)));
  Asset.fromModule.mockReturnValue({ hash: 'hash', downloadAsync: async () => ({ localUri: name }) });
}

/** Renders a trip from Yokohama to Seattle whose route runs from 170° E to 170° W, with the real map assets. */
export async function renderPacificRoute({ hasAndroidMapKey = true } = {}) {
  Constants.expoConfig.extra = { hasAndroidMapKey };
  mockMapAsset('tiles-dark');
  await loadTiles('dark');
  mockMapAsset('towns');
  await loadTowns();
  render(<RouteMap plan={PLAN} route={ROUTE} look={CONDITION_LOOKS.too_warm} />, { wrapper: TestScreen });
  const attribution = screen.queryByText(/Natural Earth/);
  await act(async () => {
    // The event bubbles to the map card, which renders the map once it has a size.
    if (attribution) fireEvent(attribution, 'layout', { nativeEvent: { layout: { width: 350, height: 400 } } });
  });
}

import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { wrapped, type Position } from '../../domain/geography/position';
import { Problem } from '../../domain/problem';

export async function isLocationDenied(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).status === 'denied';
}

/** Null if the user says no. */
export async function currentPosition(): Promise<Position | null> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
  const { coords } = await Location.getCurrentPositionAsync().catch(() => {
    throw new Problem('Your location could not be found. Choose the place another way');
  });
  return { lat: coords.latitude, lng: coords.longitude };
}

export function openInMaps(position: Position): Promise<unknown> {
  const { lat, lng } = wrapped(position);
  return Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?ll=${lat},${lng}&q=Tracker`,
      android: `geo:${lat},${lng}?q=${lat},${lng}`,
      default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=13/${lat}/${lng}`,
    }),
  );
}

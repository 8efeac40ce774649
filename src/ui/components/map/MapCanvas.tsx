import { useIsFocused } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polyline, UrlTile, type LatLng, type Region } from 'react-native-maps';
import { wrapped, type Position } from '../../../domain/geography/position';
import { DEEPEST_TILE_ZOOM, TILE_SIZE_PX, tileName } from '../../../domain/geography/tiles';
import { centreOf, splitAtAntimeridian, type Bounds } from '../../../domain/geography/viewport';
import { withOpacity } from '../../theme/palette';
import { usePalette, useScheme } from '../../theme/useTheme';
import { CLOSEST_ZOOM, FENCE_OPACITY, ROUTE_WIDTH, type MapCanvasProps, type MapMarker } from './scene';

const FIRST_DRAW_MS = 500;

/** Android's map view crashes without a Google Maps key, even when it shows only our own tiles. */
export function canDrawMap(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;
}

export function MapCanvas({
  frame,
  tileAddress,
  markers,
  lines = [],
  fences = [],
  onMoved,
  onPress,
}: MapCanvasProps): ReactNode {
  const palette = usePalette();
  const scheme = useScheme();
  const map = useRef<MapView>(null);
  useEffect(() => map.current?.animateToRegion(regionOf(frame)), [frame]);
  const tiles = tileAddress?.(tileName('{z}', '{x}', '{y}'));
  const isScreenFocused = useIsFocused();
  // When a detached Android map is reattached, its polylines revert to their initial coordinates. Remounting avoids that.
  if (Platform.OS === 'android' && !isScreenFocused) return null;

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(frame)}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle={scheme}
      maxZoomLevel={CLOSEST_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => onMoved(boundsOf(region))}
      onPress={({ nativeEvent: { coordinate } }) => onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })}
    >
      {tiles && (
        <UrlTile
          key={tiles}
          urlTemplate={tiles}
          maximumNativeZ={DEEPEST_TILE_ZOOM}
          tileSize={TILE_SIZE_PX}
          shouldReplaceMapContent
          zIndex={-1}
        />
      )}
      {fences.map(({ centre, radius_m }, index) => (
        <Circle
          key={index}
          center={coordinateOf(centre)}
          radius={radius_m}
          strokeColor={palette.accent}
          fillColor={withOpacity(palette.accent, FENCE_OPACITY)}
        />
      ))}
      {lines.flatMap(({ points, tone }, index) =>
        splitAtAntimeridian(points).map((part, partIndex) => (
          <Polyline
            key={`${index} ${partIndex}`}
            coordinates={part.map(coordinateOf)}
            strokeColor={palette[tone]}
            strokeWidth={ROUTE_WIDTH}
          />
        )),
      )}
      {markers.map((marker) => (
        <StillMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}

/** Android redraws a marker that tracks its view on every frame, so tracking stops once it is drawn. */
function StillMarker({ marker: { position, layer, label, onPress, content } }: { marker: MapMarker }): ReactNode {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={coordinateOf(position)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={layer}
      tracksViewChanges={!drawn}
      accessibilityLabel={label}
      onPress={onPress}
    >
      {content}
    </Marker>
  );
}

function coordinateOf(position: Position): LatLng {
  const { lat, lng } = wrapped(position);
  return { latitude: lat, longitude: lng };
}

function regionOf(bounds: Bounds): Region {
  return {
    ...coordinateOf(centreOf(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function boundsOf({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  // Android reports a negative width for a view across the antimeridian.
  const across = (longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta) / 2;
  return {
    west: longitude - across,
    east: longitude + across,
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}

import 'leaflet/dist/leaflet.css';
import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { DEEPEST_TILE_ZOOM, tileName } from '../../../domain/geography/tiles';
import { Touchable } from '../../primitives/Touchable';
import { usePalette } from '../../theme/useTheme';
import { CLOSEST_ZOOM, FENCE_OPACITY, ROUTE_WIDTH, type MapCanvasProps, type MapMarker } from './scene';

export function canDrawMap(): boolean {
  return true;
}

export function MapCanvas({ frame, tileAddress, markers, lines, fences, onMoved, onPress }: MapCanvasProps): ReactNode {
  const palette = usePalette();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const pressed = useEffectEvent(({ latlng: { lat, lng } }: Leaflet.LeafletMouseEvent) => onPress?.({ lat, lng }));
  const moved = useEffectEvent((bounds: Leaflet.LatLngBounds) =>
    onMoved({ west: bounds.getWest(), south: bounds.getSouth(), east: bounds.getEast(), north: bounds.getNorth() }),
  );

  useEffect(() => {
    const element = container.current as HTMLDivElement;
    // Leaflet throws if a zoom animation ends after its map has been removed.
    const created = Leaflet.map(element, {
      zoomControl: false,
      attributionControl: false,
      zoomAnimation: false,
      fadeAnimation: false,
      zoomSnap: 0.25,
      maxZoom: CLOSEST_ZOOM,
    });
    created.on('click', (event) => pressed(event)).on('moveend', () => moved(created.getBounds()));
    const resizes = new ResizeObserver(() => element.clientWidth > 0 && created.invalidateSize());
    resizes.observe(element);
    setMap(created);
    return () => {
      resizes.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    map?.fitBounds(Leaflet.latLngBounds([frame.south, frame.west], [frame.north, frame.east]), { animate: false });
  }, [map, frame]);

  useEffect(() => {
    if (!map || !tileAddress) return;
    const tiles = Leaflet.tileLayer('', { maxNativeZoom: DEEPEST_TILE_ZOOM });
    tiles.getTileUrl = ({ x, y, z }) => tileAddress(tileName(z, x, y));
    return show(tiles, map);
  }, [map, tileAddress]);

  useEffect(() => {
    if (!map) return;
    const fenceStyle = { color: palette.accent, weight: 1, fillOpacity: FENCE_OPACITY, interactive: false };
    const circles = (fences ?? []).map(({ centre, radius_m }) =>
      Leaflet.circle(centre, { ...fenceStyle, radius: radius_m }),
    );
    const paths = (lines ?? []).map(({ points, tone }) =>
      Leaflet.polyline(points, { color: palette[tone], weight: ROUTE_WIDTH, interactive: false }),
    );
    return show(Leaflet.layerGroup([...circles, ...paths]), map);
  }, [map, lines, fences, palette]);

  return (
    <>
      <div
        ref={container}
        role="group"
        aria-label="Map"
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: palette.map.sea }}
      />
      {map && markers.map((marker) => <PortalMarker key={marker.key} map={map} marker={marker} />)}
    </>
  );
}

/** Lets Leaflet place the same views that the phone's map shows. */
function PortalMarker({
  map,
  marker: { position, layer, label, onPress, content },
}: {
  map: Leaflet.Map;
  marker: MapMarker;
}): ReactNode {
  const [element] = useState(() => document.createElement('div'));
  const { lat, lng } = position;
  useEffect(() => {
    const icon = Leaflet.divIcon({ html: element, className: '', iconSize: [0, 0] });
    return show(
      Leaflet.marker([lat, lng], { icon, interactive: false, keyboard: false, zIndexOffset: layer * 10_000 }),
      map,
    );
  }, [map, element, lat, lng, layer]);

  return createPortal(
    <div style={{ width: 'max-content', transform: 'translate(-50%, -50%)', pointerEvents: onPress ? 'auto' : 'none' }}>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}>{content}</View>
      )}
    </div>,
    element,
  );
}

function show(layer: Leaflet.Layer, map: Leaflet.Map): () => void {
  layer.addTo(map);
  return () => void layer.remove();
}

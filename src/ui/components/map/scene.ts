import type { ReactNode } from 'react';
import type { Position } from '../../../domain/geography/position';
import type { Bounds } from '../../../domain/geography/viewport';
import type { Tone } from '../../theme/palette';

// react-native-maps crops a zoom 6 tile by whole pixels, so the crop is empty from zoom 16.
export const CLOSEST_ZOOM = 14;
export const ROUTE_WIDTH = 4;
export const FENCE_OPACITY = 0.15;

export interface MapMarker {
  /** Must change whenever the content looks different: phones draw a marker once. */
  key: string;
  position: Position;
  content: ReactNode;
  layer: number;
  /** What a screen reader says for it. */
  label?: string;
  onPress?: () => void;
}

export interface MapScene {
  markers: MapMarker[];
  lines?: { points: Position[]; tone: Tone }[];
  fences?: { centre: Position; radius_m: number }[];
}

/** What the phone's map and the browser's both draw. */
export interface MapCanvasProps extends MapScene {
  /** The map moves here whenever this is a new object. */
  frame: Bounds;
  tileAddress: ((name: string) => string) | undefined;
  onMoved: (bounds: Bounds) => void;
  onPress?: (position: Position) => void;
}

import { useMemo, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { scaled, type Bounds, type Viewport } from '../../../domain/geography/viewport';
import { useTileAddresses } from '../../hooks/useMapData';
import { useSize } from '../../hooks/useSize';
import { EmptyState } from '../../primitives/EmptyState';
import { IconButton } from '../../primitives/IconButton';
import { Column } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { MapIcon, MaximizeIcon, MinusIcon, PlusIcon } from '../../theme/icons';
import { RADIUS, SPACE } from '../../theme/metrics';
import { makeStyles } from '../../theme/useTheme';
import { canDrawMap, MapCanvas } from './MapCanvas';
import type { MapCanvasProps, MapMarker } from './scene';
import { useTownLabels } from './useTownLabels';

const ROOM_FOR_ZOOM_BUTTONS = 300;

interface Props extends Pick<MapCanvasProps, 'lines' | 'fences' | 'onPress'> {
  /** Shown at first, and by the button. New data never moves a map that someone is looking at. */
  whole: Bounds;
  markersIn: (view: Viewport, moveTo: (bounds: Bounds) => void) => MapMarker[];
  /** What to say where no map can be drawn. */
  inWords: string;
}

export function MapCard({ whole, markersIn, inWords, ...drawn }: Props): ReactNode {
  const styles = useStyles();
  const [size, onLayout] = useSize();
  const [frame, setFrame] = useState(whole);
  const [bounds, setBounds] = useState(whole);
  const view = useMemo(() => size && { ...bounds, ...size }, [bounds, size]);
  const tiles = useTileAddresses();
  const markers = view ? markersIn(view, setFrame) : [];
  const labels = useTownLabels(view, markers);

  if (!canDrawMap()) return <EmptyState icon={MapIcon} title={inWords} hint="This build of the app has no map." />;
  return (
    <View style={styles.card} onLayout={onLayout}>
      {view && (
        <MapCanvas
          {...drawn}
          frame={frame}
          tileAddress={tiles.value}
          markers={[...labels, ...markers]}
          onMoved={setBounds}
        />
      )}
      <Column gap="xs" style={styles.controls}>
        <IconButton
          icon={MaximizeIcon}
          label="Show everything"
          busy={!tiles.value && !tiles.failure}
          onPress={() => setFrame({ ...whole })}
        />
        {Platform.OS === 'web' && (size?.height ?? 0) > ROOM_FOR_ZOOM_BUTTONS && (
          <>
            <IconButton icon={PlusIcon} label="Zoom in" onPress={() => setFrame(scaled(bounds, 0.45))} />
            <IconButton icon={MinusIcon} label="Zoom out" onPress={() => setFrame(scaled(bounds, 1.9))} />
          </>
        )}
      </Column>
      <Text variant="caption" tone="secondary" allowFontScaling={false} style={styles.credit}>
        Natural Earth · GeoNames
      </Text>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  card: {
    flex: 1,
    minHeight: 120,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.map.sea,
  },
  controls: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
  credit: { position: 'absolute', left: SPACE.md, bottom: SPACE.xs, fontSize: 10, pointerEvents: 'none' },
}));

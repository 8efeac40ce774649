import { useMemo, type ReactNode } from 'react';
import Supercluster from 'supercluster';
import { nearestCopy, type Position } from '../../../domain/geography/position';
import { boundsAround, centreOf, zoomOf, type Bounds, type Viewport } from '../../../domain/geography/viewport';
import { CONDITIONS } from '../../../domain/trackers/condition';
import type { RankedTracker } from '../../../domain/trackers/ranking';
import { countOf } from '../../../domain/units/numbers';
import { IconNote } from '../../primitives/Notice';
import { Column } from '../../primitives/Stack';
import { InfoIcon } from '../../theme/icons';
import { CONDITION_LOOKS } from '../../theme/looks';
import { MapCard } from './MapCard';
import { TrackerPin } from './Pins';
import { CLOSEST_ZOOM, type MapMarker } from './scene';

// Trackers that stay together beyond this zoom share a truck or a depot, and are listed instead.
const LAST_SPLITTING_ZOOM = 12;

interface Props {
  /** Most urgent first, so a cluster's lowest index is its worst tracker. */
  entries: readonly RankedTracker[];
  onChoose: (serials: string[]) => void;
}

export function FleetMap({ entries, onChoose }: Props): ReactNode {
  const located = useMemo(
    () =>
      entries.flatMap((entry) =>
        entry.tracker.latest.position ? { ...entry, position: entry.tracker.latest.position.value } : [],
      ),
    [entries],
  );
  const clusters = useMemo(() => clustersOf(located.map(({ position }) => position)), [located]);

  const markersIn = (view: Viewport, moveTo: (bounds: Bounds) => void): MapMarker[] =>
    clusters
      .getClusters([view.west, view.south, view.east, view.north], Math.round(zoomOf(view)))
      .flatMap(({ geometry, properties }) => {
        const worst = located[properties.index];
        if (!worst) return [];
        const { tracker, condition } = worst;
        const cluster = 'cluster' in properties ? properties : null;
        const [lng = 0, lat = 0] = geometry.coordinates;
        const onPress = (): void => {
          if (!cluster) return onChoose([tracker.serial]);
          const members = clusters
            .getLeaves(cluster.cluster_id, Infinity)
            .flatMap((leaf) => located[leaf.properties.index] ?? []);
          if (clusters.getClusterExpansionZoom(cluster.cluster_id) > LAST_SPLITTING_ZOOM)
            onChoose(members.map((member) => member.tracker.serial));
          else
            moveTo(
              boundsAround(
                members.map(({ position }) => position),
                0.01,
              ),
            );
        };
        const subject = cluster
          ? `${countOf(cluster.point_count, 'tracker')}, at worst`
          : (tracker.trip?.shipment.name ?? tracker.serial);
        return {
          key: `${tracker.serial} ${condition.kind} ${cluster?.point_count}`,
          label: `${subject}: ${CONDITIONS[condition.kind].label}`,
          position: nearestCopy({ lat, lng }, centreOf(view)),
          layer: 10 - CONDITIONS[condition.kind].rank,
          content: <TrackerPin {...CONDITION_LOOKS[condition.kind]} count={cluster?.point_count} />,
          onPress,
        };
      });

  const unplaced = entries.length - located.length;
  return (
    <Column fill gap="sm">
      <MapCard
        whole={boundsAround(
          located.map(({ position }) => position),
          2,
        )}
        markersIn={markersIn}
        inWords="Open a tracker to see its position"
      />
      <IconNote icon={InfoIcon} text={unplaced > 0 && `${countOf(unplaced, 'tracker')} without a position`} />
    </Column>
  );
}

function clustersOf(positions: readonly Position[]): Supercluster<{ index: number }, { index: number }> {
  const clusters = new Supercluster<{ index: number }, { index: number }>({
    radius: 56,
    extent: 256,
    maxZoom: CLOSEST_ZOOM,
    reduce: (worst, { index }) => {
      worst.index = Math.min(worst.index, index);
    },
  });
  return clusters.load(
    positions.map(({ lat, lng }, index) => ({
      type: 'Feature',
      properties: { index },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  );
}

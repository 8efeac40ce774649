import { memo, type ReactNode } from 'react';
import { allowedActions, type TrackerAction } from '../../../domain/trackers/actions';
import type { RankedTracker } from '../../../domain/trackers/ranking';
import { useHasRole, useOffline } from '../../hooks/useSession';
import { ACTION_LOOKS, useTrackerActions } from '../../hooks/useTrackerActions';
import { usePalette } from '../../theme/useTheme';
import { SwipeRow, type SwipeAction, type SwipeSide } from './SwipeRow';
import { TrackerCard } from './TrackerCard';

interface Props {
  entry: RankedTracker;
  open: SwipeSide | null;
  onOpen: (serial: string, side: SwipeSide | null) => void;
  onPress: (serial: string) => void;
}

export const TrackerRow = memo(function TrackerRow({ entry, open, onOpen, onPress }: Props): ReactNode {
  const { tracker } = entry;
  const palette = usePalette();
  const offline = useOffline();
  const { act, progress } = useTrackerActions(tracker.serial, tracker.trip);
  const allowed = useHasRole('operator') ? allowedActions(tracker) : [];
  const offer = (...kinds: TrackerAction[]): SwipeAction[] =>
    allowed
      .filter((kind) => kinds.includes(kind))
      .map((kind) => ({
        ...ACTION_LOOKS[kind],
        colour: palette[offline ? 'neutralFill' : ACTION_LOOKS[kind].fill],
        onPress: () => act(kind),
      }));

  return (
    <SwipeRow
      actions={{
        leading: offer('close_trip', 'reopen_trip'),
        trailing: offer('relaunch', 'suspend_alerts', 'resume_alerts'),
      }}
      open={open}
      onOpen={(side) => onOpen(tracker.serial, side)}
      onPress={() => onPress(tracker.serial)}
    >
      <TrackerCard entry={entry} busy={progress !== 'idle'} />
    </SwipeRow>
  );
});

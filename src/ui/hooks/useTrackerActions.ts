import { create } from 'zustand';
import type { TrackerAction } from '../../domain/trackers/actions';
import type { TripOutline } from '../../domain/trips/trip';
import { PackageCheckIcon, PauseIcon, PlayIcon, RotateCcwIcon, UndoIcon, type IconShape } from '../theme/icons';
import { useChange } from './useChange';
import { confirm } from './useDialog';
import { track, whenConnected, type Progress } from './useTask';
import { showDone, showProblem } from './useToast';

interface ActionLook {
  label: string;
  effect: string;
  done: string;
  icon: IconShape;
  fill: 'neutralFill' | 'goodFill' | 'dangerFill';
}

export const ACTION_LOOKS: Record<TrackerAction, ActionLook> = {
  close_trip: {
    label: 'Close trip',
    effect: 'Ends the trip and its alerts',
    done: 'Trip closed',
    icon: PackageCheckIcon,
    fill: 'neutralFill',
  },
  reopen_trip: {
    label: 'Reopen trip',
    effect: 'Takes in the readings since it closed',
    done: 'Trip reopened',
    icon: UndoIcon,
    fill: 'goodFill',
  },
  relaunch: {
    label: 'Relaunch',
    effect: 'Frees the tracker for a new shipment',
    done: 'Tracker relaunched',
    icon: RotateCcwIcon,
    fill: 'dangerFill',
  },
  suspend_alerts: {
    label: 'Suspend alerts',
    effect: 'Readings are still stored',
    done: 'Alerts suspended',
    icon: PauseIcon,
    fill: 'neutralFill',
  },
  resume_alerts: {
    label: 'Resume alerts',
    effect: 'Alerts start again with the next reading',
    done: 'Alerts resumed',
    icon: PlayIcon,
    fill: 'goodFill',
  },
};

// By serial, not in a row: a list recycles its rows, and Tracker Detail shows the same progress.
const useProgress = create<Record<string, Progress>>(() => ({}));

interface TrackerActions {
  progress: Progress;
  /** `onSend` is called once the user has confirmed, where that is needed. */
  act: (kind: TrackerAction, onSend?: () => void) => void;
}

export function useTrackerActions(serial: string, trip: TripOutline | null): TrackerActions {
  const change = useChange();
  const progress = useProgress((all) => all[serial] ?? 'idle');

  const onProgress = (next: Progress): void => useProgress.setState({ [serial]: next });
  const act = async (kind: TrackerAction, onSend?: () => void): Promise<void> => {
    if (!trip || (useProgress.getState()[serial] ?? 'idle') !== 'idle') return;
    const message = `${trip.state === 'open' ? 'Its trip closes and cannot' : 'Its trip can no longer'} be reopened. The tracker becomes idle and its history is kept.`;
    if (
      kind === 'relaunch' &&
      !(await confirm({ icon: RotateCcwIcon, title: `Relaunch ${serial}?`, message, confirmLabel: 'Relaunch' }))
    )
      return;
    onSend?.();
    await track(
      () => change({ kind, serial, trip_id: trip.id }).then(() => showDone(ACTION_LOOKS[kind].done)),
      onProgress,
      showProblem,
    );
  };
  return { progress, act: (kind, onSend) => whenConnected(() => void act(kind, onSend))() };
}

import type { Tracker } from './tracker';

export const TRACKER_ACTIONS = ['close_trip', 'reopen_trip', 'relaunch', 'suspend_alerts', 'resume_alerts'] as const;
export type TrackerAction = (typeof TRACKER_ACTIONS)[number];

/** Asked by the swipe menu, Tracker Detail and the server alike. */
export function allowedActions(tracker: Pick<Tracker, 'status' | 'alerts_suspended'>): TrackerAction[] {
  if (tracker.status === 'idle') return [];
  return [
    tracker.status === 'active' ? 'close_trip' : 'reopen_trip',
    'relaunch',
    tracker.alerts_suspended ? 'resume_alerts' : 'suspend_alerts',
  ];
}

import type { ActionOf } from '../../../src/domain/changes/action';
import { Problem } from '../../../src/domain/problem';
import { allowedActions, type TrackerAction } from '../../../src/domain/trackers/actions';
import type { Watched } from '../../../src/domain/trackers/watch';
import { relaunch, reopenTrip } from '../../../src/domain/trips/transitions';
import type { Trip } from '../../../src/domain/trips/trip';
import { writeIfUnchanged } from '../store/atomically';
import { stageTracker, type HeldTracker } from '../store/trackers';
import { inTurn, standingOf, type Applied, type ChangeContext } from './context';
import { endCurrentTrip, holdTrip } from './heldTrip';

const ALREADY_DONE: Record<TrackerAction, string> = {
  close_trip: 'This trip is already closed',
  reopen_trip: 'This trip is already open',
  relaunch: 'This tracker has already been relaunched',
  suspend_alerts: 'Alerts are already suspended',
  resume_alerts: 'Alerts are already on',
};

export async function actOnTracker(context: ChangeContext, action: ActionOf<TrackerAction>): Promise<Applied> {
  const { snapshot, trip, held } = await holdTrip(context, action);
  if (held?.tracker.trip?.id !== trip.id)
    throw new Problem('This tracker has since been relaunched or started another trip');
  if (!allowedActions(held.tracker).includes(action.kind)) throw new Problem(ALREADY_DONE[action.kind]);

  const { tripFields, ...watched } = await act(context, action.kind, held);
  if (Object.keys(tripFields).length > 0) writeIfUnchanged(context.batch, snapshot, tripFields);
  stageTracker(context.db, context.batch, held, watched, context.now);
  return {
    trip_ids: [trip.id],
    before: standingOf(trip, held.tracker),
    after: standingOf({ ...trip, ...tripFields }, watched.tracker),
  };
}

async function act(
  context: ChangeContext,
  kind: TrackerAction,
  held: HeldTracker,
): Promise<Watched & { tripFields: Partial<Trip> }> {
  if (kind === 'close_trip' || kind === 'relaunch') {
    const { tracker, ending } = await endCurrentTrip(context, held);
    return { tracker: kind === 'relaunch' ? relaunch(tracker) : tracker, findings: [], tripFields: ending };
  }
  const tracker = inTurn(held.tracker, context);
  if (kind === 'reopen_trip') {
    return {
      ...(await reopenTrip(tracker, held.log, context.now)),
      tripFields: { state: 'open', closed_at: null, assessment: null },
    };
  }
  return { tracker: { ...tracker, alerts_suspended: kind === 'suspend_alerts' }, findings: [], tripFields: {} };
}

import { replanTrip } from '../../../src/domain/alerts/replan';
import type { ActionOf } from '../../../src/domain/changes/action';
import { Problem } from '../../../src/domain/problem';
import { hasSameLimits, LIMITS_ARE_FIXED, type Shipment } from '../../../src/domain/shipments/shipment';
import { NO_TRACKER_FOUND } from '../../../src/domain/trackers/guestView';
import { searchTermsOf } from '../../../src/domain/trips/search';
import { findStartProblem } from '../../../src/domain/trips/start';
import { relaunch, startTrip } from '../../../src/domain/trips/transitions';
import { canDelete, MAX_TRIP_RECORDS, outlineOf, type Trip } from '../../../src/domain/trips/trip';
import { writeIfUnchanged } from '../store/atomically';
import { documentRef } from '../store/documents';
import { holdTracker, stageTracker } from '../store/trackers';
import { inTurn, standingOf, type Applied, type ChangeContext } from './context';
import { endCurrentTrip, holdTrip } from './heldTrip';

export async function createShipment(
  context: ChangeContext,
  { serial, shipment, started_at }: ActionOf<'create_shipment'>,
): Promise<Applied> {
  const { db, batch, author, changeId: id, madeAt, now } = context;
  const held = holdTracker(db, await documentRef(db, 'trackers', serial).get(), author.org_id);
  if (!held) throw new Problem(NO_TRACKER_FOUND, 'serial');
  const problem = findStartProblem(held.tracker, started_at, now);
  if (problem) throw problem;

  const started = await startTrip(
    inTurn(held.tracker, context),
    { id, shipment, started_at: started_at ?? madeAt },
    held.log,
    now,
  );
  const common = { id, org_id: author.org_id, tracker_id: serial, deleted: false };
  batch.create(documentRef(db, 'shipments', id), {
    ...shipment,
    ...common,
    created_by: author.id,
    created_at: madeAt,
  } satisfies Shipment);
  batch.create(documentRef(db, 'trips', id), {
    ...outlineOf(started.trip),
    ...common,
    shipment_id: id,
    alert_count: 0,
    assessment: null,
    decisions: [],
    replaced_limits: [],
    search_terms: searchTermsOf(serial, shipment),
  } satisfies Trip);
  stageTracker(db, batch, held, started, now);
  return { trip_ids: [id], before: standingOf(null, held.tracker), after: standingOf(started.trip, started.tracker) };
}

export async function editShipment(context: ChangeContext, action: ActionOf<'edit_shipment'>): Promise<Applied> {
  const { db, batch, now } = context;
  const { shipment } = action;
  const { snapshot, trip, held } = await holdTrip(context, action);
  const replaced_limits = [...trip.replaced_limits];
  if (!hasSameLimits(trip.shipment, shipment)) {
    if (trip.state === 'closed') throw new Problem(LIMITS_ARE_FIXED, 'temp_min');
    if (replaced_limits.length >= MAX_TRIP_RECORDS)
      throw new Problem(`Limits can be edited at most ${MAX_TRIP_RECORDS} times`, 'temp_min');
    const { temp_min, temp_max, allowance_min } = trip.shipment;
    replaced_limits.push({
      temp_min,
      temp_max,
      allowance_min,
      replaced_at: now,
      replaced_by_name: context.author.display_name,
    });
  }

  writeIfUnchanged(batch, snapshot, {
    shipment,
    replaced_limits,
    search_terms: searchTermsOf(trip.tracker_id, shipment),
  });
  batch.update(documentRef(db, 'shipments', trip.shipment_id), shipment);
  if (held?.tracker.trip?.id === trip.id) {
    const tracker = await replanTrip(inTurn(held.tracker, context), shipment, held.log);
    stageTracker(db, batch, held, { tracker, findings: [] }, now);
  }
  return {
    trip_ids: [trip.id],
    before: standingOf(trip, held?.tracker),
    after: standingOf({ ...trip, shipment }, held?.tracker),
  };
}

export async function deleteShipment(context: ChangeContext, action: ActionOf<'delete_shipment'>): Promise<Applied> {
  const { db, batch, now } = context;
  const { snapshot, trip, held } = await holdTrip(context, action);
  if (!canDelete(trip)) throw new Problem('A shipment with a decision cannot be deleted');

  const ended = held?.tracker.trip?.id === trip.id ? await endCurrentTrip(context, held) : undefined;
  const tracker = ended ? relaunch(ended.tracker) : held?.tracker;
  writeIfUnchanged(batch, snapshot, { ...ended?.ending, deleted: true });
  batch.update(documentRef(db, 'shipments', trip.shipment_id), { deleted: true });
  if (held && tracker)
    stageTracker(db, batch, held, { tracker: { ...tracker, trip_count: tracker.trip_count - 1 }, findings: [] }, now);
  return { trip_ids: [trip.id], before: standingOf(trip, held?.tracker), after: standingOf(null, tracker) };
}

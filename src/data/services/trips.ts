import type { Bytes, DocumentData } from 'firebase/firestore';
import { dayOf, unpackBlocks } from '../../domain/readings/block';
import type { Reading } from '../../domain/readings/reading';
import { thinLines, traceOf, type Trace } from '../../domain/readings/trace';
import type { NamedQuery } from '../../domain/storage/queries';
import type { Trip, TripOutline } from '../../domain/trips/trip';
import type { Member } from '../firebase/client';
import { listenToDocument, listenToQuery } from '../firebase/listen';
import { queryOf } from '../firebase/queries';
import { firstHundred, pageOf, type Page, type Source } from '../live/source';

const CACHED_COLUMNS = 600;

export interface Recording {
  /** Null in the offline copy, whose trace is thinned and so must never feed a figure. */
  readings: Reading[] | null;
  trace: Trace;
}

export function tripById({ db }: Member, tripId: string): Source<Trip | null> {
  return { key: `trip/${tripId}`, listen: listenToDocument(db, 'trips', tripId), forCache: (trip) => trip };
}

export function recordingOf({ db, orgId }: Member, serial: string, trip: TripOutline): Source<Recording> {
  const { started_at, shipment } = trip;
  const end = trip.closed_at ?? Number.MAX_SAFE_INTEGER;
  const unpack = ({ day, runs }: DocumentData): Reading[] =>
    unpackBlocks([{ day, runs: (runs as Bytes[]).map((run) => run.toUint8Array()) }], started_at, end);
  const join = (days: Reading[][]): Recording => {
    const readings = ([] as Reading[]).concat(...days);
    return { readings, trace: traceOf(readings, shipment) };
  };
  return {
    key: `recording/${trip.id}`,
    variant: [end, shipment.temp_min, shipment.temp_max].join(),
    listen: listenToQuery(queryOf(db, ['blocksBetween', orgId, serial, dayOf(started_at), dayOf(end)]), join, unpack),
    forCache: ({ trace }) => ({ readings: null, trace: { ...trace, lines: thinLines(trace.lines, CACHED_COLUMNS) } }),
  };
}

export function tripsOfTracker({ db, orgId }: Member, serial: string, size: number): Source<Page<Trip>> {
  const listen = listenToQuery(queryOf(db, ['tripsOfTracker', orgId, false, serial], size), pageOf<Trip>(size));
  return { key: `tripsOf/${serial}`, variant: size, listen, forCache: firstHundred };
}

export function tripsOfOrg({ db, orgId }: Member, term: string | undefined, size: number): Source<Page<Trip>> {
  const named: NamedQuery = term ? ['tripsWithTerm', orgId, false, term] : ['tripsOfOrg', orgId, false];
  const listen = listenToQuery(queryOf(db, named, size), pageOf<Trip>(size));
  return { key: `trips/${term ?? ''}`, variant: size, listen, forCache: term ? undefined : firstHundred };
}

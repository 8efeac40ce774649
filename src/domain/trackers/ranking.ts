import { ascending } from 'd3-array';
import { foldText } from '../text/search';
import type { Millis } from '../units/time';
import { conditionOf, CONDITIONS, type Condition } from './condition';
import type { Tracker } from './tracker';

export interface RankedTracker {
  tracker: Tracker;
  condition: Condition;
  /** Name, reference and serial, folded for searching and sorting. */
  text: string;
  rankedAt: Millis;
}

// A reading changes one tracker among thousands; the others keep their entry, and so their rendered row.
const remembered = new WeakMap<Tracker, RankedTracker>();

function ranked(tracker: Tracker, now: Millis): RankedTracker {
  const known = remembered.get(tracker);
  if (known?.rankedAt === now) return known;
  const shipment = tracker.trip?.shipment;
  const text = known?.text ?? foldText([shipment?.name, shipment?.reference, tracker.serial].join(' '));
  const entry = { tracker, condition: conditionOf(tracker, now), text, rankedAt: now };
  remembered.set(tracker, entry);
  return entry;
}

/** Within a rank the newest trouble comes first, since the dispatcher has seen the older ones. */
export function mostUrgentFirst(trackers: readonly Tracker[], now: Millis): RankedTracker[] {
  return trackers
    .map((tracker) => ranked(tracker, now))
    .sort(
      (a, b) =>
        CONDITIONS[a.condition.kind].rank - CONDITIONS[b.condition.kind].rank ||
        (b.condition.since ?? 0) - (a.condition.since ?? 0) ||
        ascending(a.text, b.text),
    );
}

/** Fresh entries in an earlier order, with new trackers at the end. */
export function inHeldOrder(
  shown: readonly RankedTracker[],
  all: readonly RankedTracker[],
  heldSerials: readonly string[],
): RankedTracker[] {
  const bySerial = new Map(all.map((entry) => [entry.tracker.serial, entry]));
  const serials = new Set([...heldSerials, ...shown.map(({ tracker }) => tracker.serial)]);
  return [...serials].flatMap((serial) => bySerial.get(serial) ?? []);
}

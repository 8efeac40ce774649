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

/** Sorts `trackers` by urgency at time `now`, most urgent first. */
type RankTrackers = (trackers: readonly Tracker[], now: Millis) => RankedTracker[];

/**
 * Returns a memoised ranking function: an unchanged tracker keeps its entry while `now` is the same, so its row does
 * not re-render. Callers with different clocks each need their own, or they invalidate each other's entries.
 */
export function createRanker(): RankTrackers {
  const entryByTracker = new WeakMap<Tracker, RankedTracker>();

  function getEntry(tracker: Tracker, now: Millis): RankedTracker {
    const cachedEntry = entryByTracker.get(tracker);
    if (cachedEntry?.rankedAt === now) return cachedEntry;
    const shipment = tracker.trip?.shipment;
    const text = cachedEntry?.text ?? foldText([shipment?.name, shipment?.reference, tracker.serial].join(' '));
    const entry = { tracker, condition: conditionOf(tracker, now), text, rankedAt: now };
    entryByTracker.set(tracker, entry);
    return entry;
  }

  return (trackers, now) => trackers.map((tracker) => getEntry(tracker, now)).sort(compareUrgency);
}

/** Within a rank the latest `condition.since` sorts first, because the dispatcher has already seen older conditions. */
function compareUrgency(a: RankedTracker, b: RankedTracker): number {
  return (
    CONDITIONS[a.condition.kind].rank - CONDITIONS[b.condition.kind].rank ||
    (b.condition.since ?? 0) - (a.condition.since ?? 0) ||
    ascending(a.text, b.text)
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

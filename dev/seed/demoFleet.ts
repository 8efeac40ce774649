import { setTimeout as pause } from 'node:timers/promises';
import { range } from 'd3-array';
import { HOUR, SECOND, type Millis } from '../../src/domain/units/time';
import type { StackAddress } from '../stack/addresses';
import { runSweep, sendReadings } from '../stack/http';
import { LOADS, type Load } from './loads';
import { DEV_INGEST_KEY } from './logins';
import { planOf, type SeededOrganisation } from './organisation';
import { measurementsAt, positionAt } from './simulate';

const HISTORY_READINGS_PER_HOUR = 6;
const REPORT_EVERY = 30 * SECOND;

/** Plays a load's past: its shipment, its readings through the real endpoint, and what operators did. */
export async function seedLoad(
  stack: StackAddress,
  org: SeededOrganisation,
  load: Load,
  seededAt: Millis,
): Promise<void> {
  const { serial, route, departs, arrives } = load;
  const timeOf = (hour: number): Millis => Math.round(seededAt + hour * HOUR);
  const [origin_country, dest_country] = route.countries;
  const shipment = planOf(
    { ...positionAt(load, departs), label: route.from },
    { ...positionAt(load, arrives), label: route.to },
    { ...load.plan, origin_country, dest_country },
  );
  const trip = {
    serial,
    trip_id: await org.applyAt(timeOf(departs), { kind: 'create_shipment', serial, shipment, started_at: null }),
  };

  const steps = ((load.closed ?? load.lastReport ?? 0) - departs) * HISTORY_READINGS_PER_HOUR;
  const hours = range(steps + 1).map((step) => departs + step / HISTORY_READINGS_PER_HOUR);
  await sendReadings(
    stack,
    org.key,
    serial,
    hours.map((hour) => ({ recorded_at: timeOf(hour), ...measurementsAt(load, hour) })),
  );

  if (load.suspended) await org.applyAt(timeOf(load.suspended), { kind: 'suspend_alerts', ...trip });
  if (!load.closed) return;
  await org.applyAt(timeOf(load.closed), { kind: 'close_trip', ...trip });
  if (load.released)
    await org.applyAt(timeOf(load.closed + 0.5), {
      kind: 'decide',
      ...trip,
      outcome: 'released',
      reason: null,
      verdict: 'within_limits',
      reading_count: hours.length,
      minutes_out_of_range: 0,
    });
}

export async function keepFleetReporting(stack: StackAddress, seededAt: Millis, signal: AbortSignal): Promise<void> {
  const reporting = LOADS.filter((load) => load.closed === undefined && load.lastReport === undefined);
  const complain = (error: Error): unknown => signal.aborted || console.error(`Demo fleet: ${error.message}`);
  while (!signal.aborted) {
    for (const load of reporting) {
      await pause(REPORT_EVERY / reporting.length);
      await sendReadings(stack, DEV_INGEST_KEY, load.serial, [
        measurementsAt(load, (Date.now() - seededAt) / HOUR),
      ]).catch(complain);
    }
    await runSweep(stack).catch(complain);
  }
}

import { queryOf, readAll } from '../../functions/src/store/documents';
import type { Alert } from '../../src/domain/alerts/alert';
import { HOUR, MINUTE, type Millis } from '../../src/domain/units/time';
import type { StackAddress } from '../stack/addresses';
import { adminServices } from '../stack/adminServices';
import { runSweep } from '../stack/http';
import { seedLoad } from './demoFleet';
import { IDLE_SERIALS, LOADS } from './loads';
import { DEV_INGEST_KEY } from './logins';
import { seedOrganisation } from './organisation';

/** Fills empty emulators with the logins, the demo fleet and a second organisation. Gives the fleet's "now". */
export async function seed(stack: StackAddress): Promise<Millis> {
  const services = adminServices(stack);
  const org = await seedOrganisation(services, 'Demo Cold Freight', '', DEV_INGEST_KEY);
  const other = await seedOrganisation(services, 'Other Demo Foods', 'other-', `other-${DEV_INGEST_KEY}`);
  await other.register(['OTHER0001']);
  await org.register([...LOADS.map(({ serial }) => serial), ...IDLE_SERIALS]);

  const seededAt = Date.now();
  for (const load of LOADS) await seedLoad(stack, org, load, seededAt);
  await runSweep(stack);

  for (const alert of await readAll<Alert>(queryOf(services.db, 'alertsOfOrg', org.id))) {
    if (alert.raised_at > seededAt - 3 * HOUR) continue;
    const note = alert.type.startsWith('temp_') ? 'Carrier called; cooling unit checked' : null;
    await org.applyAt(alert.raised_at + 6 * MINUTE, { kind: 'acknowledge', alert_ids: [alert.id], note });
  }
  return seededAt;
}

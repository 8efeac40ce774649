import { setLogLevel } from 'firebase/firestore';
import { DEV_PASSWORD } from '../../../dev/seed/logins';
import { loopbackStack } from '../../../dev/stack/addresses';
import { adminServices } from '../../../dev/stack/adminServices';
import { signedInMember } from '../../../dev/stack/emulatorClient';
import { keyRefOf } from '../../../functions/src/ingest/keys';
import { storeReadings } from '../../../functions/src/ingest/storeReadings';
import { newOrganisation } from '../../support/organisation';

// Refusals are what these tests ask for; the SDK would log each one.
setLogLevel('silent');

export const stack = loopbackStack(10_000);
export const services = adminServices(stack);
export const newOrg = () => newOrganisation(services, stack);
export const signInAs = (profile) => signedInMember(stack, profile.user_id, DEV_PASSWORD);

/** The server's jobs called directly, in a project where no trigger fires, so that a test owns the clock and the order. */
export async function withoutTriggers(handedIn = {}) {
  const projectId = `demo-${crypto.randomUUID().slice(0, 8)}`;
  const direct = { ...adminServices(stack, projectId), pushSender: null, ...handedIn };
  const org = await newOrganisation(direct, stack);
  const at = (time) => ({ ...direct, now: () => time });
  const store = ({ serial }, readings, using = direct) =>
    storeReadings(using, keyRefOf(direct.db, `Bearer ${org.key}`), serial, { readings: () => readings });
  return { projectId, direct, org, at, store };
}

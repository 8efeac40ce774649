import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { writeAuthAccount, type AccountServices } from '../../functions/src/accounts/authAccount';
import { createOrganisation } from '../../functions/src/accounts/organisations';
import { inviteUser } from '../../functions/src/accounts/users';
import { applyAction } from '../../functions/src/changes/settleChange';
import { storeIngestKey } from '../../functions/src/rollout/ingestKeys';
import { registerTrackers } from '../../functions/src/rollout/trackers';
import { atomically } from '../../functions/src/store/atomically';
import { documentRef } from '../../functions/src/store/documents';
import type { UserProfile } from '../../src/domain/accounts/profile';
import type { Role } from '../../src/domain/accounts/roles';
import type { Action } from '../../src/domain/changes/action';
import type { Change } from '../../src/domain/changes/change';
import type { Place } from '../../src/domain/geography/position';
import { placeFields, SHIPMENT_DEFAULTS, type ShipmentPlan } from '../../src/domain/shipments/shipment';
import type { Millis } from '../../src/domain/units/time';
import { DEV_PASSWORD } from './logins';

export interface SeededOrganisation extends Record<Role, UserProfile> {
  id: string;
  key: string;
  register: (serials: string[]) => Promise<unknown>;
  /** Applies the operator's change with the server's own code, as if made at `at`. Gives the change's id. */
  applyAt: (at: Millis, action: Action) => Promise<string>;
}

/** An organisation with an ingest key and one login per role, named `<prefix><role>`. */
export async function seedOrganisation(
  services: AccountServices,
  name: string,
  prefix: string,
  key: string,
): Promise<SeededOrganisation> {
  const { db } = services;
  const settledIn = async ({ uid }: { uid: string }): Promise<UserProfile> => {
    const ref = documentRef(db, 'users', uid);
    await ref.update({ must_change_password: false });
    const profile = (await ref.get()).data() as UserProfile;
    await writeAuthAccount(services, profile, DEV_PASSWORD);
    return profile;
  };
  const admin = await settledIn(
    await createOrganisation(services, name, { user_id: `${prefix}admin`, display_name: 'Quality lead' }),
  );
  const invite = async (role: Role, display_name: string): Promise<UserProfile> =>
    settledIn(await inviteUser(services, { user_id: prefix + role, display_name, role }, admin));
  const operator = await invite('operator', 'Dispatch desk');
  const viewer = await invite('viewer', 'Customer service');
  await storeIngestKey(services, key, { name: 'Tracker gateway', serial: null, temperature_field: null }, admin);

  const applyAt = (at: Millis, action: Action): Promise<string> =>
    atomically(db, async (batch) => {
      const changeId = randomUUID();
      const applied = await applyAction({ db, batch, changeId, author: operator, madeAt: at, now: at }, action);
      batch.create(documentRef(db, 'changes', changeId), {
        ...applied,
        action,
        org_id: operator.org_id,
        author_id: operator.id,
        author_name: operator.display_name,
        created_at: Timestamp.fromMillis(at),
        settled_at: at,
        audience: 'members',
        status: 'applied',
      } satisfies Change<Timestamp>);
      return changeId;
    });
  return {
    id: admin.org_id,
    key,
    admin,
    operator,
    viewer,
    applyAt,
    register: (serials) => registerTrackers(services, { serials }, admin),
  };
}

/** A 2–8 °C shipment with default settings, unless `fields` says otherwise. */
export function planOf(origin: Place, destination: Place | null, fields: Partial<ShipmentPlan> = {}): ShipmentPlan {
  return {
    ...SHIPMENT_DEFAULTS,
    name: 'Vaccines',
    temp_min: 2,
    temp_max: 8,
    ...placeFields(origin, destination),
    ...fields,
  };
}

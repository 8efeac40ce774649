import { randomUUID } from 'node:crypto';
import type { Organisation, UserProfile } from '../../../src/domain/accounts/profile';
import type { OneTimePassword } from '../../../src/domain/calls';
import type { Author } from '../store/audit';
import { documentRef, queryOf, readAll } from '../store/documents';
import type { AccountServices } from './authAccount';
import { issueOneTimePassword } from './passwords';
import { inviteUser } from './users';

/** Whoever runs a script with the project's own credentials. */
export function deployerOf(orgId: string): Author {
  return { id: 'deployer', org_id: orgId, display_name: 'The deployer' };
}

export async function createOrganisation(
  services: AccountServices,
  name: string,
  admin: Pick<UserProfile, 'user_id' | 'display_name'>,
): Promise<OneTimePassword & { org_id: string }> {
  const organisation: Organisation = { id: randomUUID(), name, created_at: services.now() };
  // The admin comes first, so that a taken user ID leaves no empty organisation behind.
  const invited = await inviteUser(services, { ...admin, role: 'admin' }, deployerOf(organisation.id));
  await documentRef(services.db, 'organisations', organisation.id).create(organisation);
  return { ...invited, org_id: organisation.id };
}

export async function resetAdmin(services: AccountServices, userId: string): Promise<OneTimePassword> {
  const [admin] = await readAll<UserProfile>(queryOf(services.db, 'usersWithUserId', userId));
  if (admin?.role !== 'admin') throw new Error(`There is no admin with the user ID "${userId}"`);
  return issueOneTimePassword(services, admin, deployerOf(admin.org_id));
}

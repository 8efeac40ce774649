import { createHmac, randomInt } from 'node:crypto';
import { signInAddress } from '../../../src/domain/accounts/credentials';
import type { UserProfile } from '../../../src/domain/accounts/profile';
import type { Services } from '../services';

export type AccountServices = Pick<Services, 'db' | 'auth' | 'now' | 'passwordSecret'>;

// Without the characters that are mistaken for each other when read out or copied by hand.
const PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

/** What Firebase Auth holds as the password. Without the secret, guessing at Auth directly gains nothing. */
export function authPasswordOf({ passwordSecret }: AccountServices, userId: string, password: string): string {
  // Keyboards add a space after a pasted word, and compose accents in more than one way.
  const typed = password.normalize('NFKC').trim();
  return createHmac('sha256', passwordSecret().trim())
    .update(JSON.stringify([userId, typed]))
    .digest('base64url');
}

export function makeOneTimePassword(): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => PASSWORD_ALPHABET[randomInt(PASSWORD_ALPHABET.length)]).join('');
  return [group(), group(), group()].join('-');
}

/** Makes Auth agree with a profile, whatever it held before. */
export async function writeAuthAccount(
  services: AccountServices,
  profile: UserProfile,
  password: string,
): Promise<void> {
  const { auth } = services;
  const account = {
    email: signInAddress(profile.user_id),
    password: authPasswordOf(services, profile.user_id, password),
  };
  const { users } = await auth.getUsers([{ uid: profile.id }, { email: account.email }]);
  // Anyone can make a bare Auth account under any address, but the profile owns the user ID.
  const squatter = users.find(({ uid }) => uid !== profile.id);
  if (squatter) await auth.deleteUser(squatter.uid);
  if (users.some(({ uid }) => uid === profile.id)) await auth.updateUser(profile.id, account);
  else await auth.createUser({ uid: profile.id, ...account });
  await writeClaims(services, profile);
}

export function writeClaims({ auth }: AccountServices, { id, org_id, role }: UserProfile): Promise<void> {
  return auth.setCustomUserClaims(id, { org_id, role });
}

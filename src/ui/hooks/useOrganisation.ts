import { ownOrganisation, usersOfOrg } from '../../data/services/accounts';
import type { UserProfile } from '../../domain/accounts/profile';
import { useLive, type Live } from './useLive';

export function useOrganisationName(): string {
  return useLive(ownOrganisation).value?.name ?? '';
}

export function useUsers(): Live<UserProfile[]> {
  return useLive(usersOfOrg);
}

import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { connection } from '../../data/session/connection';
import { session, type SessionState, type SignedIn } from '../../data/session/session';
import { hasRole, type Role } from '../../domain/accounts/roles';
import type { TempUnit } from '../../domain/units/temperature';

export const SignedInContext = createContext<SignedIn | null>(null);

export function useSession(): SessionState {
  return useStore(session);
}

export function useUser(): SignedIn {
  const user = useContext(SignedInContext);
  if (!user) throw new Error('This screen needs a signed-in user');
  return user;
}

export function useHasRole(role: Role): boolean {
  return hasRole(useUser().profile.role, role);
}

export function useUnit(): TempUnit {
  return useUser().profile.temp_unit;
}

export function useOffline(): boolean {
  return useStore(connection, ({ offline }) => offline);
}

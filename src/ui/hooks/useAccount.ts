import { asProblem } from '../../data/firebase/problems';
import { changePassword, saveSettings, signIn } from '../../data/services/accounts';
import { leave } from '../../data/session/leave';
import type { OwnSettings } from '../../domain/accounts/profile';
import { useHandedIn } from './useHandedIn';
import { useUser } from './useSession';

interface Account {
  signIn: (userId: string, password: string) => Promise<void>;
  changePassword: (userId: string, password: string) => Promise<void>;
  signOut: () => Promise<void>;
}

export function useAccount(): Account {
  const { client, push } = useHandedIn();
  return {
    signIn: (userId, password) =>
      signIn(client, userId, password).catch((error: unknown) => Promise.reject(asProblem(error))),
    changePassword: (userId, password) => changePassword(client, userId, password),
    signOut: () => leave(client, push),
  };
}

export function useSaveSettings(): (settings: Partial<OwnSettings>) => Promise<void> {
  const { member } = useUser();
  return (settings) => saveSettings(member, settings);
}

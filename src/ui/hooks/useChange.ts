import { submitChange } from '../../data/services/changes';
import type { Action } from '../../domain/changes/action';
import { useUser } from './useSession';
import { requireConnection } from './useTask';

/** Sends an operator's action and waits for the server's answer. Nothing changes on screen before that. */
export function useChange(): (action: Action) => Promise<string> {
  const { member } = useUser();
  return async (action) => {
    requireConnection();
    return submitChange(member, action);
  };
}

import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { firstValue } from '../../data/live/source';
import { ownProfile } from '../../data/services/accounts';
import { fleet, type Fleet } from '../../data/services/trackers';
import { reconnectFirestore } from '../../data/session/reconnection';
import { Problem } from '../../domain/problem';
import { SECOND } from '../../domain/units/time';
import { useLive, type Live } from './useLive';
import { useUser } from './useSession';
import { useTask } from './useTask';

export function useFleet(): Live<Fleet> {
  return useLive(fleet);
}

export interface Refresh {
  refreshing: boolean;
  refresh: () => void;
}

/** Lists are live, so refreshing means a new connection, in case the old one has died unnoticed. */
export function useRefresh(): Refresh {
  const { member } = useUser();
  const { progress, run } = useTask();
  const refresh = async (): Promise<void> => {
    await reconnectFirestore(member.db);
    await withTimeout(() => firstValue(ownProfile(member, member.uid).listen), 8 * SECOND).catch(() => {
      throw new Problem('The server is out of reach');
    });
  };
  return { refreshing: progress !== 'idle', refresh: () => void run(refresh) };
}

import { useCallback } from 'react';
import { call } from '../../data/services/calls';
import type { CallInput, CallName, CallOutputs } from '../../domain/calls';
import { useHandedIn } from './useHandedIn';
import type { Loadable } from './useLive';
import { useLoaded } from './useLoaded';
import { useOffline } from './useSession';

type Call = <Name extends CallName>(name: Name, input: CallInput<Name>) => Promise<CallOutputs[Name]>;

export function useCall(): Call {
  const { client } = useHandedIn();
  return useCallback<Call>((name, input) => call(client, name, input), [client]);
}

/** Asks the server for what no client may read directly, and asks again when the connection returns. */
export function useAnswer<Name extends 'listIngestKeys' | 'getWebhook'>(
  name: Name,
): Loadable<CallOutputs[Name] | undefined> {
  const ask = useCall();
  const offline = useOffline();
  return useLoaded(
    useCallback(async () => (offline ? undefined : ask(name, null as CallInput<Name>)), [ask, name, offline]),
  );
}

import { httpsCallable } from 'firebase/functions';
import type { CallInput, CallName, CallOutputs } from '../../domain/calls';
import type { Client } from '../firebase/client';

export async function call<Name extends CallName>(
  { functions }: Client,
  name: Name,
  input: CallInput<Name>,
): Promise<CallOutputs[Name]> {
  return (await httpsCallable<CallInput<Name>, CallOutputs[Name]>(functions, name)(input)).data;
}

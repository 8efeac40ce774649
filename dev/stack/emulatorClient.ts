import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { clientOf, type Client, type Member } from '../../src/data/firebase/client';
import { firstValue } from '../../src/data/live/source';
import { ownProfile, signIn } from '../../src/data/services/accounts';
import { functionUrl, originOf, portOf, PROJECT_ID, type StackAddress } from './addresses';

export const EMULATOR_OPTIONS: FirebaseOptions = { projectId: PROJECT_ID, apiKey: 'emulator' };

export function pointAtEmulators(client: Client, stack: StackAddress): Client {
  connectAuthEmulator(client.auth, originOf(stack, 'auth'), { disableWarnings: true });
  connectFirestoreEmulator(client.db, stack.host, portOf(stack, 'firestore'));
  connectFunctionsEmulator(client.functions, stack.host, portOf(stack, 'functions'));
  return { ...client, ingestUrl: functionUrl(stack, 'ingestReading') };
}

let clients = 0;

/** The app's own connection, for a script or a test. It keeps no sign-in. */
export function scriptClient(stack: StackAddress): Client {
  const app = initializeApp(EMULATOR_OPTIONS, `script-${(clients += 1)}`);
  return pointAtEmulators(clientOf(app, initializeAuth(app)), stack);
}

export async function signedInMember(stack: StackAddress, userId: string, password: string): Promise<Member> {
  const client = scriptClient(stack);
  await signIn(client, userId, password);
  const uid = client.auth.currentUser?.uid ?? '';
  const profile = await firstValue(ownProfile(client, uid).listen);
  return { ...client, uid, orgId: profile?.org_id ?? '' };
}

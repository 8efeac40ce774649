import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { AccountServices } from '../../functions/src/accounts/authAccount';
import { portOf, PROJECT_ID, type StackAddress } from './addresses';

export const DEV_PASSWORD_SECRET = 'emulator-only-secret';

export function emulatorEnvironment(stack: StackAddress): Record<string, string> {
  return {
    FIRESTORE_EMULATOR_HOST: `${stack.host}:${portOf(stack, 'firestore')}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${stack.host}:${portOf(stack, 'auth')}`,
    // Otherwise firebase-admin probes the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** The server's own access to the emulators, for seeding and tests. Triggers fire only in the usual project. */
export function adminServices(stack: StackAddress, projectId = PROJECT_ID): AccountServices {
  Object.assign(process.env, emulatorEnvironment(stack));
  const app = initializeApp({ projectId }, randomUUID());
  return { db: getFirestore(app), auth: getAuth(app), now: Date.now, passwordSecret: () => DEV_PASSWORD_SECRET };
}

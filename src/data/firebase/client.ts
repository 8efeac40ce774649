import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../domain/calls';

/** The connection to one Firebase project. */
export interface Client {
  auth: Auth;
  db: Firestore;
  functions: Functions;
  ingestUrl: string;
}

/** A signed-in user's connection. */
export interface Member extends Client {
  uid: string;
  orgId: string;
}

export function clientOf(app: FirebaseApp, auth: Auth): Client {
  return {
    auth,
    db: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    ingestUrl: `https://${FUNCTIONS_REGION}-${app.options.projectId}.cloudfunctions.net/ingestReading`,
  };
}

import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { clientOf, type Client } from './client';
import { authPersistence } from './persistence';

/** A connection whose sign-in outlasts a restart of the app. */
export function connect(options: FirebaseOptions): Client {
  const app = initializeApp(options);
  return clientOf(app, initializeAuth(app, { persistence: authPersistence }));
}

import type { FirebaseOptions } from 'firebase/app';

export interface Environment {
  firebase: FirebaseOptions;
  serverSendsPush: boolean;
  /** The names of the required variables that the build lacks. */
  missing: string[];
}

export function readEnvironment(): Environment {
  // Expo replaces each of these at build time, so they must be spelled out.
  const required = {
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  };
  return {
    firebase: { projectId: required.EXPO_PUBLIC_FIREBASE_PROJECT_ID, apiKey: required.EXPO_PUBLIC_FIREBASE_API_KEY },
    serverSendsPush: process.env.EXPO_PUBLIC_SERVER_SENDS_PUSH === 'true',
    missing: Object.entries(required).flatMap(([name, value]) => (value ? [] : name)),
  };
}

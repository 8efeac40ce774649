import type { PushChannel } from './pushChannel';

/** A browser has no APNs or FCM token. */
export const phonePush: PushChannel | null = null;

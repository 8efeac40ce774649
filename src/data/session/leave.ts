import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { signOut } from 'firebase/auth';
import { SECOND } from '../../domain/units/time';
import type { PushChannel } from '../device/pushChannel';
import type { Client } from '../firebase/client';
import { saveSettings } from '../services/accounts';
import { connection } from './connection';
import { session } from './session';

/** Signs out, first taking this device's push token off the profile. Another device's token stays. */
export async function leave(client: Client, push: PushChannel | null): Promise<void> {
  const { user } = session.getState();
  if (user && push && !connection.getState().offline) {
    const dropToken = async (): Promise<void> => {
      if (user.profile.push_token === (await push.getToken())) await saveSettings(user.member, { push_token: null });
    };
    // The device also unregisters the token, so a failure here need not hold the user back.
    await withTimeout(dropToken, 4 * SECOND).catch(() => undefined);
  }
  await signOut(client.auth);
}

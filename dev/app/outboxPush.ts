import { initializeApp } from 'firebase/app';
import { collection, connectFirestoreEmulator, getFirestore, onSnapshot, query, where } from 'firebase/firestore';
import { deviceId } from '../../src/data/device/preferences';
import type { PushChannel, PushListener } from '../../src/data/device/pushChannel';
import { portOf, type StackAddress } from '../stack/addresses';
import { EMULATOR_OPTIONS } from '../stack/emulatorClient';

/** Stands in for a phone's push service: it delivers what the outbox holds for this device's token. */
export function outboxPush(stack: StackAddress): PushChannel {
  // The rules let no user read the outbox, so this reads it as the emulator's owner.
  const db = getFirestore(initializeApp(EMULATOR_OPTIONS, 'outbox'));
  connectFirestoreEmulator(db, stack.host, portOf(stack, 'firestore'), { mockUserToken: 'owner' });
  const token = (): string => `outbox-${deviceId().replaceAll('-', '').slice(0, 12)}`;

  return {
    isDenied: async () => typeof Notification !== 'undefined' && Notification.permission === 'denied',
    askPermission: async () => undefined,
    getToken: async () => token(),
    unregister: async () => undefined,
    listen: ({ onMessage }) =>
      onSnapshot(
        query(collection(db, 'pushOutbox'), where('token', '==', token()), where('sent_at', '>', Date.now())),
        (snapshot) => {
          for (const { doc } of snapshot.docChanges())
            onMessage(doc.data() as Parameters<PushListener['onMessage']>[0]);
        },
      ),
  };
}

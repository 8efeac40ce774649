import { expect, jest, test } from '@jest/globals';
import { startSession } from '../../src/data/session/session';
import { emitNetworkType } from './support/deviceEvents';

jest.mock('firebase/auth', () => ({ onAuthStateChanged: (_auth, listener) => listener(null) }));

test('a signed-out device retries unregistering its push token when the network returns', () => {
  const unregister = jest.fn().mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE')).mockResolvedValue();
  startSession({}, { unregister });
  ['none', 'wifi'].forEach(emitNetworkType);
  expect(unregister).toHaveBeenCalledTimes(2);
});

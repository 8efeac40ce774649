import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { disableNetwork } from 'firebase/firestore';
import { Feed } from '../../src/data/live/feed';
import { startAutoReconnect } from '../../src/data/session/reconnection';
import { emitAppState, emitNetworkType } from './support/deviceEvents';

jest.mock('firebase/firestore', () => ({ disableNetwork: jest.fn(), enableNetwork: jest.fn() }));
jest.useFakeTimers();

const listen = jest.fn(() => jest.fn());
const getObserver = () => listen.mock.lastCall[0];
let stopAutoReconnect;

beforeEach(() => {
  stopAutoReconnect = startAutoReconnect({}, new Feed({ key: 'heartbeat', listen }));
  getObserver().next('value');
  emitNetworkType('wifi');
});
afterEach(() => stopAutoReconnect());

test('does not reconnect a live connection', () => {
  jest.advanceTimersByTime(600_000);
  expect(disableNetwork).not.toHaveBeenCalled();
});

test('reconnects when the app returns from the background', () => {
  ['inactive', 'background', 'active'].forEach(emitAppState);
  expect(disableNetwork).toHaveBeenCalledTimes(1);
});

test('does not reconnect after a system prompt', () => {
  ['inactive', 'active'].forEach(emitAppState);
  expect(disableNetwork).not.toHaveBeenCalled();
});

test('reconnects when the network type changes', () => {
  emitNetworkType('cellular');
  expect(disableNetwork).toHaveBeenCalledTimes(1);
});

test.each([
  { elapsedSeconds: 15, expectedCount: 1 },
  { elapsedSeconds: 44, expectedCount: 1 },
  { elapsedSeconds: 45, expectedCount: 2 },
  { elapsedSeconds: 105, expectedCount: 3 },
])('has retried $expectedCount times after $elapsedSeconds s unreachable', ({ elapsedSeconds, expectedCount }) => {
  getObserver().unconfirmed();
  jest.advanceTimersByTime(elapsedSeconds * 1_000);
  expect(disableNetwork).toHaveBeenCalledTimes(expectedCount);
});

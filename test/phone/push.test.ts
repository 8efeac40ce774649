import { expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { phonePush } from '../../src/data/device/phonePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { MAX: 7 },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
}));

const TARGET = { alert_id: 'alert-1', trip_id: 'trip-1', serial: 'ABC12345' };

function createResponse(request) {
  return { notification: { request } };
}

/** Emits a tap on a notification with this `request`, and returns the `onTap` mock. */
function tapNotification(request) {
  const onTap = jest.fn();
  phonePush.listen({ onTap });
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  handleResponse(createResponse(request));
  return onTap;
}

test('creates the notification channel before requesting permission', async () => {
  await phonePush.askPermission();
  const [channelCallOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [requestCallOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallOrder).toBeLessThan(requestCallOrder);
});

test.each([
  ['denied', true],
  ['undetermined', false],
  ['granted', false],
])('isDenied maps status %s to %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status });
  expect(await phonePush.isDenied()).toBe(expected);
});

test('getToken returns the native device token', async () => {
  expect(await phonePush.getToken()).toBe('device-token');
});

test('a tap passes the alert target to onTap', () => {
  expect(tapNotification({ content: { data: TARGET } })).toHaveBeenCalledWith(TARGET);
});

test('a tap on a notification without an alert target is ignored', () => {
  expect(tapNotification({ content: { data: { other: true } } })).not.toHaveBeenCalled();
});

test('the tap that launched the app is passed to onTap', () => {
  const onTap = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse({ content: { data: TARGET } }));
  phonePush.listen({ onTap });
  expect(onTap).toHaveBeenCalledWith(TARGET);
});

test('a push in the foreground plays a sound and stays in the notification list', async () => {
  phonePush.listen({});
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldPlaySound: true, shouldShowList: true });
});

import { afterEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import { createApp, createUnconfiguredApp } from '../../src/App';
import { readEnvironment } from '../../src/data/environment';
import { connect } from '../../src/data/firebase/connect';

const FIREBASE_OPTIONS = { projectId: 'demo-phone', apiKey: 'key' };

// Auth verifies a persisted user with an account lookup request.
global.fetch = jest.fn(async () => ({ ok: true, json: async () => ({ users: [{ localId: 'user-1' }] }) }));

afterEach(() => Promise.all([...getApps().map(deleteApp), AsyncStorage.clear()]));

test('the Welcome screen navigates to Sign-in', async () => {
  const App = createApp({ client: connect(FIREBASE_OPTIONS), placeSearch: null, push: null });
  render(<App />);
  fireEvent.press(await screen.findByLabelText('Sign in', {}, { timeout: 60_000 }));
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('Auth restores the signed-in user from AsyncStorage', async () => {
  const persistedUser = {
    uid: 'user-1',
    emailVerified: false,
    isAnonymous: false,
    stsTokenManager: { refreshToken: 'refresh', accessToken: 'access', expirationTime: Date.now() + 3_600_000 },
  };
  await AsyncStorage.setItem('firebase:authUser:key:[DEFAULT]', JSON.stringify(persistedUser));
  const { auth } = connect(FIREBASE_OPTIONS);
  await auth.authStateReady();
  expect(auth.currentUser.uid).toBe('user-1');
});

test('an unconfigured build lists the missing environment variables', () => {
  const App = createUnconfiguredApp(readEnvironment().missing);
  render(<App />);
  expect(screen.getByText('EXPO_PUBLIC_FIREBASE_PROJECT_ID')).toBeOnTheScreen();
  expect(screen.getByText('EXPO_PUBLIC_FIREBASE_API_KEY')).toBeOnTheScreen();
});

import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import type { PushListener } from '../../data/device/pushChannel';
import { saveSettings } from '../../data/services/accounts';
import { useHandedIn } from './useHandedIn';
import { useOffline, useUser } from './useSession';

interface DevicePush {
  denied: boolean;
  failed: boolean;
  token: string | null;
}

const useDevicePush = create<DevicePush>(() => ({ denied: false, failed: false, token: null }));

/** Keeps this device's token on the profile while push is on, and passes on what arrives. */
export function usePushRegistration({ onMessage, onTap }: Omit<PushListener, 'onToken'>): void {
  const { push } = useHandedIn();
  const { member, profile } = useUser();
  const wanted = profile.push_enabled;
  const offline = useOffline();

  useEffect(() => {
    if (!push) return;
    let active = true;
    const fail = (): void => useDevicePush.setState({ failed: true });
    const register = async (token: string): Promise<void> => {
      if (active && wanted && !offline) await saveSettings(member, { push_token: token });
      useDevicePush.setState({ token, failed: false });
    };
    const checkPermission = (): Promise<void> =>
      push.isDenied().then((denied) => useDevicePush.setState({ denied }), fail);
    // The token is registered even if the user says no, so that allowing it later needs nothing from the app.
    if (wanted && !offline)
      push
        .askPermission()
        .then(checkPermission)
        .then(() => push.getToken())
        .then(register)
        .catch(fail);

    const foreground = AppState.addEventListener('change', () => void checkPermission());
    const stop = push.listen({ onMessage, onTap, onToken: (token) => void register(token).catch(fail) });
    return () => {
      active = false;
      foreground.remove();
      stop();
    };
  }, [push, member, wanted, offline, onMessage, onTap]);
}

export type PushStatus = 'not_set_up' | 'off' | 'denied' | 'failed' | 'elsewhere' | 'on';

export function usePushStatus(): PushStatus {
  const { push } = useHandedIn();
  const { profile } = useUser();
  const { denied, failed, token } = useDevicePush();
  if (!push) return 'not_set_up';
  if (!profile.push_enabled) return 'off';
  if (denied) return 'denied';
  if (failed) return 'failed';
  return token && token !== profile.push_token ? 'elsewhere' : 'on';
}

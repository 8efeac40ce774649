import { useCallback } from 'react';
import { create } from 'zustand';
import { deviceId } from '../../data/device/preferences';
import type { GuestView } from '../../domain/trackers/guestView';
import { useCall } from './useCall';

interface Found {
  asked: string;
  view: GuestView;
}

const useLastFound = create<{ found: Found | null }>(() => ({ found: null }));

/** The answer is kept for the next screen, since every lookup counts against the guest's limit. */
export function useGuestLookup(): { found: Found | null; lookUp: (serial: string) => Promise<void> } {
  const call = useCall();
  const lookUp = useCallback(
    async (serial: string) =>
      useLastFound.setState({
        found: { asked: serial, view: await call('guestLookup', { serial, device_id: deviceId() }) },
      }),
    [call],
  );
  return { found: useLastFound(({ found }) => found), lookUp };
}

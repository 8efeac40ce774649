import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { SECOND, type Millis } from '../../domain/units/time';

const TICK = 15 * SECOND;

const useClock = create(() => ({ now: Date.now() }));

/** One clock for the whole app, so that ages move on without new data. */
export function useNow(): Millis {
  return useClock(({ now }) => now);
}

export function useRunningClock(): void {
  useEffect(() => {
    const tick = (): void => useClock.setState({ now: Date.now() });
    const timer = setInterval(tick, TICK);
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, []);
}

import { useEffect, useState } from 'react';
import { asProblem } from '../../data/firebase/problems';
import type { Loadable } from './useLive';

/** Loads once, and again when `load` changes or on `retry`. The last value stays up meanwhile. */
export function useLoaded<Value>(load: () => Promise<Value>): Loadable<Value> {
  const [result, setResult] = useState<Omit<Loadable<Value>, 'retry'>>({ value: undefined, failure: null });
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    let wanted = true;
    load().then(
      (value) => wanted && setResult({ value, failure: null }),
      (error: unknown) => wanted && setResult({ value: undefined, failure: asProblem(error).message }),
    );
    return () => {
      wanted = false;
    };
  }, [load, attempt]);
  return { ...result, retry: () => setAttempt((count) => count + 1) };
}

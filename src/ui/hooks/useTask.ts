import { useRef, useState } from 'react';
import { asProblem } from '../../data/firebase/problems';
import { connection } from '../../data/session/connection';
import { Problem } from '../../domain/problem';
import { SECOND } from '../../domain/units/time';
import { showProblem } from './useToast';

export const CONNECT_TO_CHANGE = 'Connect to change this';
export const STILL_WAITING = 'Still waiting for the server. Keep the app open and this will finish by itself.';

const SLOW_AFTER = 15 * SECOND;

export type Progress = 'idle' | 'busy' | 'slow';

export interface Task {
  progress: Progress;
  /** Ignored while an earlier run is under way, so that a double tap acts once. */
  run: (work: () => Promise<unknown>) => Promise<void>;
}

export function requireConnection(): void {
  if (connection.getState().offline) throw new Problem(CONNECT_TO_CHANGE);
}

/** Slow work has not failed, and may still take effect, so it is never timed out. */
export async function track(
  work: () => Promise<unknown>,
  onProgress: (progress: Progress) => void,
  onProblem: (problem: Problem) => void,
): Promise<void> {
  onProgress('busy');
  const timer = setTimeout(() => {
    onProgress('slow');
    showProblem({ message: STILL_WAITING });
  }, SLOW_AFTER);
  try {
    await work();
  } catch (error) {
    onProblem(asProblem(error));
  } finally {
    clearTimeout(timer);
    onProgress('idle');
  }
}

export function useTask(onProblem: (problem: Problem) => void = showProblem): Task {
  const [progress, setProgress] = useState<Progress>('idle');
  const running = useRef(false);
  const onProgress = (next: Progress): void => {
    running.current = next !== 'idle';
    setProgress(next);
  };
  return { progress, run: async (work) => (running.current ? undefined : track(work, onProgress, onProblem)) };
}

/** For a control that leads to a write: offline, it says why it does nothing. */
export function whenConnected(action: () => void): () => void {
  return () => (connection.getState().offline ? showProblem({ message: CONNECT_TO_CHANGE }) : action());
}

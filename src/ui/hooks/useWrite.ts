import { confirm, type Question } from './useDialog';
import { useTask, whenConnected } from './useTask';

interface Write {
  busy: boolean;
  write: (work: () => Promise<unknown>, askFirst?: Question) => void;
}

/** A change made by one tap: refused offline, done once, with a failure shown as a toast. */
export function useWrite(): Write {
  const { progress, run } = useTask();
  return {
    busy: progress !== 'idle',
    write: (work, askFirst) =>
      whenConnected(async () => {
        if (!askFirst || (await confirm(askFirst))) await run(work);
      })(),
  };
}

import { create } from 'zustand';
import type { IconShape } from '../theme/icons';

export interface Question {
  icon: IconShape;
  title: string;
  message: string;
  confirmLabel: string;
}

export const useDialog = create<{ asked: (Question & { answer: (confirmed: boolean) => void }) | null }>(() => ({
  asked: null,
}));

/** Asks before something that cannot be undone. */
export function confirm(question: Question): Promise<boolean> {
  useDialog.getState().asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useDialog.setState({ asked: null });
      resolve(confirmed);
    };
    useDialog.setState({ asked: { ...question, answer } });
  });
}

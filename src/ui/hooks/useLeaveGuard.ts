import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { TrashIcon } from '../theme/icons';
import { confirm } from './useDialog';

/** Asks before typed text is left behind. Gives a way to leave without asking, for after a save. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(hasChanges, async ({ data }) => {
    const question = {
      icon: TrashIcon,
      title: 'Discard what you typed?',
      message: 'It has not been saved.',
      confirmLabel: 'Discard',
    };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}

import { useStore } from 'zustand';
import { preferences, type Appearance } from '../../data/device/preferences';

export function useAppearance(): [Appearance, (appearance: Appearance) => void] {
  return [
    useStore(preferences, ({ appearance }) => appearance),
    (appearance) => void preferences.setState({ appearance }),
  ];
}

import { useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';
import { DialogView } from './DialogView';
import { ToastView } from './ToastView';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** The dialog and the toast. A sheet covers whatever is outside it, so the newest of these hosts shows them. */
export function Overlays(): ReactNode {
  const id = useId();
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  if (!useHosts(({ ids }) => ids.at(-1) === id)) return null;
  return (
    <>
      <ToastView />
      <DialogView />
    </>
  );
}

import { useState } from 'react';
import { prepareCamera } from '../../data/device/camera';
import { useTask } from './useTask';

interface Scanner {
  scanning: boolean;
  failure: string | null;
  open: () => void;
  close: () => void;
}

export function useScanner(): Scanner {
  const [scanning, setScanning] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const { run } = useTask(({ message }) => setFailure(message));
  const open = async (): Promise<void> => {
    await prepareCamera();
    setFailure(null);
    setScanning(true);
  };
  return { scanning, failure, open: () => void run(open), close: () => setScanning(false) };
}

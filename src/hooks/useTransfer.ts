import { useRef, useState } from 'react';

import type { TransferOptions } from '../storage/archive/transferLoop';

interface Transfer {
  /** From 0 to 1, or null when no transfer is running. */
  progress: number | null;
  /** Resolves to null when the user cancels or a transfer is already running. */
  runTransfer<Result>(
    task: (options: TransferOptions) => Promise<Result>,
  ): Promise<{ result: Result } | null>;
  cancelTransfer(): void;
}

export function useTransfer(): Transfer {
  const [progress, setProgress] = useState<number | null>(null);
  const runningController = useRef<AbortController | null>(null);
  return {
    progress,
    async runTransfer(task) {
      if (runningController.current) return null;
      const controller = new AbortController();
      runningController.current = controller;
      setProgress(0);
      try {
        return { result: await task({ signal: controller.signal, onProgress: setProgress }) };
      } catch (error) {
        if (controller.signal.aborted) return null;
        throw error;
      } finally {
        runningController.current = null;
        setProgress(null);
      }
    },
    cancelTransfer: () => runningController.current?.abort(),
  };
}

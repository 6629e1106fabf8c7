import { useCallback } from 'react';

import { useToast } from '../components/common/ToastProvider';

const SAVE_FAILED_MESSAGE = "Couldn't save. Check that your phone has free space, then try again.";

/** Returns a function that awaits a storage action, shows a message if it fails, and resolves to whether it succeeded. */
export function useSaveAction(): (action: Promise<unknown>) => Promise<boolean> {
  const showToast = useToast();
  return useCallback(
    async (action) => {
      try {
        await action;
        return true;
      } catch {
        showToast(SAVE_FAILED_MESSAGE);
        return false;
      }
    },
    [showToast],
  );
}

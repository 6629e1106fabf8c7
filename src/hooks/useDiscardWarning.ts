import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from '../components/common/DialogProvider';

interface DiscardWarningOptions {
  hasChanges: boolean;
  title?: string;
  message?: string;
  onDiscard?: () => void;
}

/**
 * Asks before a screen with unsaved changes closes, by button, gesture or Android's back button.
 * Call the returned function before navigating away after a save.
 */
export function useDiscardWarning({
  hasChanges,
  title = 'Discard changes?',
  message = "Your changes haven't been saved.",
  onDiscard,
}: DiscardWarningOptions): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isGuardDisabled = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isGuardDisabled.current) {
      const isConfirmed = await confirm({
        title,
        message,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function disableRemovalGuard() {
    isGuardDisabled.current = true;
  };
}

import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useToast } from '../components/common/ToastProvider';
import { useApp } from './useApp';

/** Returns a function that captures the view of `viewRef` as a PNG and opens the system's share sheet. */
export function useShareImage(viewRef: RefObject<View | null>): () => Promise<void> {
  const { sharing } = useApp().services;
  const showToast = useToast();
  return async function shareImage() {
    try {
      await sharing.shareFile(await captureRef(viewRef, { format: 'png' }), 'image/png');
    } catch {
      showToast("Couldn't share this outfit. Try again.");
    }
  };
}

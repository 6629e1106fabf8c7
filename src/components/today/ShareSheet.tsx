import Share from 'lucide-react-native/icons/share';
import { useRef, type ReactElement } from 'react';
import type { View } from 'react-native';

import { useShareImage } from '../../hooks/useShareImage';
import type { Outfit } from '../../types/outfit';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { ShareableFlatLay } from '../outfit/ShareableFlatLay';

/** Previews the image to share. Today's own tile varies in size and has controls on it, so it is not captured. */
export function ShareSheet({ outfit, onClose }: { outfit: Outfit; onClose: () => void }): ReactElement {
  const flatLayRef = useRef<View>(null);
  const shareImage = useShareImage(flatLayRef);
  return (
    <Sheet
      title="Share this outfit"
      footer={<Button label="Share as image" icon={Share} onPress={shareImage} />}
      onClose={onClose}
    >
      <ShareableFlatLay ref={flatLayRef} outfit={outfit} />
    </Sheet>
  );
}

import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { useOutfitItems } from '../../hooks/useOutfitItems';
import { createThemedStyles } from '../../styles/theme';
import type { Outfit } from '../../types/outfit';
import { FlatLay } from './FlatLay';

/** A square flat lay. Pass `ref` to `useShareImage`. */
export function ShareableFlatLay({ outfit, ref }: { outfit: Outfit; ref: Ref<View> }): ReactElement {
  const styles = useStyles();
  const items = useOutfitItems(outfit.itemIds);
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      <FlatLay items={items} placements={outfit.placements} isLarge style={styles.flatLay} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Opaque, because apps that receive the image fill transparent corners with black.
  frame: { backgroundColor: colors.background },
  flatLay: { aspectRatio: 1 },
}));

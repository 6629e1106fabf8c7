import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OCCASION_LABELS } from '../../data/labels';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOutfitItems } from '../../hooks/useOutfitItems';
import { SPACING } from '../../styles/metrics';
import type { Outfit } from '../../types/outfit';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { FlatLay } from './FlatLay';

interface OutfitCardProps {
  outfit: Outfit;
  onPress: (outfit: Outfit) => void;
}

/** A saved outfit with its name and occasion. It fills its parent's width. */
export function OutfitCard({ outfit, onPress }: OutfitCardProps): ReactElement {
  const items = useOutfitItems(outfit.itemIds);
  const isLargeText = useIsLargeText();
  const occasionLabel = OCCASION_LABELS[outfit.occasion];
  return (
    <Touchable
      aria-label={`${outfit.name}, ${occasionLabel}`}
      onPress={() => onPress(outfit)}
      style={styles.card}
    >
      <FlatLay items={items} placements={outfit.placements} style={styles.flatLay} />
      <AppText variant="bodyStrong" numberOfLines={isLargeText ? 3 : 1}>
        {outfit.name}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {occasionLabel}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  flatLay: { aspectRatio: 0.94, marginBottom: 6 },
});

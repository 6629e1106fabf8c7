import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { arrangeFlatLay } from '../../domain/flatLay';
import { describeItem } from '../../domain/garments';
import { MOTION_DURATION_MS, RADIUS } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import type { Item } from '../../types/item';
import type { Placement } from '../../types/outfit';
import { GarmentImage } from '../closet/GarmentImage';
import { Touchable } from '../common/Touchable';
import { BOARD_SCALE, getPlacementStyle } from './placementStyle';

const ITEM_STAGGER_MS = 50;

interface FlatLayProps {
  items: readonly Item[];
  /** Omit or pass null for the automatic arrangement. */
  placements?: readonly Placement[] | null;
  /** Uses full-size images and runs an entering animation for each new item. */
  isLarge?: boolean;
  onPressItem?: (item: Item) => void;
  /** Draws over an item, such as a badge. */
  renderItemOverlay?: (item: Item) => ReactNode;
  /** Must size the tile, with `aspectRatio` or `flex`. The square board is centered in it. */
  style: StyleProp<ViewStyle>;
}

/** Draws an outfit on a garment tile, at any size. */
export function FlatLay({
  items,
  placements,
  isLarge,
  onPressItem,
  renderItemOverlay,
  style,
}: FlatLayProps): ReactElement {
  const styles = useStyles();
  const [isLandscape, setIsLandscape] = useState(false);
  const updateOrientation = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setIsLandscape(layout.width > layout.height);

  const renderPlacement = (placement: Placement, index: number): ReactElement | null => {
    const item = items.find(({ id }) => id === placement.itemId);
    if (!item) return null;
    const image = <GarmentImage images={item} isFullSize={isLarge} />;
    const content = onPressItem ? (
      <Touchable aria-label={describeItem(item)} onPress={() => onPressItem(item)} style={styles.fill}>
        {image}
      </Touchable>
    ) : (
      image
    );
    return (
      <View key={item.id} style={getPlacementStyle(placement, item.imageAspectRatio)}>
        {isLarge ? (
          <Animated.View
            entering={FadeInDown.duration(MOTION_DURATION_MS).delay(index * ITEM_STAGGER_MS)}
            style={styles.fill}
          >
            {content}
          </Animated.View>
        ) : (
          content
        )}
        {renderItemOverlay?.(item)}
      </View>
    );
  };

  return (
    <View onLayout={updateOrientation} style={[styles.tile, style]}>
      <View style={styles.center}>
        <View style={isLandscape ? styles.heightBoundBoard : styles.widthBoundBoard}>
          {(placements ?? arrangeFlatLay(items)).map(renderPlacement)}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colors.garmentTile },
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  widthBoundBoard: { width: `${BOARD_SCALE * 100}%`, aspectRatio: 1 },
  heightBoundBoard: { height: `${BOARD_SCALE * 100}%`, aspectRatio: 1 },
  fill: { flex: 1 },
}));

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { transformPlacement } from '../../domain/canvas';
import { describeItem } from '../../domain/garments';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import type { Item } from '../../types/item';
import type { Placement } from '../../types/outfit';
import { GarmentImage } from '../closet/GarmentImage';
import { getPlacementStyle } from '../outfit/placementStyle';

interface CanvasItemProps {
  item: Item;
  /** The committed placement. */
  placement: Placement;
  /** The placements during a gesture. */
  livePlacements: SharedValue<Placement[]>;
  boardGestures: GestureType[];
  /** True from a second finger on the board until the next single touch. */
  isMultiTouch: SharedValue<boolean>;
  boardSize: number;
  isSelected: boolean;
  onSelect: (itemId: string) => void;
  onCommit: (placements: Placement[]) => void;
}

export function CanvasItem({
  item,
  placement,
  livePlacements,
  boardGestures,
  isMultiTouch,
  boardSize,
  isSelected,
  onSelect,
  onCommit,
}: CanvasItemProps): ReactElement {
  const styles = useStyles();
  const { id: itemId, imageAspectRatio } = item;

  // A pinch can have just one of its fingers on this item. That must neither cancel the pinch nor move the item.
  const dragGesture = Gesture.Pan()
    .withTestId(`drag-${itemId}`)
    .maxPointers(1)
    .simultaneousWithExternalGesture(...boardGestures)
    .onStart(() => {
      if (!isMultiTouch.get()) scheduleOnRN(onSelect, itemId);
    })
    .onChange(({ changeX, changeY }) => {
      if (isMultiTouch.get()) return;
      const change = { offsetX: changeX / boardSize, offsetY: changeY / boardSize };
      livePlacements.set(transformPlacement(livePlacements.get(), itemId, change));
    })
    .onEnd(() => scheduleOnRN(onCommit, livePlacements.get()));

  const placementStyle = useAnimatedStyle(() =>
    getPlacementStyle(
      livePlacements.get().find((live) => live.itemId === itemId) ?? placement,
      imageAspectRatio,
    ),
  );

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={placementStyle}>
        <Pressable
          role="radio"
          aria-checked={isSelected}
          aria-label={describeItem(item)}
          onPress={() => onSelect(itemId)}
          style={styles.image}
        >
          <GarmentImage images={item} isFullSize />
          {isSelected && <View style={styles.selectionFrame} />}
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: { flex: 1 },
  selectionFrame: {
    position: 'absolute',
    inset: -SPACING.xs,
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.textOnLight,
  },
}));

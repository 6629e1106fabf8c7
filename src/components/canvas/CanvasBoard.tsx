import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { transformPlacement } from '../../domain/canvas';
import { RADIUS, SCREEN_MARGIN } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import type { Item } from '../../types/item';
import type { Placement } from '../../types/outfit';
import { BOARD_SCALE } from '../outfit/placementStyle';
import { CanvasItem } from './CanvasItem';

const DEGREES_PER_RADIAN = 180 / Math.PI;

interface CanvasBoardProps {
  items: readonly Item[];
  placements: Placement[];
  selectedItemId: string | null;
  onSelect: (itemId: string) => void;
  onChange: (placements: Placement[]) => void;
}

/** One finger drags an item. Two fingers anywhere on the board resize and rotate the selected one. */
export function CanvasBoard({
  items,
  placements,
  selectedItemId,
  onSelect,
  onChange,
}: CanvasBoardProps): ReactElement {
  const styles = useStyles();
  const [tileSize, setTileSize] = useState(1);
  const maxTileSize = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const isMultiTouch = useSharedValue(false);
  const livePlacements = useSharedValue(placements);
  useEffect(() => livePlacements.set(placements), [livePlacements, placements]);

  const pinchGesture = Gesture.Pinch()
    .withTestId('pinch')
    .onTouchesDown(({ numberOfTouches }) => isMultiTouch.set(numberOfTouches > 1))
    .onChange(({ scaleChange }) => {
      livePlacements.set(transformPlacement(livePlacements.get(), selectedItemId, { scale: scaleChange }));
    })
    .onEnd(() => scheduleOnRN(onChange, livePlacements.get()));
  const rotationGesture = Gesture.Rotation()
    .withTestId('rotation')
    .onChange(({ rotationChange }) => {
      livePlacements.set(
        transformPlacement(livePlacements.get(), selectedItemId, {
          rotation: rotationChange * DEGREES_PER_RADIAN,
        }),
      );
    })
    .onEnd(() => scheduleOnRN(onChange, livePlacements.get()));

  const renderPlacement = (placement: Placement): ReactElement | undefined => {
    const item = items.find(({ id }) => id === placement.itemId);
    return (
      item && (
        <CanvasItem
          key={item.id}
          item={item}
          placement={placement}
          livePlacements={livePlacements}
          boardGestures={[pinchGesture, rotationGesture]}
          isMultiTouch={isMultiTouch}
          boardSize={tileSize * BOARD_SCALE}
          isSelected={item.id === selectedItemId}
          onSelect={onSelect}
          onCommit={onChange}
        />
      )
    );
  };

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setTileSize(Math.min(layout.width, layout.height))}
      style={[styles.area, { maxHeight: maxTileSize }]}
    >
      <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, rotationGesture)}>
        <View style={[styles.tile, { width: tileSize, height: tileSize }]}>
          <View style={styles.board}>{placements.map(renderPlacement)}</View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // With `aspectRatio`, Yoga would also shrink the width on a short screen and leave the tile off center.
  area: { flex: 1, minHeight: 160, alignItems: 'center' },
  tile: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.garmentTile,
  },
  board: { width: `${BOARD_SCALE * 100}%`, aspectRatio: 1 },
}));

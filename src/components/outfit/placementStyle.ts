import type { ViewStyle } from 'react-native';

import { getImageSize } from '../../domain/flatLay';
import type { Placement } from '../../types/outfit';

/** The board's side as a fraction of its tile's shorter side. */
export const BOARD_SCALE = 0.94;

/** Positions a view on a square board. Also runs on the UI thread. */
export function getPlacementStyle(placement: Placement, aspectRatio: number): ViewStyle {
  'worklet';
  const { width, height } = getImageSize(placement.size, aspectRatio);
  return {
    position: 'absolute',
    left: `${(placement.centerX - width / 2) * 100}%`,
    top: `${(placement.centerY - height / 2) * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
    transform: [{ rotate: `${placement.rotation}deg` }],
  };
}

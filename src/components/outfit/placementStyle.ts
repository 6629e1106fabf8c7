import type { ViewStyle } from 'react-native';

import { getImageSize } from '../../domain/flatLay';
import type { Placement } from '../../types/outfit';

/** Positions a view on a square board. */
export function getPlacementStyle(placement: Placement, aspectRatio: number): ViewStyle {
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

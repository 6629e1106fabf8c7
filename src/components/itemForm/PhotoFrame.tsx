import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut, LayoutAnimationConfig } from 'react-native-reanimated';

import { getDisplayedImagePath } from '../../domain/garments';
import type { PhotoEdits } from '../../stores/itemEditActions';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import type { ItemImages } from '../../types/item';
import { GarmentImage } from '../closet/GarmentImage';

interface PhotoFrameProps extends PropsWithChildren, Pick<PhotoEdits, 'replacement' | 'rotation'> {
  images: ItemImages;
  label: string;
}

const WINDOW_HEIGHT_FRACTION = 0.3;
const CROSSFADE_DURATION_MS = 500;

/** The large image of the form, with its unsaved rotation or replacement. `children` lie above it. */
export function PhotoFrame({
  images,
  label,
  replacement,
  rotation = 0,
  children,
}: PhotoFrameProps): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const frameHeight = Math.max(200, Math.round(window.height * WINDOW_HEIGHT_FRACTION));
  const width = window.width - 2 * (SCREEN_MARGIN + SPACING.md);
  const height = frameHeight - 2 * SPACING.md;
  const size = rotation % 180 === 0 ? { width, height } : { width: height, height: width };

  return (
    <View style={[styles.frame, { height: frameHeight }]}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[size, { transform: [{ rotate: `${rotation}deg` }] }]}
      >
        <LayoutAnimationConfig skipEntering skipExiting>
          <View style={StyleSheet.absoluteFill}>
            <Animated.View
              key={replacement?.uri ?? getDisplayedImagePath(images)}
              entering={FadeIn.duration(CROSSFADE_DURATION_MS)}
              exiting={FadeOut.duration(CROSSFADE_DURATION_MS)}
              style={StyleSheet.absoluteFill}
            >
              {replacement ? (
                <Image
                  source={{ uri: replacement.uri }}
                  cachePolicy="none"
                  contentFit="contain"
                  style={styles.image}
                />
              ) : (
                <GarmentImage images={images} isFullSize />
              )}
            </Animated.View>
          </View>
        </LayoutAnimationConfig>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.garmentTile,
  },
  image: { flex: 1 },
}));

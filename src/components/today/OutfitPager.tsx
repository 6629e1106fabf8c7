import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS, RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import type { Outfit } from '../../types/outfit';
import { AppText } from '../common/AppText';
import { TileButton } from './TileButton';

export const MIN_OUTFIT_HEIGHT = 150;
const PAN_ACTIVATION_DISTANCE = 12;
const PAGE_CHANGE_DISTANCE = 70;
/** A release counts as the distance that its velocity would cover in this time. */
const VELOCITY_PROJECTION_SECONDS = 0.15;
/** In pages. */
const MAX_OVERSCROLL = 0.08;
const ARROW_TOP = '56%';
const TIMING = { duration: MOTION_DURATION_MS };

interface OutfitPagerProps extends PropsWithChildren {
  outfits: readonly Outfit[];
  currentIndex: number;
  renderOutfit: (outfit: Outfit) => ReactElement;
  /** Resolves to false when the selection was not stored. */
  onSelect: (outfit: Outfit) => Promise<boolean>;
}

/**
 * Pages through the day's outfits by swipe or by arrow. Only the current page and its neighbors are mounted.
 * `children` lie above the pages.
 */
export function OutfitPager({
  outfits,
  currentIndex,
  renderOutfit,
  onSelect,
  children,
}: OutfitPagerProps): ReactElement {
  const styles = useStyles();
  const [pageWidth, setPageWidth] = useState(0);
  // With large text the screen scrolls anyway, so the outfit need not shrink.
  const minHeight = MIN_OUTFIT_HEIGHT * useWindowDimensions().fontScale;
  const pagePosition = useSharedValue(currentIndex);
  const lastIndex = outfits.length - 1;
  useEffect(() => pagePosition.set(withTiming(currentIndex, TIMING)), [currentIndex, pagePosition]);

  const moveByPages = async (pageDelta: number): Promise<void> => {
    const outfit = pageDelta === 0 ? undefined : outfits[currentIndex + pageDelta];
    if (!outfit || !(await onSelect(outfit))) pagePosition.set(withTiming(currentIndex, TIMING));
  };

  const panGesture = Gesture.Pan()
    .enabled(lastIndex > 0)
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .failOffsetY([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const position = currentIndex - translationX / pageWidth;
      pagePosition.set(Math.min(Math.max(position, -MAX_OVERSCROLL), lastIndex + MAX_OVERSCROLL));
    })
    .onEnd(({ translationX, velocityX }, hasSucceeded) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const changesPage = hasSucceeded && Math.abs(distance) > PAGE_CHANGE_DISTANCE;
      scheduleOnRN(moveByPages, changesPage ? -Math.sign(distance) : 0);
    });

  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -pagePosition.get() * pageWidth }],
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <View
        onLayout={(event) => setPageWidth(event.nativeEvent.layout.width)}
        style={[styles.pager, { minHeight }]}
      >
        <Animated.View style={[styles.track, { width: pageWidth * outfits.length }, trackStyle]}>
          {outfits.map((outfit, index) => (
            <View
              key={outfit.id}
              collapsable={false}
              aria-hidden={index !== currentIndex}
              style={styles.page}
            >
              {Math.abs(index - currentIndex) <= 1 && renderOutfit(outfit)}
            </View>
          ))}
        </Animated.View>
        {currentIndex > 0 && (
          <TileButton
            icon={ChevronLeft}
            label="Previous outfit"
            position={styles.previousArrow}
            onPress={() => moveByPages(-1)}
          />
        )}
        {currentIndex < lastIndex && (
          <TileButton
            icon={ChevronRight}
            label="Next outfit"
            position={styles.nextArrow}
            onPress={() => moveByPages(1)}
          />
        )}
        {children}
        {lastIndex > 0 && (
          <AppText
            variant="captionStrong"
            color="textOnLight"
            aria-label={`Outfit ${currentIndex + 1} of ${outfits.length}`}
            style={styles.counter}
          >
            {`${currentIndex + 1}/${outfits.length}`}
          </AppText>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pager: {
    flexGrow: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.garmentTile,
  },
  track: { position: 'absolute', top: 0, bottom: 0, left: 0, flexDirection: 'row' },
  page: { flex: 1 },
  previousArrow: { top: ARROW_TOP, left: 0 },
  nextArrow: { top: ARROW_TOP, right: 0 },
  counter: { position: 'absolute', left: SPACING.md, bottom: SPACING.sm },
}));

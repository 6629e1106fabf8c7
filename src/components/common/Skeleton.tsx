import { useEffect, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RADIUS } from '../../styles/metrics';
import { useColors } from '../../styles/theme';

const PULSE_DURATION_MS = 800;

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { surface } = useColors();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[{ backgroundColor: surface, borderRadius: RADIUS.tile }, style, pulseStyle]} />
  );
}

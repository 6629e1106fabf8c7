import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import {
  FLOATING_BUTTON_SIZE,
  FLOATING_SHADOW,
  MOTION_DURATION_MS,
  RADIUS,
  SCREEN_MARGIN,
} from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  /** Turns the plus into a cross. */
  isExpanded?: boolean;
}

/** The round add button in the bottom corner of a tab. */
export function FloatingButton({ label, onPress, isExpanded }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(isExpanded ? '45deg' : '0deg', { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <Touchable aria-label={label} aria-expanded={isExpanded} onPress={onPress} style={styles.button}>
      <Animated.View style={rotationStyle}>
        <Icon icon={Plus} size={28} color="textOnLight" />
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
  },
}));

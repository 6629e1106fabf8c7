import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';

import { useBackButton } from '../../hooks/useBackButton';
import { useScreenBlur } from '../../hooks/useScreenBlur';
import {
  BUTTON_HEIGHT,
  FLOATING_BUTTON_CLEARANCE,
  FLOATING_SHADOW,
  MOTION_DURATION_MS,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Button } from './Button';
import { FloatingButton } from './FloatingButton';

interface ExpandingAddButtonProps {
  choices: { label: string; icon: LucideIcon; onPress: () => void }[];
  /** Returns false to stay collapsed, and may call `expand` later. */
  onBeforeExpand: (expand: () => void) => boolean;
}

export function ExpandingAddButton({ choices, onBeforeExpand }: ExpandingAddButtonProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapseChoices = (): void => setIsExpanded(false);
  const toggleChoices = (): void => setIsExpanded(!isExpanded && onBeforeExpand(() => setIsExpanded(true)));
  useBackButton(isExpanded, collapseChoices);
  useScreenBlur(collapseChoices);

  return (
    <View accessibilityViewIsModal={isExpanded} collapsable={false} style={styles.container}>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.overlay}>
          <Pressable aria-hidden onPress={collapseChoices} style={[styles.overlay, styles.backdrop]} />
          <View style={styles.choices}>
            {choices.map(({ label, icon, onPress }) => (
              <Animated.View key={label} entering={FadeInDown.duration(MOTION_DURATION_MS)}>
                <Button
                  label={label}
                  icon={icon}
                  variant="secondary"
                  style={styles.choice}
                  onPress={() => {
                    collapseChoices();
                    onPress();
                  }}
                />
              </Animated.View>
            ))}
          </View>
        </Animated.View>
      )}
      <FloatingButton label="Add" isExpanded={isExpanded} onPress={toggleChoices} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  overlay: { position: 'absolute', inset: 0 },
  backdrop: { backgroundColor: colors.background, opacity: 0.8 },
  choices: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: FLOATING_BUTTON_CLEARANCE,
    alignItems: 'flex-end',
    gap: SPACING.md,
  },
  choice: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
    boxShadow: FLOATING_SHADOW,
  },
}));

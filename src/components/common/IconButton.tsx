import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE, RADIUS } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isFilled?: boolean;
  /** Draws the button in the accent color, such as for an active filter. */
  isHighlighted?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isFilled,
  isHighlighted,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isHighlighted && styles.highlighted]}
    >
      <Icon icon={icon} isFilled={isFilled} color={isHighlighted ? 'textOnLight' : 'textPrimary'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.accent },
}));

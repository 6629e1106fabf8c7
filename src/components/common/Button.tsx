import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '../../styles/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', content: 'textOnLight' },
  secondary: { background: 'surface', content: 'textPrimary' },
  danger: { background: 'danger', content: 'background' },
} satisfies Record<string, { background: ColorToken; content: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Smaller text after the label, such as "2 left". */
  detail?: string;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  detail,
  isCompact,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={detail ? `${label}, ${detail}` : label}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[background] }, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} size={isCompact ? 17 : 20} color={content} />
      )}
      <AppText variant={isCompact ? 'bodyStrong' : 'button'} color={content} isCentered style={styles.label}>
        {label}
      </AppText>
      {detail ? (
        <AppText variant="captionStrong" color={variant === 'secondary' ? 'textSecondary' : content}>
          {detail}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorToken } from '../../styles/colors';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { AppText } from './AppText';
import { ColorSwatch } from './ColorSwatch';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const APPEARANCES = {
  unselected: { background: 'surface', content: 'textSecondary' },
  radio: { background: 'accent', content: 'textOnLight' },
  checkbox: { background: 'textPrimary', content: 'background' },
  button: { background: 'accent', content: 'textOnLight' },
} satisfies Record<string, { background: ColorToken; content: ColorToken }>;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  count?: number;
  icon?: LucideIcon;
  swatchHex?: string;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'radio',
  isSelected = false,
  count,
  icon,
  swatchHex,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const colors = useColors();
  const maxWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const { background, content } = APPEARANCES[isSelected ? role : 'unselected'];
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.target, { maxWidth }]}
    >
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size={16} color={content} />}
        {swatchHex ? <ColorSwatch hex={swatchHex} size={16} /> : null}
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={content}
          numberOfLines={1}
          style={styles.label}
        >
          {count === undefined ? label : `${label} ${count}`}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: 3 },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { BUTTON_HEIGHT, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface FieldRowProps extends PropsWithChildren {
  label: string;
  /** A second line under the label. */
  description?: string;
  value?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Makes the whole row a button with a chevron. */
  onPress?: () => void;
}

/** A label and its value or control (`children`), above a divider. */
export function FieldRow({
  label,
  description,
  value,
  icon,
  isDestructive,
  onPress,
  children,
}: FieldRowProps): ReactElement {
  const styles = useStyles();
  // Yoga shrinks a value below the width of its longest word, so large text puts it under the label.
  const isValueStacked = useIsLargeText();
  const labelColor = isDestructive ? 'danger' : 'textPrimary';
  const content = (
    <>
      {icon && <Icon icon={icon} color={labelColor} />}
      <View style={styles.labels}>
        <AppText color={labelColor}>{label}</AppText>
        {value && isValueStacked ? <AppText color="textSecondary">{value}</AppText> : null}
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {children}
      {value && !isValueStacked ? (
        <AppText color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      ) : null}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      style={styles.row}
    >
      {content}
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  labels: { flexGrow: 1, flexShrink: 1, minWidth: '30%', paddingVertical: SPACING.xs },
  value: { flexShrink: 1, textAlign: 'right' },
}));

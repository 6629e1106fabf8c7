import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextLink } from './TextLink';

interface BannerProps {
  icon: LucideIcon;
  /** Emphasized, on the same line as `message`. */
  title?: string;
  message?: string;
  tone?: 'accent' | 'neutral';
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, title, message, tone = 'accent', action }: BannerProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[styles.banner, { backgroundColor: tone === 'accent' ? colors.accentSubtle : colors.surface }]}
    >
      <Icon icon={icon} />
      <View style={[styles.content, isLargeText && styles.stackedContent]}>
        <AppText role="alert" style={[styles.text, styles.message, !isLargeText && styles.inlineMessage]}>
          {title ? (
            <AppText variant="bodyStrong" style={styles.text}>
              {message ? `${title} ` : title}
            </AppText>
          ) : null}
          {message}
        </AppText>
        {action && <TextLink variant="captionStrong" {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  text: { fontSize: 14, lineHeight: 19 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm + 2 },
  stackedContent: { flexDirection: 'column', alignItems: 'flex-start' },
  message: { paddingVertical: SPACING.sm },
  inlineMessage: { flex: 1 },
});

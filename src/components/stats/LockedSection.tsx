import { BlurTargetView, BlurView } from 'expo-blur';
import Lock from 'lucide-react-native/icons/lock';
import { useContext, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { usePaywall } from '../../hooks/usePaywall';
import { FLOATING_SHADOW, RADIUS, SCREEN_MARGIN, SPACING } from '../../styles/metrics';
import { ColorSchemeContext, createThemedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';

/** Blurs `children`, and hides them from touch and screen readers. */
export function LockedSection({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const scheme = useContext(ColorSchemeContext);
  const openPaywall = usePaywall();
  const noticeTop = useIsShortWindow() ? SPACING.xl : 132;
  const blurTarget = useRef<View>(null);
  return (
    <View style={styles.section}>
      <BlurTargetView ref={blurTarget} style={styles.content}>
        <View aria-hidden>{children}</View>
      </BlurTargetView>
      <BlurView
        blurTarget={blurTarget}
        blurMethod="dimezisBlurView"
        intensity={36}
        tint={scheme}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.notice, { top: noticeTop }]}>
        <Icon icon={Lock} size={24} />
        <AppText role="heading" variant="heading" isCentered>
          See what you really wear
        </AppText>
        <AppText color="textSecondary" isCentered>
          Your colours, your most and least worn pieces, the ones you forgot, and cost per wear.
        </AppText>
        <Button label="Upgrade" onPress={() => openPaywall('statistics')} style={styles.button} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { marginHorizontal: -SCREEN_MARGIN },
  content: { padding: SCREEN_MARGIN, pointerEvents: 'none', backgroundColor: colors.background },
  notice: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  button: { alignSelf: 'stretch', marginTop: SPACING.xs },
}));

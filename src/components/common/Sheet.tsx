import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScreenBlur } from '../../hooks/useScreenBlur';
import { MOTION_DURATION_MS, SCREEN_MARGIN, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useOverlay } from './OverlayHost';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to `children`, for a list. */
  isFullHeight?: boolean;
}

function SheetPanel({ title, onClose, footer, isFullHeight, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useOverlay(onClose);
  useAnnouncement(title);
  // A tap that was meant to hide the keyboard must not discard the typed text.
  const dismissKeyboardOrClose = (): void => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());
  return (
    <View collapsable={false} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.backdrop}>
        <Pressable aria-hidden onPress={dismissKeyboardOrClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          entering={FadeInDown.duration(MOTION_DURATION_MS)}
          style={[
            styles.panel,
            isFullHeight && styles.fullHeight,
            { paddingBottom: insets.bottom + SPACING.md },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="subtitle" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          {isFullHeight ? (
            <View style={[styles.content, styles.fullHeight]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * A bottom sheet, open for as long as it is mounted. It calls `onClose` when its screen loses focus.
 * Its content renders in a portal one commit later, so a text input must keep its state in a child component.
 */
export function Sheet(props: SheetProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  useScreenBlur(props.onClose);
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg },
}));

import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays at the bottom, within thumb reach. */
  footer?: ReactNode;
  /** Scrolls the content and keeps a focused field above the keyboard. */
  isScrollable?: boolean;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
}

/** The background, safe areas and screen margins of every screen. */
export function Screen({ header, footer, isScrollable, isTab, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: Math.max(insets.top, SPACING.sm), paddingBottom: isTab ? 0 : insets.bottom },
      ]}
    >
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={SPACING.xxl}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, paddingHorizontal: SCREEN_MARGIN },
  scrollContent: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}));

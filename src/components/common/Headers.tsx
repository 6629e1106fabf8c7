import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCloseScreen } from '../../hooks/useCloseScreen';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../styles/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The large title of a tab. `children` are its trailing controls. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
  /** Shows Close in place of Back. */
  isModal?: boolean;
}

/** The header of a pushed screen. `children` are its trailing controls. */
export function StackHeader({ title, isModal, children }: StackHeaderProps): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <View style={styles.header}>
      <IconButton icon={isModal ? X : ArrowLeft} label={isModal ? 'Close' : 'Back'} onPress={closeScreen} />
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" variant="heading" isCentered numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  controls: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', gap: SPACING.sm },
});

import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS, SCREEN_MARGIN, SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { TextLink } from '../common/TextLink';
import { PageDots } from './PageDots';

const SLIDE_COUNT = 3;

interface SlideProps extends PropsWithChildren {
  index: number;
  artwork: ReactNode;
  title: string;
  message: string;
  /** Follows the message, and scrolls with it. */
  notice?: ReactNode;
  onBack?: () => void;
  onSkip?: () => void;
}

/** One step of onboarding. `children` are its buttons. */
export function Slide({
  index,
  artwork,
  title,
  message,
  notice,
  onBack,
  onSkip,
  children,
}: SlideProps): ReactElement {
  const titleVariant = useIsShortWindow() ? 'subtitle' : 'title';
  const header = (
    <View style={styles.header}>
      {onBack ? (
        <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />
      ) : (
        <AppText variant="subtitle">Togs</AppText>
      )}
      {onSkip && <TextLink label="Skip" onPress={onSkip} />}
    </View>
  );
  return (
    <Screen isScrollable header={header} footer={children}>
      <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.content}>
        {artwork}
        <AppText role="heading" variant={titleVariant} style={styles.title}>
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        {notice}
        <PageDots pageIndex={index} pageCount={SLIDE_COUNT} />
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
  content: { flexGrow: 1, gap: SPACING.md },
  title: { marginTop: SPACING.sm },
});

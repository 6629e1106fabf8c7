import { useMemo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { StackHeader } from '../components/common/Headers';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { NumberedStep } from '../components/widget/NumberedStep';
import { WallpaperBackground } from '../components/widget/WallpaperBackground';
import { WidgetPreview, type WidgetSize } from '../components/widget/WidgetPreview';
import { buildWidgetPayload } from '../domain/widgetPayload';
import { useApp, useData, useSession } from '../hooks/useApp';
import { SPACING } from '../styles/metrics';

const SIZE_OPTIONS = [
  { value: 'medium', label: 'Medium' },
  { value: 'small', label: 'Small' },
] as const;

const STEPS =
  Platform.OS === 'android'
    ? [
        'Touch and hold an empty spot on your home screen.',
        'Tap Widgets and find Togs.',
        'Drag it into place. Make it narrower for the small size.',
      ]
    : [
        'Touch and hold an empty spot on your Home Screen.',
        'Tap + or Edit, then Add Widget, and search for Togs.',
        'Swipe to choose a size, then tap Add Widget.',
      ];

export function WidgetGuideScreen(): ReactElement {
  const { locale } = useApp().services;
  const data = useData((state) => state);
  const now = useSession((session) => session.now);
  const payload = useMemo(() => buildWidgetPayload(data, now, locale), [data, now, locale]);
  const [size, setSize] = useState<WidgetSize>('medium');

  return (
    <Screen isScrollable header={<StackHeader title="Home screen widget" />}>
      <View style={styles.preview}>
        <WallpaperBackground>
          <WidgetPreview payload={payload} size={size} />
        </WallpaperBackground>
        <SegmentedControl options={SIZE_OPTIONS} selectedValue={size} onChange={setSize} />
        <AppText color="textSecondary">
          This is your widget right now. It follows the forecast through the day and has the new outfit ready
          when you wake up. On your home screen, a tap opens Today.
        </AppText>
      </View>
      <SectionHeader title="How to add it" />
      {STEPS.map((text, index) => (
        <NumberedStep key={text} number={index + 1} text={text} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { gap: SPACING.md, paddingTop: SPACING.xs } });

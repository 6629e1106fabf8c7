import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { FigureRow, type Figure } from '../components/common/FigureRow';
import { TabHeader } from '../components/common/Headers';
import { Screen } from '../components/common/Screen';
import { CategoryBars } from '../components/stats/CategoryBars';
import { ColorChart } from '../components/stats/ColorChart';
import { ItemListPreview } from '../components/stats/ItemListPreview';
import { LockedSection } from '../components/stats/LockedSection';
import { formatPrice } from '../domain/money';
import { useAddItem } from '../hooks/useAddItem';
import { useApp, useData, useIsPremium } from '../hooks/useApp';
import { useIncrementalSections } from '../hooks/useIncrementalSections';
import { useStatistics } from '../hooks/useStatistics';
import { SCREEN_MARGIN, SPACING } from '../styles/metrics';

const LIST_KINDS = ['unworn', 'mostWorn', 'leastWorn', 'costPerWear'] as const;

export function StatsScreen(): ReactElement {
  const { locale } = useApp().services;
  const statistics = useStatistics();
  const isPremium = useIsPremium();
  const loggedDayCount = useData((data) => data.wearRecords.size);
  const { openAddMenu } = useAddItem();
  const { renderedSections: rankingKinds, scrollViewProps } = useIncrementalSections(LIST_KINDS);
  const { itemCount, rotationRatio, averageCostPerWear } = statistics;
  const header = <TabHeader title="Stats" />;

  if (itemCount === 0) {
    return (
      <Screen isTab isScrollable header={header}>
        <EmptyState
          illustrations={['olive-sweater', 'beige-coat', 'brown-boots']}
          title="Nothing to count yet"
          message="Add your clothes to see what you own, and what you really wear."
        >
          <Button label="Add clothes" icon={Camera} onPress={openAddMenu} />
        </EmptyState>
      </Screen>
    );
  }

  const figures: Figure[] = [
    { value: String(itemCount), label: itemCount === 1 ? 'item' : 'items' },
    { value: `${Math.round(rotationRatio * 100)}%`, label: 'in rotation' },
    isPremium && averageCostPerWear !== null
      ? { value: formatPrice(averageCostPerWear, locale), label: 'per wear' }
      : { value: String(loggedDayCount), label: loggedDayCount === 1 ? 'day logged' : 'days logged' },
  ];
  const details = (
    <>
      <ColorChart familyCounts={statistics.colorFamilyCounts} />
      {rankingKinds.map((kind) => (
        <ItemListPreview key={kind} kind={kind} entries={statistics[kind]} />
      ))}
    </>
  );

  return (
    <Screen isTab header={header}>
      <ScrollView
        testID="statistics"
        {...scrollViewProps}
        style={styles.scrollView}
        contentContainerStyle={styles.sections}
      >
        <FigureRow figures={figures} />
        <CategoryBars counts={statistics.categoryCounts} />
        {isPremium ? <View>{details}</View> : <LockedSection>{details}</LockedSection>}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SCREEN_MARGIN },
  sections: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
});

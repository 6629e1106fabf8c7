import { useEffect, useState, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '../components/common/Screen';
import { OccasionChips } from '../components/today/OccasionChips';
import { OutfitActions } from '../components/today/OutfitActions';
import { OutfitSection } from '../components/today/OutfitSection';
import { OuterwearBanner } from '../components/weather/OuterwearBanner';
import { WeatherSection } from '../components/weather/WeatherSection';
import { describeItem } from '../domain/garments';
import { useApp } from '../hooks/useApp';
import { useSuggestionRequest } from '../hooks/useSuggestionRequest';
import { useTodayOutfit } from '../hooks/useTodayOutfit';
import { styleItem } from '../stores/suggestionActions';
import { refreshWeather } from '../stores/weatherActions';
import { SCREEN_MARGIN, SPACING } from '../styles/metrics';
import { useColors } from '../styles/theme';
import type { TabScreenProps } from '../types/navigation';

export function TodayScreen({ navigation, route }: TabScreenProps<'Today'>): ReactElement {
  const app = useApp();
  const colors = useColors();
  const todayOutfit = useTodayOutfit();
  const requestSuggestion = useSuggestionRequest();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const styledItemId = route.params?.styledItemId;
  useEffect(() => {
    if (!styledItemId) return;
    navigation.setParams({ styledItemId: undefined });
    requestSuggestion(() => styleItem(app, styledItemId));
  }, [app, navigation, requestSuggestion, styledItemId]);

  const refreshForecast = async (): Promise<void> => {
    setIsRefreshing(true);
    await refreshWeather(app, { isForced: true });
    setIsRefreshing(false);
  };

  const readyOutfit = todayOutfit.status === 'ready' ? todayOutfit : null;
  const isClosetIncomplete = todayOutfit.status === 'incomplete' && todayOutfit.gap.occasion === 'everyday';
  return (
    <Screen
      isTab
      footer={readyOutfit && <OutfitActions outfit={readyOutfit.outfit} isWorn={readyOutfit.isWorn} />}
    >
      <View style={styles.viewport}>
        <ScrollView
          testID="today-scroll-view"
          contentContainerStyle={styles.content}
          refreshControl={
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={() => void refreshForecast()}
              tintColor={colors.textSecondary}
            />
          }
        >
          <WeatherSection />
          <OuterwearBanner
            coatName={readyOutfit?.coatToTake ? describeItem(readyOutfit.coatToTake) : undefined}
          />
          {!isClosetIncomplete && <OccasionChips selectedOccasion={todayOutfit.occasion} />}
          <OutfitSection todayOutfit={todayOutfit} />
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Extends to the screen edges, so that the hourly strip and the chips are not clipped at the margins.
  viewport: { flex: 1, marginHorizontal: -SCREEN_MARGIN },
  content: { flexGrow: 1, gap: SPACING.sm - 2, paddingHorizontal: SCREEN_MARGIN },
});

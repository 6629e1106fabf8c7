import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useData } from '../hooks/useApp';
import { useQuarantineNotice } from '../hooks/useQuarantineNotice';
import { AddItemScreen } from '../screens/AddItemScreen';
import { BulkAddScreen } from '../screens/BulkAddScreen';
import { CalendarScreen } from '../screens/CalendarScreen';
import { CitySearchScreen } from '../screens/CitySearchScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { EditItemScreen } from '../screens/EditItemScreen';
import { ItemDetailScreen } from '../screens/ItemDetailScreen';
import { ItemListScreen } from '../screens/ItemListScreen';
import { NotificationSettingsScreen } from '../screens/NotificationSettingsScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { OutfitCanvasScreen } from '../screens/OutfitCanvasScreen';
import { OutfitDetailScreen } from '../screens/OutfitDetailScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TermsScreen } from '../screens/TermsScreen';
import { WidgetGuideScreen } from '../screens/WidgetGuideScreen';
import { useColors } from '../styles/theme';
import type { StackRoutes } from '../types/navigation';
import { TabNavigator } from './TabNavigator';
import { useOpenTodayRequests } from './useOpenTodayRequests';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Flows slide up but stay cards: a native modal would cover the app's sheets and toasts. */
const FLOW_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function RootNavigator(): ReactElement {
  const { background } = useColors();
  const hasCompletedOnboarding = useData((data) => data.settings.hasCompletedOnboarding);
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  useOpenTodayRequests(navigationRef);
  useQuarantineNotice();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, card: background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
            <Stack.Screen name="ItemList" component={ItemListScreen} />
            <Stack.Screen name="OutfitDetail" component={OutfitDetailScreen} />
            <Stack.Screen name="Calendar" component={CalendarScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
            <Stack.Screen name="WidgetGuide" component={WidgetGuideScreen} />
            <Stack.Screen name="Terms" component={TermsScreen} />
            <Stack.Screen name="Credits" component={CreditsScreen} />
            <Stack.Group screenOptions={FLOW_OPTIONS}>
              <Stack.Screen name="AddItem" component={AddItemScreen} />
              <Stack.Screen name="BulkAdd" component={BulkAddScreen} />
              <Stack.Screen name="EditItem" component={EditItemScreen} />
              <Stack.Screen name="OutfitCanvas" component={OutfitCanvasScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Group navigationKey={hasCompletedOnboarding ? 'tabs' : 'onboarding'}>
          <Stack.Screen name="CitySearch" component={CitySearchScreen} options={FLOW_OPTIONS} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

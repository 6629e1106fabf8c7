import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { useDismissDialog } from '../components/common/DialogProvider';
import { useApp } from '../hooks/useApp';
import type { StackRoutes } from '../types/navigation';

const TODAY_URL = 'togs://today';

/** Returns to Today when the user taps the notification or a widget. A cold start opens on Today anyway. */
export function useOpenTodayRequests(navigation: NavigationContainerRef<StackRoutes>): void {
  const { data, services } = useApp();
  const dismissDialog = useDismissDialog();
  useEffect(() => {
    const openToday = (): void => {
      if (!navigation.isReady() || !data.getState().settings.hasCompletedOnboarding) return;
      dismissDialog();
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
    };
    const stopNotificationTaps = services.notifications.subscribeToTaps(openToday);
    const urlSubscription = Linking.addEventListener('url', ({ url }) => {
      if (url.startsWith(TODAY_URL)) openToday();
    });
    return () => {
      stopNotificationTaps();
      urlSubscription.remove();
    };
  }, [data, dismissDialog, navigation, services]);
}

import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import { useEffect, type ReactElement } from 'react';
import { Linking } from 'react-native';

import { FREE_DAILY_SUGGESTION_LIMIT, FREE_ITEM_LIMIT } from '../../domain/limits';
import { useApp } from '../../hooks/useApp';
import { useSaveAction } from '../../hooks/useSaveAction';
import { requestNotificationPermission } from '../../stores/notificationActions';
import { switchToDeviceLocation } from '../../stores/weatherActions';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { useConfirm } from '../common/DialogProvider';
import { Slide } from './Slide';
import { ClosetArtwork, NotificationArtwork, WeatherArtwork } from './SlideArtwork';

interface SlideNavigation {
  onBack: () => void;
  onNext: () => void;
}

export function WelcomeSlide({ onNext }: Pick<SlideNavigation, 'onNext'>): ReactElement {
  return (
    <Slide
      index={0}
      artwork={<ClosetArtwork />}
      title="Your whole wardrobe, one photo at a time"
      message="Photograph your clothes. Togs cuts them out, tags them and puts outfits together."
      notice={
        <Banner
          icon={Gift}
          tone="neutral"
          title={`Free for ${FREE_ITEM_LIMIT} items,`}
          message={`with a daily outfit and ${FREE_DAILY_SUGGESTION_LIMIT} more suggestions a day. No account.`}
        />
      }
    >
      <Button label="Get started" onPress={onNext} />
    </Slide>
  );
}

export function LocationSlide({ onBack, onNext }: SlideNavigation): ReactElement {
  const app = useApp();
  const navigation = useNavigation();
  const runSave = useSaveAction();
  const openCitySearch = (): void => navigation.navigate('CitySearch');

  // Advances on returning from the city search with a city or the location permission.
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const hasPermission = app.weather.getState().locationPermission === 'granted';
        if (hasPermission || app.data.getState().settings.manualCity) onNext();
      }),
    [app, navigation, onNext],
  );

  const requestLocation = async (): Promise<void> => {
    if ((await switchToDeviceLocation(app)) === 'granted') onNext();
    else openCitySearch();
  };

  return (
    <Slide
      index={1}
      artwork={<WeatherArtwork />}
      title="Dressed for the weather outside your door"
      message="Togs uses your location only to get the forecast. Your wardrobe stays on this phone."
      onBack={onBack}
      onSkip={onNext}
    >
      <Button label="Allow" onPress={() => void runSave(requestLocation())} />
      <Button label="Enter city manually" variant="secondary" onPress={openCitySearch} />
    </Slide>
  );
}

export function NotificationSlide({ onBack, onNext }: SlideNavigation): ReactElement {
  const app = useApp();
  const confirm = useConfirm();
  const runSave = useSaveAction();

  const requestNotifications = async (): Promise<void> => {
    if ((await requestNotificationPermission(app)) === 'blocked') {
      const opensSettings = await confirm({
        title: 'Notifications are off',
        message:
          "Your outfit will still be waiting on Today. To get it as a notification, allow them in your phone's settings.",
        confirmLabel: 'Open settings',
        cancelLabel: 'Continue without',
      });
      if (opensSettings) void Linking.openSettings();
    }
    onNext();
  };

  return (
    <Slide
      index={2}
      artwork={<NotificationArtwork />}
      title="Start every day knowing what to wear"
      message="One notification a day at most, with your outfit and a nudge when you need a coat."
      onBack={onBack}
    >
      <Button label="Turn on notifications" onPress={() => void runSave(requestNotifications())} />
      <Button label="Not now" variant="secondary" onPress={onNext} />
    </Slide>
  );
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';

import { LocationSlide, NotificationSlide, WelcomeSlide } from '../components/onboarding/OnboardingSlides';
import { useApp } from '../hooks/useApp';
import { useSaveAction } from '../hooks/useSaveAction';
import { updateSettings } from '../stores/settingsActions';

export function OnboardingScreen(): ReactElement {
  const app = useApp();
  const runSaveAction = useSaveAction();
  const [slideIndex, setSlideIndex] = useState(0);

  useFocusEffect(
    useCallback(() => {
      if (slideIndex === 0) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSlideIndex(slideIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [slideIndex]),
  );

  const completeOnboarding = (): void =>
    void runSaveAction(updateSettings(app, { hasCompletedOnboarding: true }));

  if (slideIndex === 0) return <WelcomeSlide onNext={() => setSlideIndex(1)} />;
  if (slideIndex === 1)
    return <LocationSlide onBack={() => setSlideIndex(0)} onNext={() => setSlideIndex(2)} />;
  return <NotificationSlide onBack={() => setSlideIndex(1)} onNext={completeOnboarding} />;
}

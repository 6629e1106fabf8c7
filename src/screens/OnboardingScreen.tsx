import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { LocationSlide, NotificationSlide, WelcomeSlide } from '../components/onboarding/OnboardingSlides';
import { useBackButton } from '../hooks/useBackButton';
import { useSaveSettings } from '../hooks/useSaveSettings';

export function OnboardingScreen(): ReactElement {
  const saveSettings = useSaveSettings();
  const isFocused = useIsFocused();
  const [slideIndex, setSlideIndex] = useState(0);
  const showPreviousSlide = (): void => setSlideIndex(slideIndex - 1);
  useBackButton(isFocused && slideIndex > 0, showPreviousSlide);

  if (slideIndex === 0) return <WelcomeSlide onNext={() => setSlideIndex(1)} />;
  if (slideIndex === 1) return <LocationSlide onBack={showPreviousSlide} onNext={() => setSlideIndex(2)} />;
  return (
    <NotificationSlide
      onBack={showPreviousSlide}
      onNext={() => saveSettings({ hasCompletedOnboarding: true })}
    />
  );
}

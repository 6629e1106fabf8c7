import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `isActive`, Android's back button calls `onBack` in place of navigating. */
export function useBackButton(isActive: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, onBack]);
}

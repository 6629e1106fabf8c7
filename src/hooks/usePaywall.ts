import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { PaywallReason } from '../types/premium';
import { useApp } from './useApp';

/** Returns a function that opens the Paywall. `actionAfterPurchase` runs once it has closed on success. */
export function usePaywall(): (reason: PaywallReason, actionAfterPurchase?: () => void) => void {
  const { session } = useApp();
  const navigation = useNavigation();
  return useCallback(
    (reason, actionAfterPurchase) => {
      session.setState({ actionAfterPurchase: actionAfterPurchase ?? null });
      navigation.navigate('Paywall', { reason });
    },
    [navigation, session],
  );
}

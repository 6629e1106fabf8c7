import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';

import { useApp } from '../../hooks/useApp';
import { restorePurchases } from '../../stores/entitlementActions';
import { FieldRow } from '../common/FieldRow';
import { useToast } from '../common/ToastProvider';
import { STORE_MESSAGES } from '../paywall/storeMessages';

export function RestorePurchasesRow(): ReactElement {
  const app = useApp();
  const showToast = useToast();
  const [isRestoring, setIsRestoring] = useState(false);

  async function runRestore(): Promise<void> {
    setIsRestoring(true);
    try {
      const isRestored = await restorePurchases(app);
      showToast(isRestored ? 'Premium is restored.' : STORE_MESSAGES.nothingToRestore);
    } catch {
      showToast(STORE_MESSAGES.unreachable);
    }
    setIsRestoring(false);
  }

  return (
    <FieldRow
      label="Restore purchases"
      icon={RotateCcw}
      value={isRestoring ? 'Checking…' : undefined}
      onPress={isRestoring ? undefined : runRestore}
    />
  );
}

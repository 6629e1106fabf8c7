import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';

import { useApp } from '../../hooks/useApp';
import { restorePurchases } from '../../stores/entitlementActions';
import { FieldRow } from '../common/FieldRow';
import { useToast } from '../common/ToastProvider';

export function RestorePurchasesRow(): ReactElement {
  const app = useApp();
  const showToast = useToast();
  const [isRestoring, setIsRestoring] = useState(false);

  async function runRestore(): Promise<void> {
    setIsRestoring(true);
    try {
      const isRestored = await restorePurchases(app);
      showToast(
        isRestored
          ? 'Premium is restored.'
          : 'Nothing to restore. This store account has no active subscription.',
      );
    } catch {
      showToast("Couldn't reach the store. Check your connection, then try again.");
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

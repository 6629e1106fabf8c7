import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useApp, useIsPremium } from '../../hooks/useApp';
import { playImpactHaptic } from '../../services/haptics';
import { deleteAllData } from '../../stores/deleteAllActions';
import { useConfirm } from '../common/DialogProvider';
import { FieldRow } from '../common/FieldRow';
import { useToast } from '../common/ToastProvider';

const WARNING =
  "This removes every item, photo, outfit, calendar day and setting from this phone. It can't be undone, so export first if you want a copy.";

export function DeleteAllRow(): ReactElement {
  const app = useApp();
  const isPremium = useIsPremium();
  const confirm = useConfirm();
  const showToast = useToast();

  async function runDeletion(): Promise<void> {
    try {
      await deleteAllData(app);
      playImpactHaptic();
    } catch {
      showToast("Some data couldn't be deleted.", { label: 'Retry', onPress: runDeletion });
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete all data?',
      message: isPremium ? `${WARNING} Your subscription stays active.` : WARNING,
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (isConfirmed) await runDeletion();
  }

  return <FieldRow label="Delete all data" icon={Trash} isDestructive onPress={confirmDeletion} />;
}

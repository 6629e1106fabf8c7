import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';

import { useApp } from '../../hooks/useApp';
import { useTransfer } from '../../hooks/useTransfer';
import { createExport, shareExport } from '../../stores/exportActions';
import { FieldRow } from '../common/FieldRow';
import { useToast } from '../common/ToastProvider';
import { TransferSheet } from './TransferSheet';

export function ExportRow(): ReactElement {
  const app = useApp();
  const showToast = useToast();
  const { progress, runTransfer, cancelTransfer } = useTransfer();

  async function runExport(): Promise<void> {
    try {
      const transfer = await runTransfer((options) => createExport(app, options));
      if (!transfer) return;
      await shareExport(app, transfer.result).catch(() => showToast("Couldn't share the export. Try again."));
    } catch {
      showToast("Couldn't export. Check that your phone has free space, then try again.");
    }
  }

  return (
    <>
      <FieldRow label="Export" icon={Upload} description="Save your closet as one file" onPress={runExport} />
      {progress !== null && (
        <TransferSheet title="Preparing your export" progress={progress} onCancel={cancelTransfer} />
      )}
    </>
  );
}

import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';

import { useApp } from '../../hooks/useApp';
import { useTransfer } from '../../hooks/useTransfer';
import { playSuccessHaptic } from '../../services/haptics';
import { applyImport, openImport, type PendingImport } from '../../stores/importActions';
import { useConfirm } from '../common/DialogProvider';
import { FieldRow } from '../common/FieldRow';
import { useToast } from '../common/ToastProvider';
import { getImportErrorMessage } from './importErrorMessages';
import { ImportPreviewSheet } from './ImportPreviewSheet';
import { TransferSheet } from './TransferSheet';

interface OpenPreview extends Pick<PendingImport, 'preview'> {
  submitAnswer(isConfirmed: boolean): void;
}

export function ImportRow(): ReactElement {
  const app = useApp();
  const confirm = useConfirm();
  const showToast = useToast();
  const { progress, runTransfer, cancelTransfer } = useTransfer();
  const [isRunning, setIsRunning] = useState(false);
  const [openPreview, setOpenPreview] = useState<OpenPreview | null>(null);

  async function confirmAndApply({ archive, preview }: PendingImport): Promise<void> {
    const isConfirmed = await new Promise<boolean>((submitAnswer) =>
      setOpenPreview({ preview, submitAnswer }),
    );
    setOpenPreview(null);
    if (!isConfirmed || !(await runTransfer((options) => applyImport(app, archive, options)))) return;
    playSuccessHaptic();
    showToast('Import complete.');
  }

  async function runImport(): Promise<void> {
    setIsRunning(true);
    try {
      const pendingImport = await openImport(app);
      if (pendingImport) await confirmAndApply(pendingImport).finally(pendingImport.close);
    } catch (error) {
      void confirm({
        title: "Couldn't import",
        message: getImportErrorMessage(error),
        confirmLabel: 'OK',
        cancelLabel: null,
      });
    }
    setIsRunning(false);
  }

  return (
    <>
      <FieldRow
        label="Import"
        icon={Download}
        description={isRunning ? 'Opening your file…' : 'Add a Togs export to this phone'}
        onPress={isRunning ? undefined : runImport}
      />
      {openPreview && (
        <ImportPreviewSheet
          preview={openPreview.preview}
          onConfirm={() => openPreview.submitAnswer(true)}
          onClose={() => openPreview.submitAnswer(false)}
        />
      )}
      {progress !== null && (
        <TransferSheet title="Importing your closet" progress={progress} onCancel={cancelTransfer} />
      )}
    </>
  );
}

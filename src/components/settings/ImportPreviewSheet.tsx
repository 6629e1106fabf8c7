import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasImportChanges } from '../../domain/backupMerge';
import { formatLongDate, toLocalDate } from '../../domain/dates';
import { FREE_ITEM_LIMIT } from '../../domain/limits';
import { formatCount } from '../../domain/text';
import { useIsPremium } from '../../hooks/useApp';
import { SPACING } from '../../styles/metrics';
import type { ImportPreview } from '../../types/backup';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FigureRow, type Figure } from '../common/FigureRow';
import { Sheet } from '../common/Sheet';

interface ImportPreviewSheetProps {
  preview: ImportPreview;
  onConfirm: () => void;
  onClose: () => void;
}

function createFigure(count: number, noun: string): Figure {
  return { value: String(count), label: count === 1 ? noun : `${noun}s` };
}

function describeEffects({ existingItemCount, restoredPhotoCount, restoresSettings }: ImportPreview): string {
  return [
    'Nothing on this phone is deleted.',
    existingItemCount > 0 && `Togs skips ${formatCount(existingItemCount, 'item')} that you already have.`,
    restoredPhotoCount > 0 &&
      `It brings back the missing photos of ${formatCount(restoredPhotoCount, 'item')}.`,
    restoresSettings && 'Your settings are restored too.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function ImportPreviewSheet({ preview, onConfirm, onClose }: ImportPreviewSheetProps): ReactElement {
  const isPremium = useIsPremium();
  const exportDate = formatLongDate(toLocalDate(preview.exportedAt));

  if (!hasImportChanges(preview)) {
    return (
      <Sheet title="Nothing new to import" onClose={onClose} footer={<Button label="OK" onPress={onClose} />}>
        <AppText color="textSecondary">
          Everything in the export from {exportDate} is already on this phone.
        </AppText>
      </Sheet>
    );
  }

  const footer = (
    <>
      <Button label="Import" onPress={onConfirm} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </>
  );
  const figures = [
    createFigure(preview.newItemCount, 'item'),
    createFigure(preview.newOutfitCount, 'outfit'),
    createFigure(preview.newCalendarDayCount, 'calendar day'),
  ];
  return (
    <Sheet title="Import this export?" onClose={onClose} footer={footer}>
      <View style={styles.content}>
        <AppText color="textSecondary">The export from {exportDate} adds:</AppText>
        <FigureRow figures={figures} />
        <AppText color="textSecondary">{describeEffects(preview)}</AppText>
        {preview.missingPhotoCount > 0 && (
          <Banner
            icon={Info}
            message={`The file is missing a photo for ${formatCount(preview.missingPhotoCount, 'item')}. You can add a new one afterwards.`}
          />
        )}
        {!isPremium && preview.totalItemCount > FREE_ITEM_LIMIT && (
          <Banner
            icon={Info}
            message={`You'll keep all ${preview.totalItemCount} items. The free plan has room for ${FREE_ITEM_LIMIT}, so adding more needs Premium.`}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });

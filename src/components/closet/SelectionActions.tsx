import { useIsFocused } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { useBackButton } from '../../hooks/useBackButton';
import { useDeleteItems } from '../../hooks/useDeleteItems';
import { useSaveAction } from '../../hooks/useSaveAction';
import { updateItems } from '../../stores/itemActions';
import { SPACING } from '../../styles/metrics';
import type { Item } from '../../types/item';
import { Button } from '../common/Button';

interface SelectionActionsProps {
  selectedItems: readonly Item[];
  onDone: () => void;
}

export function SelectionActions({ selectedItems, onDone }: SelectionActionsProps): ReactElement {
  const app = useApp();
  const runSave = useSaveAction();
  const deleteItems = useDeleteItems();
  useBackButton(useIsFocused(), onDone);
  const itemIds = selectedItems.map((item) => item.id);
  const areInLaundry = selectedItems.every((item) => item.isInLaundry);
  const areArchived = selectedItems.every((item) => item.isArchived);

  const applyChanges = async (changes: Partial<Item>): Promise<void> => {
    if (await runSave(updateItems(app, itemIds, changes))) onDone();
  };
  const deleteSelection = async (): Promise<void> => {
    if (await deleteItems(itemIds)) onDone();
  };

  return (
    <View style={styles.row}>
      {!areArchived && (
        <Button
          label={areInLaundry ? 'Clean' : 'Wash'}
          icon={WashingMachine}
          variant="secondary"
          onPress={() => applyChanges({ isInLaundry: !areInLaundry })}
          style={styles.button}
        />
      )}
      <Button
        label={areArchived ? 'Restore' : 'Archive'}
        icon={areArchived ? ArchiveRestore : Archive}
        variant="secondary"
        onPress={() => applyChanges({ isArchived: !areArchived })}
        style={styles.button}
      />
      <Button label="Delete" icon={Trash} variant="danger" onPress={deleteSelection} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});

import { useConfirm } from '../components/common/DialogProvider';
import { getDeletionImpact } from '../domain/deletion';
import { formatCount } from '../domain/text';
import { playImpactHaptic } from '../services/haptics';
import { deleteItems } from '../stores/itemActions';
import { useApp } from './useApp';
import { useSaveAction } from './useSaveAction';

/** Returns a function that confirms and deletes items, and resolves to whether they were deleted. */
export function useDeleteItems(): (itemIds: readonly string[]) => Promise<boolean> {
  const app = useApp();
  const confirm = useConfirm();
  const runSave = useSaveAction();

  return async (itemIds) => {
    const { affectedOutfitCount, deletedOutfitCount } = getDeletionImpact(
      app.data.getState().outfits,
      itemIds,
    );
    const isSingle = itemIds.length === 1;
    const outfitWarning =
      affectedOutfitCount > 0
        ? `${isSingle ? 'It' : 'They'} will be removed from ${formatCount(affectedOutfitCount, 'outfit')}. `
        : '';
    const isConfirmed = await confirm({
      title: isSingle ? 'Delete this item?' : `Delete ${itemIds.length} items?`,
      message: `${outfitWarning}This can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    if (deletedOutfitCount > 0) {
      const outfitCount = formatCount(deletedOutfitCount, 'outfit');
      const areOutfitsConfirmed = await confirm({
        title: `Delete ${outfitCount} too?`,
        message: `${outfitCount} would be left with fewer than 2 items.`,
        confirmLabel: `Delete ${isSingle ? 'item' : 'items'} and ${outfitCount}`,
        cancelLabel: 'Keep everything',
        isDestructive: true,
      });
      if (!areOutfitsConfirmed) return false;
    }

    playImpactHaptic();
    return runSave(deleteItems(app, itemIds));
  };
}

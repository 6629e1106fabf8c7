import { StackActions, useNavigation } from '@react-navigation/native';

import { useToast } from '../components/common/ToastProvider';
import { FREE_ITEM_LIMIT } from '../domain/limits';
import { formatCount } from '../domain/text';
import { playSuccessHaptic } from '../services/haptics';
import { saveDrafts, type SaveDraftsResult } from '../stores/draftActions';
import { useApp } from './useApp';
import { usePaywall } from './usePaywall';
import { useSaveAction } from './useSaveAction';

/**
 * Returns a function that moves drafts to the closet and returns to the Closet tab.
 * When none fits the free limit it opens the Paywall, and saves after a purchase.
 */
export function useSaveDrafts(onBeforeLeave?: () => void): (draftIds: readonly string[]) => Promise<void> {
  const app = useApp();
  const navigation = useNavigation();
  const openPaywall = usePaywall();
  const runSave = useSaveAction();
  const showToast = useToast();

  function showCloset({ savedCount, overLimitCount }: SaveDraftsResult): void {
    playSuccessHaptic();
    onBeforeLeave?.();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Closet' }));
    if (overLimitCount > 0) {
      showToast(
        `Saved ${formatCount(savedCount, 'item')}. ${overLimitCount} didn't fit the free limit of ${FREE_ITEM_LIMIT} and will wait for review.`,
      );
    }
  }

  return async function saveAndShowCloset(draftIds) {
    await runSave(
      saveDrafts(app, draftIds).then((result) => {
        if (result.savedCount > 0) showCloset(result);
        else if (result.overLimitCount > 0) openPaywall('itemLimit', () => saveAndShowCloset(draftIds));
      }),
    );
  };
}

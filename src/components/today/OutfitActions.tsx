import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { countRemainingSuggestions } from '../../domain/limits';
import { useApp, useData, useIsPremium, useSession } from '../../hooks/useApp';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useSuggestionRequest } from '../../hooks/useSuggestionRequest';
import { useIsSuggestionPending } from '../../hooks/useTodayOutfit';
import { playSuccessHaptic } from '../../services/haptics';
import { regenerateOutfit } from '../../stores/suggestionActions';
import { markOutfitWorn, unmarkOutfitWorn } from '../../stores/wearActions';
import { SPACING } from '../../styles/metrics';
import type { Outfit } from '../../types/outfit';
import { Button } from '../common/Button';
import { useToast } from '../common/ToastProvider';

/** Below this window width the two buttons share a line only without icons. */
const MIN_WIDTH_FOR_ICONS = 375;

export function OutfitActions({ outfit, isWorn }: { outfit: Outfit; isWorn: boolean }): ReactElement {
  const app = useApp();
  const showToast = useToast();
  const runSave = useSaveAction();
  const requestSuggestion = useSuggestionRequest();
  const isPending = useIsSuggestionPending();
  const isPremium = useIsPremium();
  const today = useSession((session) => session.today);
  const remainingCount = useData((data) => countRemainingSuggestions(data.usage, today, isPremium));
  const showsIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const regenerateIcon = remainingCount === 0 ? Lock : RefreshCw;

  const markWorn = async (): Promise<void> => {
    if (!(await runSave(markOutfitWorn(app, outfit, today)))) return;
    playSuccessHaptic();
    showToast('Added to your calendar.', { label: 'Undo', onPress: () => void unmarkWorn() });
  };
  const unmarkWorn = async (): Promise<void> => {
    if (await runSave(unmarkOutfitWorn(app, outfit.id, today))) showToast('Removed from your calendar.');
  };

  return (
    <View style={styles.row}>
      <Button
        label="Regenerate"
        detail={isPremium || (isPending && !showsIcons) ? undefined : `${remainingCount} left`}
        icon={showsIcons ? regenerateIcon : undefined}
        variant="secondary"
        isLoading={isPending}
        onPress={() => requestSuggestion(regenerateOutfit)}
        style={styles.button}
      />
      <Button
        label={isWorn ? 'Worn today' : 'Wear today'}
        icon={isWorn && showsIcons ? Check : undefined}
        variant={isWorn ? 'secondary' : 'primary'}
        onPress={() => void (isWorn ? unmarkWorn() : markWorn())}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});

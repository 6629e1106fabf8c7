import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useApp } from '../../hooks/useApp';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSaveAction } from '../../hooks/useSaveAction';
import { playSuccessHaptic } from '../../services/haptics';
import { deleteOutfit } from '../../stores/outfitActions';
import { saveSuggestedOutfit } from '../../stores/suggestionActions';
import { BUTTON_HEIGHT, SPACING } from '../../styles/metrics';
import type { Outfit } from '../../types/outfit';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { useToast } from '../common/ToastProvider';

/** The reason for the outfit, and the button that saves it or opens the saved outfit. */
export function OutfitCaption({ outfit, isPlanned }: { outfit: Outfit; isPlanned: boolean }): ReactElement {
  const app = useApp();
  const navigation = useNavigation();
  const showToast = useToast();
  const runSave = useSaveAction();
  const isLargeText = useIsLargeText();
  const description = isPlanned ? outfit.name : (outfit.reason ?? outfit.name);
  useAnnouncement(useIsFocused() ? description : null);

  const saveOutfit = async (): Promise<void> => {
    if (!(await runSave(saveSuggestedOutfit(app, outfit.id)))) return;
    playSuccessHaptic();
    showToast('Saved to Outfits.', {
      label: 'Undo',
      onPress: () => void runSave(deleteOutfit(app, outfit.id)),
    });
  };
  const openOutfit = (): void => navigation.navigate('OutfitDetail', { outfitId: outfit.id });

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <View style={!isLargeText && styles.description}>
        {isPlanned && (
          <AppText variant="captionStrong" color="textSecondary">
            Planned for today
          </AppText>
        )}
        <AppText testID="outfit-reason" style={styles.reason}>
          {description}
        </AppText>
      </View>
      <Button
        label={outfit.saved ? 'Saved' : 'Save outfit'}
        icon={outfit.saved ? BookmarkCheck : Bookmark}
        variant="secondary"
        isCompact
        onPress={outfit.saved ? openOutfit : () => void saveOutfit()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  column: { alignItems: 'flex-start', gap: SPACING.sm },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  reason: { fontSize: 14, lineHeight: 19 },
  button: { paddingHorizontal: SPACING.md },
});

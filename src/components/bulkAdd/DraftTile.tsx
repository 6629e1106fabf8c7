import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { describeItem } from '../../domain/garments';
import { capitalizeFirst } from '../../domain/text';
import { useAnalysis } from '../../hooks/useAnalysisStatus';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles, useColors } from '../../styles/theme';
import type { Item } from '../../types/item';
import { ItemTile } from '../closet/ItemTile';
import { AppText } from '../common/AppText';
import { formatColorNames } from '../common/ColorsRow';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface DraftTileProps {
  draft: Item;
  onPress: (draft: Item) => void;
  onRemove: (draft: Item) => void;
}

function getCaption(
  { category, type, colors, aiStatus }: Item,
  isAnalyzing: boolean,
): [title: string, detail: string] {
  if (category === null) {
    if (aiStatus === 'pending') return [isAnalyzing ? 'Detecting…' : 'Waiting', ''];
    return ["Couldn't detect", 'Tap to fill in'];
  }
  return [capitalizeFirst(type || category), formatColorNames(colors)];
}

/** Memoized: pass stable callbacks. */
export const DraftTile = memo(function DraftTile({ draft, onPress, onRemove }: DraftTileProps): ReactElement {
  const styles = useStyles();
  const { textPrimary } = useColors();
  const isAnalyzing = useAnalysis(({ steps }) => steps.has(draft.id));
  const [title, detail] = getCaption(draft, isAnalyzing);
  return (
    <View>
      <View>
        <ItemTile item={draft} onPress={onPress} />
        {isAnalyzing && (
          <View style={styles.spinnerOverlay}>
            <View style={styles.spinnerCircle}>
              <ActivityIndicator color={textPrimary} />
            </View>
          </View>
        )}
        <Touchable
          aria-label={`Remove ${describeItem(draft)}`}
          onPress={() => onRemove(draft)}
          style={styles.removeTarget}
        >
          <View style={styles.removeCircle}>
            <Icon icon={X} size={14} />
          </View>
        </Touchable>
      </View>
      <View aria-hidden style={styles.caption}>
        <AppText variant="captionStrong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {detail}
        </AppText>
      </View>
    </View>
  );
});

/** A photo that is still being resized. It does not pulse, because a batch shows dozens at once. */
export const DraftTileSkeleton = memo(function DraftTileSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.skeletonTile} />
      <View style={styles.caption} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  caption: { minHeight: 44, padding: SPACING.xs },
  spinnerOverlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  spinnerCircle: { padding: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.background },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeCircle: { padding: 5, borderRadius: RADIUS.pill, backgroundColor: colors.background },
  skeletonTile: { aspectRatio: 1, borderRadius: RADIUS.tile, backgroundColor: colors.surface },
}));

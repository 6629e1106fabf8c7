import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useAnalysis } from '../../hooks/useAnalysisStatus';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles, useColors } from '../../styles/theme';
import type { Item } from '../../types/item';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Skeleton } from '../common/Skeleton';
import { PhotoFrame } from './PhotoFrame';

const SKELETON_CHIP_WIDTHS = [88, 104, 80];
const SKELETON_ROW_KEYS = ['category', 'colors', 'warmth'];

function StepRow({
  label,
  state,
}: {
  label: string;
  state: 'waiting' | 'active' | 'complete';
}): ReactElement {
  const styles = useStyles();
  const { textPrimary } = useColors();
  return (
    <View accessible aria-busy={state === 'active'} style={styles.step}>
      <View style={[styles.marker, styles[state]]}>
        {state === 'active' && <ActivityIndicator color={textPrimary} />}
        {state === 'complete' && <Icon icon={Check} size={16} color="textOnLight" />}
      </View>
      <AppText
        variant={state === 'active' ? 'bodyStrong' : 'body'}
        color={state === 'active' ? 'textPrimary' : 'textSecondary'}
        style={styles.stepLabel}
      >
        {label}
      </AppText>
    </View>
  );
}

/** The photo, the two steps and a skeleton of the form that follows. */
export function AnalysisProgress({ item }: { item: Item }): ReactElement {
  const styles = useStyles();
  const isDetecting = useAnalysis(({ steps }) => steps.get(item.id) === 'detecting');
  useAnnouncement(isDetecting ? 'Detecting…' : 'Removing background…');
  return (
    <View>
      <PhotoFrame images={item} label="Your photo" />
      <View style={styles.steps}>
        <StepRow label="Removing background…" state={isDetecting ? 'complete' : 'active'} />
        <StepRow label="Detecting…" state={isDetecting ? 'active' : 'waiting'} />
      </View>
      <View style={styles.skeletonChips}>
        {SKELETON_CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} style={[styles.skeletonChip, { width }]} />
        ))}
      </View>
      {SKELETON_ROW_KEYS.map((key) => (
        <View key={key} style={styles.skeletonRow}>
          <Skeleton style={[styles.skeletonText, { width: '28%' }]} />
          <Skeleton style={[styles.skeletonText, { width: '20%' }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: { gap: SPACING.md, paddingVertical: SPACING.xl },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stepLabel: { flexShrink: 1 },
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  waiting: { borderWidth: 2, borderColor: colors.border },
  active: {},
  complete: { backgroundColor: colors.accent },
  skeletonChips: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.sm },
  skeletonChip: { height: 38, borderRadius: RADIUS.pill },
  skeletonRow: {
    height: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  skeletonText: { height: 14 },
}));

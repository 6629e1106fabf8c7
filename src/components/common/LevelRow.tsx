import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface LevelRowProps {
  label: string;
  /** 1 to `levelLabels.length`. */
  level: number;
  levelLabels: readonly string[];
  /** Omit for a read-only row. */
  onChange?: (level: number) => void;
}

/** A scale such as warmth, drawn as segments. */
export function LevelRow({ label, level, levelLabels, onChange }: LevelRowProps): ReactElement {
  const styles = useStyles();
  const renderSegment = (levelLabel: string, index: number): ReactElement => {
    const bar = <View style={[styles.bar, index < level && styles.filledBar]} />;
    if (!onChange)
      return (
        <View key={levelLabel} style={styles.segment}>
          {bar}
        </View>
      );
    return (
      <Touchable
        key={levelLabel}
        role="radio"
        aria-checked={index + 1 === level}
        aria-label={`${label}: ${levelLabel}`}
        onPress={() => onChange(index + 1)}
        style={[styles.segment, styles.editableSegment]}
      >
        {bar}
      </Touchable>
    );
  };

  return (
    <View accessible={!onChange} style={styles.row}>
      <View style={[styles.labels, !onChange && styles.inlineLabels]}>
        <AppText>{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {levelLabels[level - 1]}
        </AppText>
      </View>
      <View style={styles.segments}>{levelLabels.map(renderSegment)}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  labels: { flexGrow: 1, minWidth: 84 },
  inlineLabels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  segments: { flexDirection: 'row' },
  segment: { width: 24, justifyContent: 'center', paddingHorizontal: 2 },
  editableSegment: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  bar: { height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.textPrimary },
}));

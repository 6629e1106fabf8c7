import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CATEGORY_PLURAL_LABELS } from '../../data/labels';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { CATEGORIES, type Category } from '../../types/item';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

const LABEL_WIDTH = 88;
/** Leaves room for the count after the longest bar. */
const MAX_BAR_PERCENT = 80;

export const CategoryBars = memo(function CategoryBars({
  counts,
}: {
  counts: Record<Category, number>;
}): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const maxCount = Math.max(1, ...Object.values(counts));
  return (
    <Card style={styles.card}>
      {CATEGORIES.map((category) => (
        <View
          key={category}
          accessible
          aria-label={`${CATEGORY_PLURAL_LABELS[category]}: ${counts[category]}`}
          style={styles.row}
        >
          <AppText variant="caption" style={{ width: LABEL_WIDTH * Math.min(fontScale, 2) }}>
            {CATEGORY_PLURAL_LABELS[category]}
          </AppText>
          <View style={styles.track}>
            {counts[category] > 0 && (
              <View style={[styles.bar, { width: `${(counts[category] / maxCount) * MAX_BAR_PERCENT}%` }]} />
            )}
            <AppText variant="captionStrong">{counts[category]}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flexShrink: 1, minWidth: 12, height: 12, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));

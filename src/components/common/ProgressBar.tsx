import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

interface PageDotsProps {
  pageIndex: number;
  pageCount: number;
}

export function PageDots({ pageIndex, pageCount }: PageDotsProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`Step ${pageIndex + 1} of ${pageCount}`} style={styles.row}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  currentDot: { width: 24, backgroundColor: colors.textPrimary },
}));

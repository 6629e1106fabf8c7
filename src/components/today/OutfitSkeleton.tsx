import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../styles/metrics';
import { Skeleton } from '../common/Skeleton';
import { MIN_OUTFIT_HEIGHT } from './OutfitPager';

export function OutfitSkeleton(): ReactElement {
  return (
    <View accessible aria-label="Choosing today's outfit" style={styles.container}>
      <Skeleton style={styles.board} />
      <View style={styles.caption}>
        <Skeleton style={[styles.line, { width: '60%' }]} />
        <Skeleton style={[styles.line, { width: '40%' }]} />
      </View>
      <View style={styles.actions}>
        <Skeleton style={styles.button} />
        <Skeleton style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.sm, paddingBottom: SPACING.md },
  board: { flexGrow: 1, minHeight: MIN_OUTFIT_HEIGHT, borderRadius: RADIUS.card },
  caption: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  line: { height: 14 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, height: BUTTON_HEIGHT },
});

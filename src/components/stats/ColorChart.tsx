import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getColorFamily } from '../../data/colorFamilies';
import { SPACING } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ColorSwatch } from '../common/ColorSwatch';

const CHART_SIZE = 128;
const RING_WIDTH = 24;
const RING_RADIUS = (CHART_SIZE - RING_WIDTH) / 2 - 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const SLICE_GAP = 1.5;
const RING = { cx: CHART_SIZE / 2, cy: CHART_SIZE / 2, r: RING_RADIUS, fill: 'none' };

function sumCounts(counts: [string, number][]): number {
  return counts.reduce((sum, [, count]) => sum + count, 0);
}

export const ColorChart = memo(function ColorChart({
  familyCounts,
}: {
  familyCounts: [family: string, count: number][];
}): ReactElement {
  const { border } = useColors();
  const totalCount = sumCounts(familyCounts);
  const slices = familyCounts.map(([family, count], index) => ({
    ...getColorFamily(family),
    share: count / totalCount,
    start: sumCounts(familyCounts.slice(0, index)) / totalCount,
  }));

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        Your colours
      </AppText>
      <View style={styles.body}>
        <View testID="color-chart" style={styles.chart}>
          <Svg width={CHART_SIZE} height={CHART_SIZE}>
            {/* The wider ring outlines slices whose color equals the background. */}
            <Circle {...RING} stroke={border} strokeWidth={RING_WIDTH + 3} />
            {slices.map(({ label, hex, share, start }) => (
              <Circle
                key={label}
                {...RING}
                stroke={hex}
                strokeWidth={RING_WIDTH}
                strokeDasharray={[Math.max(share * CIRCUMFERENCE - SLICE_GAP, 0.5), CIRCUMFERENCE]}
                strokeDashoffset={-start * CIRCUMFERENCE}
              />
            ))}
          </Svg>
        </View>
        <View style={styles.legend}>
          {slices.length === 0 && (
            <AppText color="textSecondary">Colours appear once your items are tagged.</AppText>
          )}
          {slices.map(({ label, hex, share }) => (
            <View key={label} accessible style={styles.legendRow}>
              <ColorSwatch hex={hex} size={12} />
              <AppText variant="caption" style={styles.legendLabel}>
                {label}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {`${Math.round(share * 100)}%`}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
  chart: { transform: [{ rotate: '-90deg' }] },
  legend: { flexGrow: 1, maxWidth: '100%', gap: SPACING.xs },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  legendLabel: { marginRight: 'auto' },
});

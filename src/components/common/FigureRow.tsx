import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../styles/metrics';
import { AppText } from './AppText';
import { Card } from './Card';

export interface Figure {
  value: string;
  label: string;
}

/** Headline numbers side by side, such as "14 times worn". */
export function FigureRow({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }) => (
        <Card key={label} accessible aria-label={`${value} ${label}`} style={styles.figure}>
          <AppText variant="subtitle" numberOfLines={1} style={styles.value}>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1, minWidth: '28%', padding: SPACING.md, borderRadius: RADIUS.tile },
  value: { fontSize: 20, lineHeight: 26 },
});

import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/metrics';

/** Lays a few children out in equal columns. Use `Grid` for a list of unbounded length. */
export function Columns({ columnCount, children }: PropsWithChildren<{ columnCount: number }>): ReactElement {
  // Rounded down so that rounding errors cannot wrap the last column.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});

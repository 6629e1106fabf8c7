import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findNamedColor } from '../../domain/colors';
import { capitalizeFirst } from '../../domain/text';
import { SPACING } from '../../styles/metrics';
import { ColorSwatch } from './ColorSwatch';
import { FieldRow } from './FieldRow';

/** "Navy, white". Two shades with the same name appear once. */
export function formatColorNames(colors: readonly string[]): string {
  return capitalizeFirst([...new Set(colors.map((hex) => findNamedColor(hex).name))].join(', '));
}

/** An item's colors as swatches and names. Omit `onPress` for a read-only row. */
export function ColorsRow({
  colors,
  onPress,
}: {
  colors: readonly string[];
  onPress?: () => void;
}): ReactElement {
  return (
    <FieldRow label="Colours" value={formatColorNames(colors) || 'Choose'} onPress={onPress}>
      <View style={styles.swatches}>
        {colors.map((hex) => (
          <ColorSwatch key={hex} hex={hex} />
        ))}
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', gap: SPACING.xs, marginRight: -SPACING.xs },
});

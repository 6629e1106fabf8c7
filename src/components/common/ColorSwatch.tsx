import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../styles/metrics';
import { useColors } from '../../styles/theme';

export function ColorSwatch({ hex, size = 22 }: { hex: string; size?: number }): ReactElement {
  const { borderStrong } = useColors();
  return (
    <View
      style={[styles.swatch, { width: size, height: size, backgroundColor: hex, borderColor: borderStrong }]}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { borderRadius: RADIUS.pill, borderWidth: StyleSheet.hairlineWidth },
});

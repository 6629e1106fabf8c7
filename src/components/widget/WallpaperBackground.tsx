import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { RADIUS, SPACING } from '../../styles/metrics';

/** Centers `children` on a gradient that stands for the user's wallpaper, the same in both themes. */
export function WallpaperBackground({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.container}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="wallpaper" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor="#5E7289" />
              <Stop offset="1" stopColor="#A99F8D" />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#wallpaper)" />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxl,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});

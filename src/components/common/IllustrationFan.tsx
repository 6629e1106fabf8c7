import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ILLUSTRATIONS, type IllustrationName } from '../../data/illustrations';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

export type IllustrationTriple = readonly [IllustrationName, IllustrationName, IllustrationName];

const TILE_TRANSFORMS = [
  [{ translateY: 8 }, { rotate: '-8deg' }],
  [{ scale: 1.1 }],
  [{ translateY: 8 }, { rotate: '8deg' }],
];

/** Three drawn garments on tilted tiles. Decorative. */
export function IllustrationFan({ names }: { names: IllustrationTriple }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.fan}>
      {names.map((name, index) => (
        <View
          key={name}
          style={[styles.tile, { transform: TILE_TRANSFORMS[index], zIndex: index === 1 ? 1 : 0 }]}
        >
          <Image source={ILLUSTRATIONS[name]} contentFit="contain" style={styles.image} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fan: { flexDirection: 'row', justifyContent: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  tile: {
    width: 94,
    height: 100,
    marginHorizontal: -2,
    padding: SPACING.sm + 2,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.garmentTile,
  },
  image: { flex: 1 },
}));

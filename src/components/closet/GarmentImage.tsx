import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ImageStyle, type StyleProp } from 'react-native';

import { getDisplayedImagePath, showsCutout } from '../../domain/garments';
import { useApp } from '../../hooks/useApp';
import { RADIUS } from '../../styles/metrics';
import type { ItemImages } from '../../types/item';
import { Icon } from '../common/Icon';

interface GarmentImageProps {
  images: ItemImages;
  /** Decodes the full image in place of the thumbnail. */
  isFullSize?: boolean;
  contentFit?: 'contain' | 'cover';
  isDimmed?: boolean;
  /** Pass a stable reference. */
  style?: StyleProp<ImageStyle>;
}

/** Fills its parent with an item's displayed image, or a placeholder when the file is missing. */
export const GarmentImage = memo(function GarmentImage({
  images,
  isFullSize,
  contentFit = 'contain',
  isDimmed,
  style,
}: GarmentImageProps): ReactElement {
  const imageStore = useApp().services.images;
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const path = isFullSize ? getDisplayedImagePath(images) : images.imageThumbnailPath;

  if (failedPath === path) {
    return (
      <View testID="missing-image" style={[styles.placeholder, style]}>
        <Icon icon={ImageOff} size={26} color="textOnLight" />
      </View>
    );
  }
  return (
    <Image
      testID={path}
      source={{ uri: imageStore.getUri(path) }}
      recyclingKey={path}
      // A disk cache would keep a second copy of a deleted photo.
      cachePolicy="memory"
      contentFit={contentFit}
      onError={() => setFailedPath(path)}
      style={[styles.image, !showsCutout(images) && styles.photo, isDimmed && styles.dimmed, style]}
    />
  );
});

const styles = StyleSheet.create({
  image: { flex: 1, pointerEvents: 'none' },
  photo: { borderRadius: RADIUS.small },
  dimmed: { opacity: 0.45 },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', opacity: 0.5 },
});

import ImageUp from 'lucide-react-native/icons/image-up';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeItem, showsCutout } from '../../domain/garments';
import type { ItemFormState } from '../../hooks/useItemForm';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import type { PickedPhoto } from '../../services/photoService';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { GarmentImage } from '../closet/GarmentImage';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { TextLink } from '../common/TextLink';
import { Touchable } from '../common/Touchable';
import { PhotoFrame } from './PhotoFrame';

interface PhotoEditorProps {
  form: ItemFormState;
  onReplace: (photo: PickedPhoto) => void;
}

export function PhotoEditor({ form, onReplace }: PhotoEditorProps): ReactElement {
  const styles = useStyles();
  const picker = usePhotoPicker();
  const { editedItem, photoEdits, setPhotoEdits } = form;
  const { replacement, rotation = 0, prefersOriginalImage = editedItem.prefersOriginalImage } = photoEdits;
  const images = { ...editedItem, prefersOriginalImage };
  const hasCutout = editedItem.imageCutoutPath !== null && !replacement;
  const imageKind = hasCutout && showsCutout(images) ? 'Cut-out' : 'Photo';

  const toggleCutout = (): void =>
    setPhotoEdits({ ...photoEdits, prefersOriginalImage: !prefersOriginalImage });

  function openReplaceMenu(): void {
    const replacePhoto = ([photo]: PickedPhoto[]): void => photo && onReplace(photo);
    picker.openSourceMenu({
      title: 'Replace photo',
      libraryLabel: 'Choose photo',
      onCamera: () => picker.pickFromCamera().then(replacePhoto),
      onLibrary: () => picker.pickFromLibrary({ allowsMultiple: false }).then(replacePhoto),
    });
  }

  return (
    <View style={!hasCutout && styles.withoutLink}>
      <PhotoFrame
        images={images}
        label={`${imageKind} of ${describeItem(editedItem)}`}
        replacement={replacement}
        rotation={rotation}
      >
        {hasCutout && (
          // The link below is the accessible control for the same action.
          <Touchable aria-hidden onPress={toggleCutout} style={styles.inset}>
            <GarmentImage
              images={{ ...images, prefersOriginalImage: !prefersOriginalImage }}
              contentFit={prefersOriginalImage ? 'contain' : 'cover'}
              isFullSize
            />
          </Touchable>
        )}
        <View style={styles.tools}>
          <View style={styles.toolOutline}>
            <IconButton
              icon={RotateCw}
              label="Rotate photo"
              onPress={() => setPhotoEdits({ ...photoEdits, rotation: (rotation + 90) % 360 })}
            />
          </View>
          <View style={styles.toolOutline}>
            <IconButton icon={ImageUp} label="Replace photo" onPress={openReplaceMenu} />
          </View>
        </View>
      </PhotoFrame>
      {hasCutout && (
        <TextLink
          label={prefersOriginalImage ? 'Use cut-out' : 'Use original photo'}
          onPress={toggleCutout}
        />
      )}
      {replacement && (
        <AppText variant="caption" color="textSecondary" isCentered style={styles.note}>
          The background comes off after you save.
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  withoutLink: { marginBottom: SPACING.md },
  inset: {
    position: 'absolute',
    left: SPACING.sm + 2,
    bottom: SPACING.sm + 2,
    width: 52,
    height: 66,
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    borderWidth: 2,
    borderColor: '#FFFFFF',
    backgroundColor: colors.garmentTile,
  },
  tools: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm, gap: SPACING.sm },
  toolOutline: { borderRadius: RADIUS.pill, borderWidth: 1, borderColor: colors.border },
  note: { marginTop: SPACING.md },
}));

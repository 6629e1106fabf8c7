import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { memo, type ReactElement } from 'react';

import { useAddItem } from '../../hooks/useAddItem';
import { ExpandingAddButton } from '../common/ExpandingAddButton';

export const ClosetAddButton = memo(function ClosetAddButton(): ReactElement {
  const { takePhoto, choosePhotos, checkItemLimit } = useAddItem();
  return (
    <ExpandingAddButton
      onBeforeExpand={checkItemLimit}
      choices={[
        { label: 'Choose photos', icon: Images, onPress: choosePhotos },
        { label: 'Take photo', icon: Camera, onPress: takePhoto },
      ]}
    />
  );
});

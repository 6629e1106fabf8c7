import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ReactElement } from 'react';

import { TabHeader } from '../common/Headers';
import { IconButton } from '../common/IconButton';
import { ItemCount } from './ItemCount';

interface ClosetHeaderProps {
  itemCount: number;
  hasCustomSortOrder: boolean;
  onOpenFilter: () => void;
}

export const ClosetHeader = memo(function ClosetHeader({
  itemCount,
  hasCustomSortOrder,
  onOpenFilter,
}: ClosetHeaderProps): ReactElement {
  return (
    <TabHeader title="Closet">
      <ItemCount itemCount={itemCount} />
      {itemCount > 0 && (
        <IconButton
          icon={SlidersHorizontal}
          label="Filter and sort"
          isHighlighted={hasCustomSortOrder}
          onPress={onOpenFilter}
        />
      )}
    </TabHeader>
  );
});

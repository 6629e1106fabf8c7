import Layers from 'lucide-react-native/icons/layers';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { getSavedOutfits } from '../../domain/savedOutfits';
import { useData } from '../../hooks/useApp';
import type { Outfit } from '../../types/outfit';
import { EmptyState } from '../common/EmptyState';
import { Grid } from '../common/Grid';
import { Sheet } from '../common/Sheet';
import { OutfitCard } from './OutfitCard';

interface OutfitPickerSheetProps {
  title: string;
  footer: ReactNode;
  onPick: (outfit: Outfit) => void;
  onClose: () => void;
}

export function OutfitPickerSheet({ title, footer, onPick, onClose }: OutfitPickerSheetProps): ReactElement {
  const outfits = useData((data) => data.outfits);
  const savedOutfits = useMemo(() => getSavedOutfits(outfits), [outfits]);
  return (
    <Sheet title={title} footer={footer} onClose={onClose} isFullHeight>
      <Grid
        entries={savedOutfits}
        columnCount={2}
        renderEntry={(outfit) => <OutfitCard outfit={outfit} onPress={onPick} />}
        ListEmptyComponent={
          <EmptyState
            icon={Layers}
            title="No saved outfits yet"
            message="Outfits that you save appear here."
          />
        }
      />
    </Sheet>
  );
}

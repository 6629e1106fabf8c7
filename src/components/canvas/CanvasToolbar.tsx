import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BringToFront from 'lucide-react-native/icons/bring-to-front';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SendToBack from 'lucide-react-native/icons/send-to-back';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { reorderPlacement, transformPlacement, type PlacementChange } from '../../domain/canvas';
import { describeItem } from '../../domain/garments';
import { capitalizeFirst } from '../../domain/text';
import { SPACING } from '../../styles/metrics';
import type { Item } from '../../types/item';
import type { Placement } from '../../types/outfit';
import { Columns } from '../common/Columns';
import { IconButton } from '../common/IconButton';
import { SectionHeader } from '../common/SectionHeader';
import { TextLink } from '../common/TextLink';

const MOVE_STEP = 0.04;
const SCALE_STEP = 1.12;
const ROTATION_STEP = 15;

type Tool = { label: string; icon: LucideIcon } & ({ change: PlacementChange } | { layerDirection: 1 | -1 });

/** In display order. Each column of two holds a pair of opposites. */
const TOOLS: Tool[] = [
  { label: 'Move right', icon: ArrowRight, change: { offsetX: MOVE_STEP } },
  { label: 'Move up', icon: ArrowUp, change: { offsetY: -MOVE_STEP } },
  { label: 'Larger', icon: ZoomIn, change: { scale: SCALE_STEP } },
  { label: 'Rotate right', icon: RotateCw, change: { rotation: ROTATION_STEP } },
  { label: 'Bring forward', icon: BringToFront, layerDirection: 1 },
  { label: 'Move left', icon: ArrowLeft, change: { offsetX: -MOVE_STEP } },
  { label: 'Move down', icon: ArrowDown, change: { offsetY: MOVE_STEP } },
  { label: 'Smaller', icon: ZoomOut, change: { scale: 1 / SCALE_STEP } },
  { label: 'Rotate left', icon: RotateCcw, change: { rotation: -ROTATION_STEP } },
  { label: 'Send backward', icon: SendToBack, layerDirection: -1 },
];

interface CanvasToolbarProps {
  item: Item;
  placements: Placement[];
  onChange: (placements: Placement[]) => void;
}

/** A button for everything that a gesture does to the selected item, and for its layer and removal. */
export function CanvasToolbar({ item, placements, onChange }: CanvasToolbarProps): ReactElement {
  const applyTool = (tool: Tool): void =>
    onChange(
      'change' in tool
        ? transformPlacement(placements, item.id, tool.change)
        : reorderPlacement(placements, item.id, tool.layerDirection),
    );

  return (
    <View style={styles.toolbar}>
      <SectionHeader title={capitalizeFirst(describeItem(item))}>
        <TextLink
          label="Remove"
          onPress={() => onChange(placements.filter(({ itemId }) => itemId !== item.id))}
        />
      </SectionHeader>
      <Columns columnCount={TOOLS.length / 2}>
        {TOOLS.map((tool) => (
          <View key={tool.label} style={styles.tool}>
            <IconButton icon={tool.icon} label={tool.label} onPress={() => applyTool(tool)} />
          </View>
        ))}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({ toolbar: { gap: SPACING.xs }, tool: { alignItems: 'center' } });

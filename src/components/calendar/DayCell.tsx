import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatLongDate } from '../../domain/dates';
import { useData } from '../../hooks/useApp';
import { useOutfitItems } from '../../hooks/useOutfitItems';
import { usePlannedOutfit } from '../../hooks/usePlannedOutfit';
import { RADIUS } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import type { LocalDate } from '../../types/calendar';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { FlatLay } from '../outfit/FlatLay';

interface DayCellProps {
  date: LocalDate;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function DayCell({ date, isToday, isSelected, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  const wornOutfit = useData((data) => data.wearRecords.get(date)?.outfits[0]);
  const plannedOutfit = usePlannedOutfit(date);
  const items = useOutfitItems((wornOutfit ?? plannedOutfit)?.itemIds ?? []);
  const isPlanned = !wornOutfit && plannedOutfit !== undefined;
  const label = [
    formatLongDate(date),
    isToday && 'today',
    wornOutfit && 'outfit worn',
    isPlanned && 'outfit planned',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.number, isToday && styles.todayNumber]}>
        <AppText
          variant={isToday || isSelected ? 'captionStrong' : 'caption'}
          color={isToday ? 'textOnLight' : 'textPrimary'}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(-2))}
        </AppText>
      </View>
      <View style={styles.slot}>
        {items.length > 0 && <FlatLay items={items} style={styles.flatLay} />}
        <View
          style={[
            styles.outline,
            items.length > 0 && styles.filledOutline,
            isPlanned && styles.plannedOutline,
            isSelected && styles.selectedOutline,
          ]}
        />
      </View>
    </Touchable>
  );
}

const CELL_RADIUS = 10;

const useStyles = createThemedStyles((colors) => ({
  cell: { alignItems: 'center', gap: 1 },
  number: { minWidth: 26, alignItems: 'center', borderRadius: RADIUS.pill },
  todayNumber: { backgroundColor: colors.accent },
  slot: { width: '100%', aspectRatio: 0.94 },
  flatLay: { flex: 1, borderRadius: CELL_RADIUS },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: CELL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
  },
  filledOutline: { borderColor: colors.garmentTile },
  plannedOutline: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.textOnLight },
  selectedOutline: {
    margin: -2,
    borderRadius: CELL_RADIUS + 2,
    borderWidth: 2,
    borderColor: colors.textPrimary,
  },
}));

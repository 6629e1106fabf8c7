import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayEntry } from '../components/calendar/DayEntry';
import { MonthGrid } from '../components/calendar/MonthGrid';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { StackHeader } from '../components/common/Headers';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { useToast } from '../components/common/ToastProvider';
import { OutfitItemsSheet } from '../components/outfit/OutfitItemsSheet';
import { OutfitPickerSheet } from '../components/outfit/OutfitPickerSheet';
import { formatMonth, getMonthStart } from '../domain/calendarMonth';
import { formatShortDate } from '../domain/dates';
import { useApp, useData, useSession } from '../hooks/useApp';
import { usePlannedOutfit } from '../hooks/usePlannedOutfit';
import { useSaveAction } from '../hooks/useSaveAction';
import { playSuccessHaptic } from '../services/haptics';
import { planOutfit, removePlannedOutfit } from '../stores/outfitActions';
import { markOutfitWorn, setWornItems, setWornOutfit } from '../stores/wearActions';
import { SPACING } from '../styles/metrics';
import type { WornOutfit } from '../types/calendar';
import type { StackScreenProps } from '../types/navigation';

type OpenSheet = { kind: 'plan' } | { kind: 'log' } | { kind: 'items'; index: number } | null;

export function CalendarScreen({ navigation }: StackScreenProps<'Calendar'>): ReactElement {
  const app = useApp();
  const runSave = useSaveAction();
  const showToast = useToast();
  const today = useSession((session) => session.today);
  const [date, setDate] = useState(today);
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const outfits = useData((data) => data.outfits);
  const wornOutfits = useData((data) => data.wearRecords.get(date))?.outfits ?? [];
  const plannedOutfit = usePlannedOutfit(date);
  const isFuture = date > today;

  const closeSheet = (): void => setOpenSheet(null);
  const saveAndClose = async (action: Promise<void>): Promise<void> => {
    if (!(await runSave(action))) return;
    playSuccessHaptic();
    closeSheet();
  };
  const changeMonth = (monthOffset: number): void => {
    const monthStart = getMonthStart(date, monthOffset);
    setDate(monthStart === getMonthStart(today) ? today : monthStart);
  };
  const removeWornOutfit = async (worn: WornOutfit, index: number): Promise<void> => {
    if (!(await runSave(setWornOutfit(app, date, index, null)))) return;
    showToast('Removed from this day.', {
      label: 'Undo',
      onPress: () => runSave(setWornOutfit(app, date, Infinity, worn)),
    });
  };
  const createOutfit = (): void => {
    closeSheet();
    navigation.navigate('OutfitCanvas', { plannedDate: date });
  };
  const getWornTitle = ({ outfitId }: WornOutfit): string => {
    const outfit = outfitId === null ? undefined : outfits.get(outfitId);
    return outfit?.saved ? `Wore ${outfit.name}` : 'What you wore';
  };

  const footer = isFuture ? (
    !plannedOutfit && <Button label="Plan an outfit" onPress={() => setOpenSheet({ kind: 'plan' })} />
  ) : (
    <Button label="Log an outfit" onPress={() => setOpenSheet({ kind: 'log' })} />
  );

  return (
    <Screen isScrollable header={<StackHeader title="Calendar" />} footer={footer}>
      <View style={styles.monthRow}>
        <AppText role="heading" variant="subtitle" style={styles.monthTitle}>
          {formatMonth(date)}
        </AppText>
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => changeMonth(-1)} />
        <IconButton icon={ChevronRight} label="Next month" onPress={() => changeMonth(1)} />
      </View>
      <MonthGrid selectedDate={date} onSelect={setDate} />
      <SectionHeader title={date === today ? 'Today' : formatShortDate(date)} />
      {wornOutfits.map((worn, index) => (
        <DayEntry
          key={index}
          title={getWornTitle(worn)}
          itemIds={worn.itemIds}
          onChange={() => setOpenSheet({ kind: 'items', index })}
          onRemove={() => removeWornOutfit(worn, index)}
        />
      ))}
      {plannedOutfit && (
        <DayEntry
          title={`Planned: ${plannedOutfit.name}`}
          itemIds={plannedOutfit.itemIds}
          onChange={() => setOpenSheet({ kind: 'plan' })}
          onRemove={() => runSave(removePlannedOutfit(app, date))}
        />
      )}
      {wornOutfits.length === 0 && !plannedOutfit && (
        <AppText color="textSecondary">
          {isFuture
            ? 'Nothing planned. Pick a saved outfit and it will be waiting on Today.'
            : 'Nothing logged for this day.'}
        </AppText>
      )}

      {openSheet?.kind === 'plan' && (
        <OutfitPickerSheet
          title={`Plan ${formatShortDate(date)}`}
          footer={<Button label="Create a new outfit" variant="secondary" onPress={createOutfit} />}
          onPick={(outfit) => saveAndClose(planOutfit(app, date, outfit.id))}
          onClose={closeSheet}
        />
      )}
      {openSheet?.kind === 'log' && (
        <OutfitPickerSheet
          title="What did you wear?"
          footer={
            <Button
              label="Choose items instead"
              variant="secondary"
              onPress={() => setOpenSheet({ kind: 'items', index: wornOutfits.length })}
            />
          }
          onPick={(outfit) => saveAndClose(markOutfitWorn(app, outfit, date))}
          onClose={closeSheet}
        />
      )}
      {openSheet?.kind === 'items' && (
        <OutfitItemsSheet
          title="What did you wear?"
          initialItemIds={wornOutfits[openSheet.index]?.itemIds ?? []}
          onDone={(itemIds) => saveAndClose(setWornItems(app, date, openSheet.index, itemIds))}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  monthRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
  monthTitle: { flex: 1 },
});

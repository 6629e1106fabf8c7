import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import type { PlanWarning } from '../../domain/suggestion/revision';
import { useApp } from '../../hooks/useApp';
import { useSaveAction } from '../../hooks/useSaveAction';
import { prepareDailyOutfits } from '../../stores/dailyOutfitActions';
import type { TodayOutfit } from '../../stores/todayOutfit';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ClosetGapCard } from './ClosetGapCard';
import { OutfitBoard } from './OutfitBoard';
import { OutfitCaption } from './OutfitCaption';
import { OutfitSkeleton } from './OutfitSkeleton';

const PLAN_WARNINGS: Record<PlanWarning, string> = {
  inLaundry: 'Part of your planned outfit is in the wash.',
  needsOuterwear: 'Your planned outfit has no coat.',
  tooLight: 'Your planned outfit is too light for today.',
  tooWarm: 'Your planned outfit is too warm for today.',
};

function StorageError(): ReactElement {
  const app = useApp();
  const runSave = useSaveAction();
  return (
    <EmptyState
      icon={CircleAlert}
      title="Couldn't save today's outfit"
      message="Check that your phone has free space, then try again."
    >
      <Button label="Retry" onPress={() => void runSave(prepareDailyOutfits(app))} />
    </EmptyState>
  );
}

export function OutfitSection({ todayOutfit }: { todayOutfit: TodayOutfit }): ReactElement {
  if (todayOutfit.status === 'loading') return <OutfitSkeleton />;
  if (todayOutfit.status === 'failed') return <StorageError />;
  if (todayOutfit.status === 'incomplete') return <ClosetGapCard gap={todayOutfit.gap} />;

  const { outfit, shownOutfits, keptItemIds, isPlanned, planWarning } = todayOutfit;
  return (
    <>
      {planWarning && <Banner icon={CalendarClock} tone="neutral" message={PLAN_WARNINGS[planWarning]} />}
      <OutfitBoard outfit={outfit} shownOutfits={shownOutfits} keptItemIds={keptItemIds} />
      <OutfitCaption outfit={outfit} isPlanned={isPlanned} />
    </>
  );
}

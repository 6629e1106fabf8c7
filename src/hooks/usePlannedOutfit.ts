import type { LocalDate } from '../types/calendar';
import type { Outfit } from '../types/outfit';
import { useData, useSession } from './useApp';

/** A plan whose date has passed no longer shows. */
export function usePlannedOutfit(date: LocalDate): Outfit | undefined {
  const today = useSession((session) => session.today);
  return useData(({ plannedOutfits, outfits }) => {
    const plan = plannedOutfits.get(date);
    return plan && date >= today ? outfits.get(plan.outfitId) : undefined;
  });
}

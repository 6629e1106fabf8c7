import type { LocalDate } from '../types/calendar';
import type { Entitlement, UsageCounter } from '../types/premium';

export const FREE_ITEM_LIMIT = 30;
export const FREE_DAILY_SUGGESTION_LIMIT = 3;

export function isPremiumActive(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPremium) return false;
  return entitlement.expiresAt === null || Date.parse(entitlement.expiresAt) > now.getTime();
}

/** Returns `Infinity` for premium. `itemCount` includes pending and archived items. */
export function countRemainingItems(itemCount: number, isPremium: boolean): number {
  return isPremium ? Infinity : Math.max(0, FREE_ITEM_LIMIT - itemCount);
}

function countUsedSuggestions(usage: UsageCounter | null, today: LocalDate): number {
  return usage?.date === today ? usage.suggestionsUsed : 0;
}

/** Returns `Infinity` for premium. */
export function countRemainingSuggestions(
  usage: UsageCounter | null,
  today: LocalDate,
  isPremium: boolean,
): number {
  return isPremium ? Infinity : Math.max(0, FREE_DAILY_SUGGESTION_LIMIT - countUsedSuggestions(usage, today));
}

export function incrementUsage(usage: UsageCounter | null, today: LocalDate): UsageCounter {
  return { date: today, suggestionsUsed: countUsedSuggestions(usage, today) + 1 };
}

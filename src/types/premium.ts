import type { LocalDate } from './calendar';

export interface Entitlement {
  isPremium: boolean;
  /** ISO 8601 timestamp, or null when there is no expiry. */
  expiresAt: string | null;
}

export interface CachedEntitlement extends Entitlement {
  lastCheckedAt: string;
}

export interface UsageCounter {
  date: LocalDate;
  suggestionsUsed: number;
}

export type PaywallReason = 'itemLimit' | 'suggestionLimit' | 'darkMode' | 'statistics' | 'upgrade';

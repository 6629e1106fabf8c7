import { createStore, type StoreApi } from 'zustand/vanilla';

import { toLocalDate } from '../domain/dates';
import type { LocalDate } from '../types/calendar';

/** State of the running process. Nothing here is stored. */
export interface SessionState {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** Records that failed to load, in any process, and that the user has not been told about. */
  quarantinedRecordCount: number;
  /** Advances every minute and on foreground. Subscribe to it for work that depends on the time. */
  now: Date;
  today: LocalDate;
  isOnline: boolean;
  /** Increments each time the app returns to the foreground. */
  foregroundCount: number;
  /** The action that the Paywall interrupted. */
  actionAfterPurchase: (() => void) | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(now: Date): SessionStore {
  return createStore<SessionState>(() => ({
    loadStatus: 'loading',
    quarantinedRecordCount: 0,
    now,
    today: toLocalDate(now),
    isOnline: true,
    foregroundCount: 0,
    actionAfterPurchase: null,
  }));
}

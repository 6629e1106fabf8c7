import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { isPremiumActive } from '../domain/limits';
import type { AppContext } from '../stores/appContext';
import type { SessionState } from '../stores/sessionStore';
import type { StoredData } from '../types/storedData';

export const AppReactContext = createContext<AppContext | null>(null);

export function useApp(): AppContext {
  const app = useContext(AppReactContext);
  if (!app) throw new Error('useApp must be called inside AppReactContext');
  return app;
}

/** `selector` must return a stable reference; derive new arrays with `useMemo` afterwards. */
export function useData<Selected>(selector: (data: StoredData) => Selected): Selected {
  return useStore(useApp().data, selector);
}

export function useSession<Selected>(selector: (session: SessionState) => Selected): Selected {
  return useStore(useApp().session, selector);
}

export function useIsPremium(): boolean {
  const entitlement = useData((data) => data.entitlement);
  return useSession((session) => isPremiumActive(entitlement, session.now));
}

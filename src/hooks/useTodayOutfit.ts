import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getTodayOutfit, type TodayOutfit } from '../stores/todayOutfit';
import { useApp, useSession } from './useApp';

export function useTodayOutfit(): TodayOutfit {
  const app = useApp();
  const data = useStore(app.data);
  const suggestionState = useStore(app.suggestion);
  const now = useSession((session) => session.now);
  return useMemo(() => getTodayOutfit(data, suggestionState, now), [data, suggestionState, now]);
}

export function useIsSuggestionPending(): boolean {
  return useStore(useApp().suggestion, (state) => state.pendingOccasion !== null);
}

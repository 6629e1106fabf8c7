import { useStore } from 'zustand';

import type { AnalysisState, PauseReason } from '../stores/analysisStore';
import { useApp, useSession } from './useApp';

export type AnalysisPauseReason = PauseReason | 'offline';

export function useAnalysis<Selected>(selector: (state: AnalysisState) => Selected): Selected {
  return useStore(useApp().analysis, selector);
}

/** Returns why pending items are not being analyzed, or null while the queue runs. */
export function useAnalysisPauseReason(): AnalysisPauseReason | null {
  const pauseReason = useAnalysis((state) => state.pauseReason);
  return useSession((session) => session.isOnline) ? pauseReason : 'offline';
}

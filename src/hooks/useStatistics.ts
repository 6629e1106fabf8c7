import { useMemo } from 'react';

import { computeStatistics, type ClosetStatistics } from '../domain/statistics';
import { useData, useSession } from './useApp';
import { useWearSummaries } from './useWearSummaries';

export function useStatistics(): ClosetStatistics {
  const items = useData((data) => data.items);
  const today = useSession((session) => session.today);
  const wear = useWearSummaries();
  return useMemo(() => computeStatistics(items.values(), wear, today), [items, today, wear]);
}

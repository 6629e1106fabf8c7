import { summarizeWear, type WearSummaries } from '../domain/wear';
import { useData } from './useApp';

export function useWearSummaries(): WearSummaries {
  return useData((data) => summarizeWear(data.wearRecords));
}

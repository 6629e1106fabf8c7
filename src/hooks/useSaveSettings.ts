import { updateSettings } from '../stores/settingsActions';
import type { Settings } from '../types/settings';
import { useApp } from './useApp';
import { useSaveAction } from './useSaveAction';

/** Returns a function that stores `changes`, reports a failure, and resolves to whether it succeeded. */
export function useSaveSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const app = useApp();
  const runSave = useSaveAction();
  return (changes) => runSave(updateSettings(app, changes));
}

import type { Settings } from '../types/settings';
import type { AppContext } from './appContext';

export function updateSettings(app: AppContext, changes: Partial<Settings>): Promise<void> {
  return app.data.update(({ settings }) => ({ settings: { ...settings, ...changes } }));
}

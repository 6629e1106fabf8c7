import type { TemperatureUnit } from '../types/settings';
import type { StoredData } from '../types/storedData';

export function createEmptyData(unit: TemperatureUnit): StoredData {
  return {
    items: new Map(),
    drafts: new Map(),
    outfits: new Map(),
    wearRecords: new Map(),
    plannedOutfits: new Map(),
    dailySuggestions: new Map(),
    settings: {
      unit,
      manualCity: null,
      notifyTime: '07:30',
      dailyOutfitAlerts: true,
      outerwearAlerts: true,
      darkMode: false,
      defaultOccasion: 'everyday',
      warmthOffset: 0,
      hasCompletedOnboarding: false,
    },
    entitlement: null,
    usage: null,
    weatherSnapshot: null,
    notificationTimes: [],
  };
}

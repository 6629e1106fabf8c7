import type { Occasion } from './outfit';
import type { Coordinates } from './weather';

export type TemperatureUnit = 'C' | 'F';

/** Added to the target warmth: 1 for "I run cold", -1 for "I run warm". */
export type WarmthOffset = -1 | 0 | 1;

export interface ManualCity extends Coordinates {
  name: string;
}

export interface Settings {
  unit: TemperatureUnit;
  /** Null means the phone's location. */
  manualCity: ManualCity | null;
  /** `HH:mm` in the phone's time zone. */
  notifyTime: string;
  dailyOutfitAlerts: boolean;
  outerwearAlerts: boolean;
  darkMode: boolean;
  defaultOccasion: Occasion;
  warmthOffset: WarmthOffset;
  hasCompletedOnboarding: boolean;
}

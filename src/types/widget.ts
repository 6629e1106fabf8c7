import type { LocalDate } from './calendar';
import type { WeatherIcon } from './weather';

/** What the widget shows from `startsAt` until the next entry. Labels are final, so native code formats nothing. */
export interface WidgetEntry {
  /** Milliseconds since the Unix epoch. */
  startsAt: number;
  /** The widget hides the outfit when the phone's date differs, as after a time zone change. */
  date: LocalDate;
  /** Null when no forecast covers the entry. */
  tempC: number | null;
  /** "8°" in the user's unit. */
  temperatureLabel: string;
  conditions: string;
  icon: WeatherIcon | null;
  /** "Updated 07:30", or null while the forecast is fresh. */
  staleLabel: string | null;
  /** File names in the widget's thumbnail directory. */
  outfitThumbPaths: string[];
  /** Names the outfit's items, or says why there is no outfit. */
  outfitLabel: string;
}

/** The current entry and the later ones. WidgetPayload.swift and WidgetPayload.kt mirror these fields. */
export interface WidgetPayload extends WidgetEntry {
  itemCount: number;
  /** "24 items" */
  itemCountLabel: string;
  /** ISO 8601 timestamp. */
  updatedAt: string;
  /** In ascending order of `startsAt`. The last one has no weather and no outfit, and never ends. */
  upcomingEntries: WidgetEntry[];
}

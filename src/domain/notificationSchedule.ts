import type { ClockFormat } from '../types/locale';
import type { ScheduledNotification } from '../types/notification';
import {
  canSuggestOutfit,
  describeOutfitItems,
  listDailyOutfitItems,
  type SummaryData,
} from './dailyOutfitSummary';
import { addDays, combineDateAndTime, toLocalDate } from './dates';
import { getOuterwearAdvice } from './outerwearAdvice';
import { formatTemperature, getWeatherOutlook } from './weather';

const SCHEDULED_DAY_COUNT = 7;

/** Returns null when the switch is off or the closet cannot make an outfit. */
function getOutfitSentence(data: SummaryData, time: Date): string | null {
  if (!data.settings.dailyOutfitAlerts) return null;
  const items = listDailyOutfitItems(data, toLocalDate(time));
  if (items.length > 0) return `${describeOutfitItems(items)}.`;
  return canSuggestOutfit(data) ? 'Open Togs to see what to wear.' : null;
}

/** The daily outfit and the outerwear alert share one notification. Returns null when neither applies. */
function buildNotification(
  data: SummaryData,
  time: Date,
  { uses24HourClock }: ClockFormat,
): ScheduledNotification | null {
  const { unit, outerwearAlerts } = data.settings;
  const outlook = getWeatherOutlook(data.weatherSnapshot, time);
  const advice = outerwearAlerts ? getOuterwearAdvice(outlook, { unit, uses24HourClock }) : null;
  const outfitSentence = getOutfitSentence(data, time);
  if (!advice && !outfitSentence) return null;

  const weatherSentence = outlook && `${outlook.conditions}, ${formatTemperature(outlook.tempC, unit)}.`;
  return {
    time: time.toISOString(),
    title: advice ? advice.title.replace(/\.$/, '') : 'Today’s outfit',
    body: [advice?.detail ?? weatherSentence, outfitSentence].filter(Boolean).join(' '),
  };
}

/** Returns those of `notificationTimes` that have fired today. Earlier ones no longer affect the schedule. */
export function listTimesFiredToday(notificationTimes: readonly string[], now: Date): string[] {
  const today = toLocalDate(now);
  return notificationTimes.filter((time) => Date.parse(time) <= now.getTime() && toLocalDate(time) === today);
}

/** At most one notification a day, for the seven days from the next `notifyTime`. */
export function buildNotificationSchedule(
  data: SummaryData & { notificationTimes: readonly string[] },
  now: Date,
  clockFormat: ClockFormat,
): ScheduledNotification[] {
  const today = toLocalDate(now);
  const getTriggerTime = (dayOffset: number): Date =>
    combineDateAndTime(addDays(today, dayOffset), data.settings.notifyTime);
  const isDueToday = getTriggerTime(0) > now && listTimesFiredToday(data.notificationTimes, now).length === 0;
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) =>
    buildNotification(data, getTriggerTime(isDueToday ? index : index + 1), clockFormat),
  ).filter((notification) => notification !== null);
}

import { toLocalDate } from '../domain/dates';
import type { LocalDate } from '../types/calendar';
import type { AppContext } from './appContext';

export function getToday({ services }: AppContext): LocalDate {
  return toLocalDate(services.getNow());
}

/** Re-reads the time and the local date, which also picks up a time zone change. */
export function refreshClock(app: AppContext): void {
  app.session.setState({ now: app.services.getNow(), today: getToday(app) });
}

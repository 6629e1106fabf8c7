export interface ScheduledNotification {
  /** ISO 8601 trigger time, which also identifies the notification. */
  time: string;
  title: string;
  body: string;
}

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { format } from 'date-fns/format';

type Timestamp = string | number;

/** Never negative, because the phone's clock can be behind the server's. */
export function getElapsedSeconds(start: Timestamp, end: Timestamp): number {
  return Math.max(0, differenceInSeconds(end, start));
}

export function formatClockTime(timestamp: Timestamp): string {
  return format(timestamp, 'HH:mm');
}

export function formatDay(timestamp: Timestamp, now: Timestamp): string {
  return (
    ['Today', 'Yesterday'][differenceInCalendarDays(now, timestamp)] ??
    format(timestamp, 'EEE, MMM d')
  );
}

/** Returns `21:25` for today, and `Jan 4, 21:25` for any other day. */
export function formatDateTime(timestamp: Timestamp, now: Timestamp): string {
  return format(
    timestamp,
    differenceInCalendarDays(now, timestamp) === 0 ? 'HH:mm' : 'MMM d, HH:mm',
  );
}

/** Returns `21:25` for today, and `Jan 4` for any other day. */
export function formatTimeOrDate(timestamp: Timestamp, now: Timestamp): string {
  return format(timestamp, differenceInCalendarDays(now, timestamp) === 0 ? 'HH:mm' : 'MMM d');
}

export function formatMinutes(totalMinutes: number): string {
  const days = Math.floor(totalMinutes / 1440);
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;
  if (days > 0) {
    return `${days} d ${hours} h`;
  }
  return hours > 0 ? `${hours} h ${minutes} min` : `${minutes} min`;
}

export function formatElapsedTime(start: Timestamp, end: Timestamp): string {
  const seconds = getElapsedSeconds(start, end);
  return seconds < 60 ? `${seconds} s` : formatMinutes(Math.floor(seconds / 60));
}

/** Returns `0:42` during the first hour. */
export function formatStopwatch(start: Timestamp, end: Timestamp): string {
  const seconds = getElapsedSeconds(start, end);
  return seconds < 3600
    ? `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
    : formatElapsedTime(start, end);
}

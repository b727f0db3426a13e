import { DAY, HOUR, MINUTE } from '@domain/time';

export const wordTime = (time: number, timeZone: string) =>
  new Date(time).toLocaleString(undefined, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });

const relative = new Intl.RelativeTimeFormat('en-GB', { style: 'short' });

export function wordDistance(ahead: number) {
  const size = Math.abs(ahead);
  if (size < MINUTE) {
    return 'now';
  }
  if (size < 2 * HOUR) {
    return relative.format(Math.round(ahead / MINUTE), 'minute');
  }
  return size < 2 * DAY
    ? relative.format(Math.round(ahead / HOUR), 'hour')
    : relative.format(Math.round(ahead / DAY), 'day');
}

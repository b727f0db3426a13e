import { knownZone } from './knownZone';
import { languages, type Language } from './records/people';
import { HOUR, MINUTE } from './time';
import { fromWallTime, toWallTime, zoneOffset } from './zones';

export const languageOf = (locale: string): Language =>
  languages.find(language => locale.split('-')[0] === language) ?? 'en';

export const carName = (car: { make: string; model: string }) =>
  `${car.make} ${car.model}`;

/** Fills each `{{name}}` in one pass, so that braces in a user's words stay text. */
export const fillIn = (
  template: string,
  words: Partial<Record<string, string | number>>,
) =>
  template
    .replace(/{{(\w+)}}/g, (_, name: string) => `${words[name] ?? ''}`)
    .trim();

const clock = { hour: 'numeric', minute: '2-digit' } as const;
const date = { weekday: 'short', day: 'numeric', month: 'short' } as const;

const timeStyles = {
  clock,
  date,
  moment: { ...date, ...clock },
  shortDate: { day: 'numeric', month: 'short' },
  shortMoment: { day: 'numeric', month: 'short', ...clock },
  fullDate: { day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type TimeStyle = keyof typeof timeStyles;

const formats = new Map<string, Intl.DateTimeFormat>();

function newFormat(locale: string, zone: string, style: TimeStyle) {
  const options: Intl.DateTimeFormatOptions = timeStyles[style];
  // A 24-hour clock pads its hour, so that 09:00 is not taken for the evening.
  const isPadded =
    options.hour &&
    new Intl.DateTimeFormat(locale, { ...clock, timeZone: 'UTC' })
      .format(13 * HOUR)
      .includes('13');
  return new Intl.DateTimeFormat(locale, {
    ...options,
    ...(isPadded && { hour: '2-digit' }),
    timeZone: knownZone(zone),
  });
}

function offsetLabel(offset: number) {
  const hours = Math.trunc(Math.abs(offset) / HOUR);
  const minutes = (Math.abs(offset) % HOUR) / MINUTE;
  return `UTC${offset < 0 ? '−' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}

/** A time as the zone's clocks show it. One shown twice carries its offset. */
export function formatTime(
  time: number,
  zone: string,
  style: TimeStyle,
  locale: string,
) {
  const key = `${locale} ${zone} ${style}`;
  const format = formats.get(key) ?? newFormat(locale, zone, style);
  formats.set(key, format);
  // A line must not break before AM or PM.
  const text = format.format(time).replace(/ (?=[ap]m$)/i, '\u00a0');
  const repeats =
    'hour' in timeStyles[style] &&
    fromWallTime(toWallTime(time, zone), zone).occurrences > 1;
  return repeats ? `${text} (${offsetLabel(zoneOffset(time, zone))})` : text;
}

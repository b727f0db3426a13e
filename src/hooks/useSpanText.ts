import type { Span } from '@domain/time';
import { dayOf } from '@domain/zones';
import { unbroken } from '@/helpers/unbroken';
import { useFormat } from './useFormat';

/** A trip's times on one short line, naming a single day only once. */
export function useSpanText({ start, end }: Span, zone: string) {
  const { time } = useFormat();
  const ends =
    dayOf(start, zone) === dayOf(end, zone)
      ? [time(start, zone), time(end, zone, 'clock')]
      : [start, end].map(each => time(each, zone, 'shortMoment'));
  // A narrow screen breaks the line at the dash, never inside a time.
  return ends.map(unbroken).join(' – ');
}

import type { Span } from '@domain/time';
import { dayOf } from '@domain/zones';
import { useFormat } from './useFormat';

/** A trip's times on one short line, naming a single day only once. */
export function useSpanText({ start, end }: Span, zone: string) {
  const { time } = useFormat();
  return dayOf(start, zone) === dayOf(end, zone)
    ? `${time(start, zone)} – ${time(end, zone, 'clock')}`
    : `${time(start, zone, 'shortMoment')} – ${time(end, zone, 'shortMoment')}`;
}

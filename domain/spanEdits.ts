import type { Refusal } from './refusal';
import { HOUR, type Span } from './time';
import {
  dayOf,
  fromWallTime,
  toWallTime,
  type Day,
  type WallTime,
} from './zones';

export type Edge = keyof Span;
export type SpanEdit = { span: Span } | { refusal: Refusal };

/** Changes what the wall clock shows at one time, and builds a span from it. */
function onWallClock(
  time: number,
  change: Partial<WallTime>,
  zone: string,
  spanAt: (time: number) => Span,
): SpanEdit {
  const found = fromWallTime({ ...toWallTime(time, zone), ...change }, zone);
  if (found.occurrences === 0) {
    return {
      refusal: { code: 'timeSkipped', facts: { time: found.time, zone } },
    };
  }
  const span = spanAt(found.time);
  return span.start < span.end
    ? { span }
    : { refusal: { code: 'endsBeforeStart' } };
}

const movedTo = (start: number, span: Span) => ({
  start,
  end: start + span.end - span.start,
});

/** A new start day carries the end along, and so does an end day before it. */
export function withDay(span: Span, edge: Edge, day: Day, zone: string) {
  return edge === 'start' || day < dayOf(span.start, zone)
    ? onWallClock(span.start, { day }, zone, start => movedTo(start, span))
    : onWallClock(span.end, { day }, zone, end => ({
        start: span.start,
        end: end > span.start ? end : span.start + HOUR,
      }));
}

/** A new start time leaves the end alone, unless it would pass it. */
export function withMinute(
  span: Span,
  edge: Edge,
  minute: number,
  zone: string,
) {
  return onWallClock(span[edge], { minute }, zone, time =>
    edge === 'start' && time >= span.end
      ? movedTo(time, span)
      : { start: span.start, end: span.end, [edge]: time },
  );
}

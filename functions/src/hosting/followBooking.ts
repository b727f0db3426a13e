import { isEqual } from 'es-toolkit';
import { earningOf } from '@domain/earnings/earning';
import { noLines } from '@domain/earnings/lines';
import type { Booking } from '@domain/records/trips';
import type { Work } from '../core/run';
import { oweGathering } from './gather';
import { addToMonth } from './totals';

/** Keeps what a booking has earned its host, what holds that, and the car's use. */
export async function keepEarning(
  work: Work,
  before: Booking | null,
  after: Booking,
) {
  if (after.completedAt && !before?.completedAt) {
    const timeInUse = after.completedAt - (after.checkIn?.at ?? after.start);
    addToMonth(work, after, { trips: 1, timeInUse });
  }
  // A trip can end while the processor is down, with its capture still to come.
  const mayEarn =
    after.payments.some(payment => payment.state === 'captured') ||
    (after.stopped && after.confirmedAt);
  if (!mayEarn) {
    return;
  }
  const stored = await work.get('earnings', after.id);
  const earning = earningOf(after, stored?.inPayouts ?? noLines);
  if (isEqual(stored, earning)) {
    return;
  }
  work.set('earnings', earning);
  // A deduction that has gone may free the earnings that it was set against.
  if (earning.dueAt !== null || (stored && stored.unpaid < 0)) {
    oweGathering(work, earning);
  }
}

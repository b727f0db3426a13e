import { rates, type RateName } from '@domain/limits';
import { Refused } from '@domain/refusal';
import { MINUTE } from '@domain/time';
import type { Work } from './run';

/** Counts one use by this subject, or refuses with how long to wait. */
export async function spendRate(work: Work, name: RateName, subject: string) {
  const { most, per } = rates[name];
  const id = `${name}_${subject}`;
  const stored = await work.get('rateCounts', id);
  const { count, createdAt } =
    stored && work.now < stored.createdAt + per
      ? stored
      : { count: 0, createdAt: work.now };
  if (count >= most) {
    const minutes = Math.ceil((createdAt + per - work.now) / MINUTE);
    throw new Refused('tooOften', { minutes });
  }
  work.set('rateCounts', { id, count: count + 1, createdAt });
}

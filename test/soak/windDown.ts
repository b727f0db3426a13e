import { DAY, HOUR } from '@domain/time';
import { call, sweep } from './calls';
import { join } from './cast';
import { mustEnd } from './checks/settled';
import { REASON } from './moves/desk';
import { atStage, isIn } from './moves/rows';

const MOST_DAYS = 60;

/** Only what waits for a person. All else must finish by itself. */
const chores = [
  ['bookings', isIn('active'), 'desk.endTrip', ({ id }) => ({ bookingId: id })],
  ['cases', isIn('open'), 'desk.closeCase', ({ id }) => ({ caseId: id })],
  [
    'claims',
    atStage('withSupport'),
    'desk.upholdClaim',
    ({ id, amount }) => ({ claimId: id, amount }),
  ],
];

/** Stops the faults, and lets days pass until nothing is left to happen. */
export async function windDown(soak, step) {
  const { records, timeline } = soak;
  soak.hasFaults = false;
  soak.outageEnds = 0;
  await timeline.after(HOUR);
  const agent = await join(soak, 'agent');
  for (const { id, isHost, payoutStatus } of records.all('users')) {
    if (isHost && payoutStatus === 'none') {
      await call({ soak, step, actor: id }, 'payout.connect', {});
    }
  }
  for (let day = 0; day < MOST_DAYS; day += 1) {
    await sweep(soak, step);
    for (const [from, waits, action, input] of chores) {
      for (const record of records.all(from).filter(waits)) {
        await call({ soak, step, actor: agent.id }, action, {
          ...input(record),
          ...REASON,
        });
      }
    }
    if (
      timeline.isIdle() &&
      !records.all('jobs').some(job => mustEnd(job, records))
    ) {
      return;
    }
    await timeline.after(DAY);
  }
}

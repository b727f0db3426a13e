import { HOUR, MINUTE, SECOND } from '@domain/time';
import { session } from '@/store/session';

const skewAfter = (...calls) =>
  calls.map(session.actions.clockCompared).reduce(session.reducer, undefined)
    .clockSkew;

const quickCall = lead => ({ askedAt: 0, serverTime: lead, heardAt: 0 });

test.each([-HOUR, HOUR])(
  'a phone whose clock is %i ms out is put right',
  lead => {
    expect(skewAfter(quickCall(lead))).toBe(lead);
    expect(skewAfter(quickCall(lead), quickCall(0))).toBe(0);
  },
);

test.each([0, HOUR])(
  'an answer read after a sleep leaves a lead of %i ms alone',
  lead => {
    const slept = {
      askedAt: 0,
      serverTime: lead + SECOND,
      heardAt: 40 * MINUTE,
    };
    expect(skewAfter(quickCall(lead), slept)).toBe(lead);
  },
);

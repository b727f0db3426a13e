import fc from 'fast-check';
import { newClaim } from '@domain/claims/claim';
import { usageOf } from '@domain/claims/evidence';
import {
  afterClaimMove,
  claimMoveRefusal,
  claimMoves,
} from '@domain/claims/moves';
import { DAY, HOUR } from '@domain/time';

const FILED = Date.UTC(2027, 6, 1);
const filed = newClaim(
  { id: 'trip' },
  { type: 'damage', amount: 100, stage: 'awaitingRenter', createdAt: FILED },
);

const owed = ['collecting', 'cardDeclined', 'uncollected'];
const unsettled = ['awaitingRenter', 'withSupport', ...owed];
const stages = [
  'accruing',
  ...unsettled,
  'paid',
  'withdrawn',
  'waived',
  'rejected',
];
const actors = ['renter', 'host', 'support', 'system', null];

// Move, actor, from, to, and the type of claim and the time that it is tried with.
const rows = [
  ['accept', 'renter', ['awaitingRenter'], 'collecting', 'damage', 0],
  ['contest', 'renter', ['awaitingRenter'], 'withSupport', 'fuel', 0],
  [
    'goUnanswered',
    'system',
    ['awaitingRenter'],
    'withSupport',
    'fuel',
    3 * DAY,
  ],
  ['uphold', 'support', ['withSupport'], 'collecting', 'damage', 0],
  ['reject', 'support', unsettled, 'rejected', 'damage', 0],
  ['withdraw', 'host', unsettled, 'withdrawn', 'damage', 0],
  ['waive', 'host', ['accruing', ...owed, 'paid'], 'waived', 'late', 0],
  [
    'waiveAsSupport',
    'support',
    ['accruing', ...owed, 'paid'],
    'waived',
    'late',
    0,
  ],
  ['collect', 'system', ['collecting'], 'paid', 'late', 0],
  ['declineCard', 'system', ['collecting'], 'cardDeclined', 'late', 0],
  ['pay', 'renter', ['cardDeclined', 'uncollected'], 'collecting', 'late', 0],
  ['giveUp', 'system', ['cardDeclined'], 'uncollected', 'late', 15 * DAY],
  ['declineOldDebt', 'system', ['collecting'], 'uncollected', 'late', 0],
];

test('every claim move has a row here', () => {
  expect(rows.map(([name]) => name)).toEqual(Object.keys(claimMoves));
});

test.each(rows)(
  '%s is for the %s alone, from %j to %s',
  (name, by, from, to, type, wait) => {
    const at = stage => ({ ...filed, type, stage, declinedAt: FILED });
    const permitted = stages.flatMap(stage =>
      actors
        .filter(
          actor => !claimMoveRefusal(name, actor, at(stage), FILED + wait),
        )
        .map(actor => [actor, stage]),
    );
    expect(permitted).toEqual(from.map(stage => [by, stage]));
    expect(afterClaimMove(name, at(from[0]), {}, FILED + wait).stage).toBe(to);
  },
);

test.each([
  ['waive', 'damage'],
  ['waiveAsSupport', 'fuel'],
  ['withdraw', 'late'],
  ['reject', 'late'],
])('%s does not apply to a %s claim', (name, type) => {
  const claim = { ...filed, type, stage: 'cardDeclined' };
  expect(claimMoveRefusal(name, claimMoves[name].by, claim, FILED)).toBe(
    'notAllowed',
  );
});

test.each([
  ['accept', 48 * HOUR, [true, true, false]],
  ['contest', 48 * HOUR, [true, true, false]],
  ['goUnanswered', 48 * HOUR, [false, false, true]],
  ['giveUp', 14 * DAY, [false, true, true]],
])('%s just before, at and after its deadline', (name, wait, expected) => {
  const { by, from } = claimMoves[name];
  const claim = { ...filed, stage: from[0], declinedAt: FILED };
  expect(
    [-1, 0, 1].map(
      offset => !claimMoveRefusal(name, by, claim, FILED + wait + offset),
    ),
  ).toEqual(expected);
});

test('no run of moves charges a renter unheard, or reopens a closed claim', () => {
  const steps = fc.array(fc.tuple(fc.nat(), fc.nat(10 * DAY)), {
    minLength: 8,
    maxLength: 20,
  });
  fc.assert(
    fc.property(steps, choices => {
      let [claim, now, isHeard] = [filed, FILED, false];
      for (const [choice, wait] of choices) {
        now += wait;
        const possible = Object.keys(claimMoves).filter(
          each => !claimMoveRefusal(each, claimMoves[each].by, claim, now),
        );
        const name = possible[choice % possible.length];
        if (name) {
          const after = afterClaimMove(name, claim, { amount: 50 }, now);
          isHeard ||= name === 'accept' || name === 'uphold';
          expect(after.stage === 'collecting' && !isHeard).toBe(false);
          expect(after.status === 'open' && claim.status !== 'open').toBe(
            false,
          );
          expect(after.status === 'open').toBe(after.closedAt === null);
          claim = after;
        }
      }
    }),
    { seed: 4 },
  );
});

test('distance and fuel count from the corrected readings', () => {
  const trip = {
    checkIn: { odometerKm: 1000, fuelPct: 80 },
    correction: { odometerKm: 1040, fuelPct: 50 },
    checkOut: { odometerKm: 1100, fuelPct: 45 },
  };
  expect(usageOf(trip)).toEqual({ odometerKm: 60, fuelPct: -5 });
  expect(usageOf({ ...trip, correction: null })).toEqual({
    odometerKm: 100,
    fuelPct: -35,
  });
  expect(usageOf({ ...trip, checkOut: null })).toBeNull();
});

import {
  afterMove,
  moveRefusal,
  moves,
  nextDeadline,
} from '@domain/booking/moves';
import { amountKept } from '@domain/booking/payments';
import { DAY, HOUR, MINUTE } from '@domain/time';
import { truck } from '@dev/world/cars';
import { newBooking } from '@server/trips/newBooking';

const MADE = Date.UTC(2027, 6, 1);
const START = MADE + 2 * DAY;
const END = START + 5 * HOUR;

const licence = {
  status: 'verified',
  expiry: '2099-01-01',
  submittedAt: 1,
  reviewedAt: 2,
};
const payment = {
  id: 'b',
  amount: 5500,
  keep: 5500,
  hostKeeps: 4250,
  state: 'captured',
};
const base = newBooking(
  { ...truck, id: 'car', hostId: 'host', timezone: 'UTC', photoUrls: ['p'] },
  { id: 'renter', licence },
  { start: START, end: END, delivery: null },
  payment,
  MADE,
);

const checkIn = { at: START };
const lockbox = { checkIn, car: { accessMethod: 'lockbox' } };
const lockedOut = { at: START, settled: false };
const returned = { completedAt: END, awaitsHostReview: true };
const ALWAYS = [null, null];

// Move, actor, from, to, the first and last moments allowed, what the renter then pays, and the setting.
const rows = [
  [
    'accept',
    'host',
    ['requested'],
    'confirmed',
    [null, MADE + 8 * HOUR - 1],
    5500,
  ],
  ['decline', 'host', ['requested'], 'declined', ALWAYS, 0],
  ['lapse', 'system', ['requested'], 'declined', [MADE + 8 * HOUR, null], 0],
  ['withdraw', 'renter', ['requested'], 'cancelled', ALWAYS, 0],
  [
    'leaveFree',
    'renter',
    ['confirmed'],
    'cancelled',
    [START, START + 3 * HOUR],
    0,
    { carDueBack: START },
  ],
  ['cancel', 'renter', ['confirmed'], 'cancelled', [null, START - 1], 2750],
  ['cancelAsHost', 'host', ['confirmed'], 'cancelled', ALWAYS, 0],
  [
    'cancelAsSupport',
    'support',
    ['requested', 'confirmed'],
    'cancelled',
    ALWAYS,
    0,
  ],
  ['failPayment', 'system', ['confirmed'], 'cancelled', ALWAYS, 0],
  [
    'warnCarLate',
    'system',
    ['confirmed'],
    null,
    ALWAYS,
    5500,
    { carDueBack: START },
  ],
  ['carBack', 'system', ['confirmed'], null, [START + 1, null], 5500],
  [
    'closeWithoutCar',
    'system',
    ['confirmed'],
    'cancelled',
    [END, null],
    0,
    { carDueBack: START },
  ],
  ['noShow', 'system', ['confirmed'], 'cancelled', [END, null], 5500],
  [
    'openCheckIn',
    'system',
    ['confirmed'],
    null,
    [START - 30 * MINUTE, null],
    5500,
  ],
  [
    'checkIn',
    'renter',
    ['confirmed'],
    'active',
    [START - 30 * MINUTE, END - 1],
    5500,
  ],
  [
    'correctReadings',
    'renter',
    ['active'],
    null,
    [null, START + 15 * MINUTE],
    5500,
    { checkIn },
  ],
  [
    'reportLockedOut',
    'renter',
    ['active'],
    null,
    [null, START + 30 * MINUTE],
    5500,
    lockbox,
  ],
  ['gotIn', 'renter', ['active'], null, ALWAYS, 5500, { lockedOut }],
  [
    'settleLockout',
    'support',
    ['active', 'completed', 'disputed'],
    null,
    ALWAYS,
    5500,
    { lockedOut },
  ],
  ['extend', 'renter', ['confirmed', 'active'], null, ALWAYS, 5500],
  ['startLateHour', 'system', ['active'], null, [END + 1, null], 5500],
  [
    'startWaivedHour',
    'system',
    ['active'],
    null,
    [END + HOUR + 1, null],
    5500,
    { lateHours: 1 },
  ],
  ['remindReturn', 'system', ['active'], null, [END - HOUR, null], 5500],
  ['reportOverdue', 'system', ['active'], null, [END + DAY, null], 5500],
  ['checkOut', 'renter', ['active'], 'completed', ALWAYS, 5500],
  ['endAsSupport', 'support', ['active'], 'completed', ALWAYS, 5500],
  [
    'acceptCheckOut',
    'host',
    ['completed'],
    null,
    [null, END + DAY],
    5500,
    returned,
  ],
  [
    'closeClaimWindow',
    'system',
    ['completed', 'disputed'],
    null,
    [END + DAY + 1, null],
    5500,
    returned,
  ],
  [
    'dispute',
    'host',
    ['completed', 'disputed'],
    'disputed',
    [null, END + DAY],
    5500,
    returned,
  ],
  ['endDispute', 'system', ['disputed'], 'completed', ALWAYS, 5500],
  [
    'refundAsSupport',
    'support',
    ['active', 'completed', 'disputed', 'cancelled'],
    null,
    ALWAYS,
    4500,
  ],
];

const statuses = [
  'requested',
  'confirmed',
  'declined',
  'active',
  'completed',
  'cancelled',
  'disputed',
];
const actors = ['renter', 'host', 'support', 'system', null];

test('every move of the table has a row here', () => {
  expect(rows.map(([name]) => name).sort()).toEqual(Object.keys(moves).sort());
});

test.each(rows.map(row => [row[0], row]))(
  '%s: who, from where, when, and to what',
  (name, row) => {
    const [
      ,
      by,
      from,
      to,
      [first, last],
      pays,
      { carDueBack = null, ...fields } = {},
    ] = row;
    const at = (now, status) => ({
      booking: { ...base, ...fields, status },
      now,
      licence,
      carDueBack,
    });
    const allowed = (now, status, actor = by) =>
      moveRefusal(name, actor, at(now, status)) === null;
    const inTime = first ?? last ?? START;

    const permitted = statuses.flatMap(status =>
      actors
        .filter(actor => allowed(inTime, status, actor))
        .map(actor => `${actor} ${status}`),
    );
    expect(permitted.sort()).toEqual(
      from.map(status => `${by} ${status}`).sort(),
    );

    for (const status of from) {
      const around = time =>
        [time - 1, time, time + 1].map(now => allowed(now, status));
      expect(first && around(first)).toEqual(first && [false, true, true]);
      expect(last && around(last)).toEqual(last && [true, true, false]);
      const after = afterMove(name, at(inTime, status), {
        note: '',
        amount: 1000,
        end: END + HOUR,
      });
      expect([after.status, amountKept(after)]).toEqual([to ?? status, pays]);
    }
  },
);

test('a timer that has run is not due again at the same time', () => {
  for (const [name, , [status], , [first], , fields] of rows.filter(
    ([each]) => moves[each].dueAt,
  )) {
    const after = afterMove(name, {
      booking: { ...base, ...fields, status },
      now: first,
      licence,
      carDueBack: null,
    });
    const dueAgain =
      moves[name].from.includes(after.status) && moves[name].dueAt(after);
    expect(dueAgain || Infinity).toBeGreaterThan(first);
  }
});

test('a request that starts within 8 h lapses at its start', () => {
  expect(
    nextDeadline({ ...base, status: 'requested', start: MADE + 2 * HOUR }),
  ).toBe(MADE + 2 * HOUR);
});

test.each([
  ['licenceUnverified', { licence: { ...licence, status: 'pending' } }],
  ['licenceRejected', { licence: { ...licence, status: 'rejected' } }],
  ['licenceExpires', { licence: { ...licence, expiry: '2027-07-02' } }],
  [null, { licence: { ...licence, expiry: '2027-07-03' } }],
  ['carStillOut', { carDueBack: START }],
  [
    'paymentPending',
    { booking: { ...base, payments: [{ ...payment, state: 'held' }] } },
  ],
])('check-in is refused with %s', (code, change) => {
  const situation = {
    booking: base,
    now: START,
    licence,
    carDueBack: null,
    ...change,
  };
  expect(moveRefusal('checkIn', 'renter', situation)).toBe(code);
});

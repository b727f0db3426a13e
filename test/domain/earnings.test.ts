import fc from 'fast-check';
import { parse } from 'papaparse';
import { linesOf, totalOf } from '@domain/earnings/lines';
import { statementCsv } from '@domain/earnings/statement';
import { hostAgenda } from '@domain/hostAgenda';
import { hostShareOf, serviceFeeOf } from '@domain/pricing';
import { DAY, HOUR } from '@domain/time';
import { hosting } from '@/i18n/en/hosting';

const refund = {
  at: Date.parse('2027-07-04T22:30Z'),
  bookingId: '12e5',
  vehicleId: 'car',
  purpose: 'trip',
  paid: 0,
  refunded: 2750,
  host: -2125,
  platform: -625,
};

const statement = ({ currency = 'USD', decimalMark = '.', car = 'Škoda' }) =>
  statementCsv([{ ...refund, currency }], {
    ...hosting.statement,
    carLabels: { car },
    decimalMark,
    zone: 'Europe/Rome',
  });

test.each([
  ['USD', '.', '2027-07-05,#12e5,Škoda,Refund,0.00,27.50,-6.25,-21.25,USD'],
  ['EUR', ',', '2027-07-05;#12e5;Škoda;Refund;0,00;27,50;-6,25;-21,25;EUR'],
  ['JPY', '.', '2027-07-05,#12e5,Škoda,Refund,0,2750,-625,-2125,JPY'],
  ['KWD', ',', '2027-07-05;#12e5;Škoda;Refund;0,000;2,750;-0,625;-2,125;KWD'],
])('a statement in %s with "%s" as its mark', (currency, decimalMark, row) => {
  const [headings, ...rows] = statement({ currency, decimalMark }).split(
    '\r\n',
  );
  expect(headings).toMatch(/^\uFEFFDate/);
  expect(rows).toEqual([row]);
});

test('no car name starts a formula, whichever separator the file is read with', () => {
  const unit = fc.constantFrom(...'=+-@,;"\t\r\n A(');
  fc.assert(
    fc.property(
      fc.string({ unit }),
      fc.constantFrom('.', ','),
      fc.constantFrom(',', ';', '\t'),
      (car, decimalMark, delimiter) => {
        const { data } = parse(statement({ car, decimalMark }), { delimiter });
        const cells = data.flat();
        expect(cells.filter(cell => /^\s*([=+@]|-\D)/.test(cell))).toEqual([]);
      },
    ),
    { seed: 4, numRuns: 500 },
  );
});

test('an extension that was never charged is left out of the subtotal, to the unit', () => {
  const amount = fc.integer({ min: 1, max: 2_000_000_000 });
  const payment = (purpose, state, subtotal, delivery = 0) => {
    const hostShare = hostShareOf(subtotal + delivery);
    const total = subtotal + delivery + serviceFeeOf(subtotal);
    return { purpose, state, amount: total, hostShare, hostPosted: hostShare };
  };
  fc.assert(
    fc.property(amount, amount, amount, (subtotal, delivery, more) => {
      const lines = linesOf({
        subtotal: subtotal + more,
        deliveryFee: delivery,
        payments: [
          payment('trip', 'captured', subtotal, delivery),
          payment('extension', 'failed', more),
        ],
      });
      expect(lines).toMatchObject({ subtotal, delivery });
      expect(totalOf(lines)).toBe(hostShareOf(subtotal + delivery));
    }),
    { seed: 4 },
  );
});

test('the agenda puts the nearest deadline first, and moves on with the clock', () => {
  const trips = {
    requested: [
      { id: 'older', createdAt: 0, start: DAY },
      { id: 'sooner', createdAt: HOUR, start: 3 * HOUR },
    ],
    confirmed: [{ id: 'next', start: 2 * DAY }],
    active: [{ id: 'out', end: DAY }],
    toReview: [{ id: 'back', status: 'completed', completedAt: 0 }],
  };
  expect(hostAgenda(trips, DAY)).toMatchObject({
    requests: [{ id: 'sooner' }, { id: 'older' }],
    handovers: [{ edge: 'end' }, { edge: 'start' }],
    overdue: [],
    toReview: [{ id: 'back' }],
  });
  expect(hostAgenda(trips, DAY + 1)).toMatchObject({
    handovers: [{ edge: 'start' }],
    overdue: [{ id: 'out' }],
    toReview: [],
  });
});

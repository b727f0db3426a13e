import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import {
  afterPaymentStep,
  amountKept,
  nextPaymentStep,
  refundProgress,
  returnAll,
  returnAmount,
  returnHalf,
} from '@domain/booking/payments';

const held = (amount, hostShare, id = 'p') => ({
  id,
  amount,
  hostShare,
  keep: amount,
  hostKeeps: hostShare,
  state: 'held',
  refunded: 0,
  hostPosted: 0,
});

const anyPayments = fc
  .array(
    fc.tuple(
      fc.integer({ min: 1, max: 1e12 }),
      fc.integer({ min: 0, max: 100 }),
    ),
    { minLength: 1, maxLength: 4 },
  )
  .map(list =>
    list.map(([amount, percent], index) =>
      held(amount, Math.floor((amount * percent) / 100), `p${index}`),
    ),
  );

function settle(payments, steps) {
  return payments.map(payment => {
    for (
      let step;
      (step = nextPaymentStep(payment, { status: 'confirmed' }));

    ) {
      steps.push(step);
      payment = afterPaymentStep(payment, step);
    }
    return payment;
  });
}

test('half of $55 is $27.50 back, $21.25 to the host and $6.25 to the platform', () => {
  expect(returnHalf({ payments: [held(5500, 4250)] })).toMatchObject([
    { keep: 2750, hostKeeps: 2125 },
  ]);
});

test('halving gives the odd unit to the renter and rounds the host down', () => {
  fc.assert(
    fc.property(anyPayments, payments => {
      const halved = returnHalf({ payments });
      for (const field of ['keep', 'hostKeeps']) {
        expect(sumBy(halved, each => each[field])).toBe(
          Math.floor(sumBy(payments, each => each[field]) / 2),
        );
      }
    }),
    { seed: 1 },
  );
});

test('after any run of refunds the steps add up to what is kept, each under its own reference', () => {
  const anyRefund = fc.oneof(
    fc.constantFrom(returnAll, returnHalf),
    fc
      .integer({ min: 1, max: 99 })
      .map(
        percent => booking =>
          returnAmount(
            booking,
            Math.floor((amountKept(booking) * percent) / 100),
          ),
      ),
  );
  fc.assert(
    fc.property(
      anyPayments,
      fc.array(fc.tuple(anyRefund, fc.boolean()), { maxLength: 3 }),
      (payments, refunds) => {
        const steps = [];
        for (const [refund, settleFirst] of refunds) {
          payments = refund({
            payments: settleFirst ? settle(payments, steps) : payments,
          });
        }
        payments = settle(payments, steps);
        const moved = kind =>
          sumBy(
            steps.filter(step => step.kind === kind),
            step => step.amount,
          );
        expect(moved('capture') - moved('refund')).toBe(
          amountKept({ payments }),
        );
        expect(sumBy(steps, step => step.host)).toBe(
          sumBy(payments, each => each.hostKeeps),
        );
        expect(new Set(steps.map(step => step.reference)).size).toBe(
          steps.length,
        );
        const { due, sent } = refundProgress({ payments });
        expect(sent).toBe(due);
      },
    ),
    { seed: 2, numRuns: 1000 },
  );
});

test('a goodwill refund reaches a paid claim only once the trip is all given back', () => {
  const payments = [
    held(5500, 4250),
    { ...held(3000, 3000), purpose: 'claim' },
  ];
  const kept = amount =>
    returnAmount({ payments }, amount).map(each => each.keep);
  expect([kept(1000), kept(6000)]).toEqual([
    [4500, 3000],
    [0, 2500],
  ]);
});

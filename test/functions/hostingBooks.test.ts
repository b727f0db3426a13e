import { groupBy, mapValues, pickBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { parse } from 'papaparse';
import { quoteExtension } from '@domain/booking/extension';
import { amountKept } from '@domain/booking/payments';
import { totalOf } from '@domain/earnings/lines';
import { totalsByCar } from '@domain/earnings/periods';
import { readStatement, statementCsv } from '@domain/earnings/statement';
import { earningMonthsOf, waitingEarnings } from '@domain/queries/hosting';
import { DAY, HOUR } from '@domain/time';
import { hosting } from '@/i18n/en/hosting';
import { pendingPayoutOf, refund } from '../support/hosting';
import { testWorld } from '../support/world';

const world = testWorld();
const always = { first: '2000-01', last: '2999-12' };
const currencies = ['USD', 'JPY'];
const address = { lat: 37.77, lng: -122.42, address: '1 Some Street' };

const cancel = (renter, { id }) =>
  renter.call('trip.cancel', { bookingId: id, refund: 0 });

const fates = {
  cancelledEarly: cancel,
  async cancelledLate(renter, booking) {
    await world.passTo(booking.start - HOUR);
    await cancel(renter, booking);
  },
  noShow: (_, booking) => world.passTo(booking.end),
  async extended(renter, booking) {
    const active = await world.checkIn(booking);
    const end = booking.end + 3 * HOUR;
    const { total } = quoteExtension(active, end, world.now());
    const { cardId } = renter;
    await renter.call('trip.extend', {
      bookingId: booking.id,
      end,
      total,
      cardId,
    });
    await world.setClock(end);
    await world.checkOut(booking);
  },
  async late(_, booking) {
    await world.checkIn(booking);
    await world.setClock(booking.end + 1.5 * HOUR);
    await world.checkOut(booking);
  },
};

const history = fc.array(
  fc.record({
    car: fc.nat(1),
    hours: fc.integer({ min: 1, max: 60 }),
    delivery: fc.constantFrom(null, address),
    fate: fc.constantFrom(...Object.keys(fates)),
    refunded: fc.option(
      fc.record({ trip: fc.nat(), percent: fc.constantFrom(7, 33, 100) }),
      { freq: 2 },
    ),
    payouts: fc.constantFrom('pay', 'pay', 'fail'),
    days: fc.constantFrom(0, 2, 4, 20),
  }),
  { minLength: 5, maxLength: 5 },
);

async function play(step, renter, cars, bookingIds) {
  const { hours, delivery, refunded } = step;
  await world.control({ payouts: step.payouts });
  const plan = { hours, delivery, inHours: 26 };
  const booking = await world.book(renter, cars[step.car], plan);
  bookingIds.push(booking.id);
  await fates[step.fate](renter, booking);
  await world.pass(step.days * DAY);
  if (refunded) {
    const id = bookingIds[refunded.trip % bookingIds.length];
    const kept = amountKept(await world.db.need('bookings', id));
    if (kept > 0) {
      await refund(world, { id }, Math.ceil((kept * refunded.percent) / 100));
    }
  }
}

const totalsBy = (rows, key, field) =>
  pickBy(
    mapValues(
      groupBy(rows, row => row[key]),
      group => sumBy(group, row => row[field]),
    ),
    Boolean,
  );

async function expectBooksToAgree(hostId, currency) {
  const own = rows => rows.filter(row => row.currency === currency);
  const total = (rows, field) => sumBy(rows, row => row[field]);
  const [ledger, payouts, months, waiting, pending] = (
    await Promise.all([
      world.all('ledger'),
      world.all('payouts'),
      world.db.list(earningMonthsOf(hostId, always)),
      world.db.list(waitingEarnings(hostId, 100)),
      pendingPayoutOf(world.db, hostId),
    ])
  ).map(own);
  const { holds, orders } = await world.observe();
  const captured = own(holds).filter(hold => hold.state === 'captured');
  const sent = own(orders).filter(order => order.kind === 'payout');
  const paid = payouts.filter(payout => payout.status === 'paid');
  const earned = total(ledger, 'host');

  expect(total(ledger, 'paid')).toBe(total(captured, 'amount'));
  expect(total(ledger, 'refunded')).toBe(total(captured, 'refunded'));
  expect(paid.map(each => each.amount).sort()).toEqual(
    sent.map(each => each.amount).sort(),
  );

  expect(totalsBy(months, 'month', 'earned')).toEqual(
    totalsBy(ledger, 'month', 'host'),
  );
  expect(totalsBy(totalsByCar(months), 'vehicleId', 'earned')).toEqual(
    totalsBy(ledger, 'vehicleId', 'host'),
  );
  expect(total(pending, 'amount')).toBe(
    Math.max(0, earned - total(sent, 'amount')),
  );

  const shares = payouts.map(({ trips }) =>
    trips.map(trip => ({ id: trip.bookingId, unpaid: totalOf(trip.lines) })),
  );
  expect(shares.map(trips => total(trips, 'unpaid'))).toEqual(
    payouts.map(payout => payout.amount),
  );
  expect(payouts.filter(payout => payout.amount <= 0)).toEqual([]);
  expect(totalsBy([...shares.flat(), ...waiting], 'id', 'unpaid')).toEqual(
    totalsBy(ledger, 'bookingId', 'host'),
  );

  const scope = { ...always, hostId, currency };
  const csv = statementCsv(await readStatement(world.db.list, scope, 4), {
    ...hosting.statement,
    carLabels: {},
    decimalMark: ',',
    zone: 'UTC',
  });
  const { data: rows } = parse(csv, { header: true, delimiter: ';' });
  expect(rows).toHaveLength(ledger.length);
  expect(
    sumBy(rows, row => Number(row['Your earnings'].replace(',', ''))),
  ).toBe(earned);
}

test.each(fc.sample(fc.tuple(history), { seed: 4, numRuns: 4 }))(
  'dashboard, payouts, statement, ledger and processor agree over random history %#',
  async steps => {
    const [host, renter] = [await world.person(), await world.person()];
    await host.call('payout.connect', {});
    const cars = [];
    for (const currency of currencies) {
      // Odd prices, so that every percentage has to round.
      const prices = { priceHour: 997, priceDay: 6133, deliveryFee: 1999 };
      const terms = { ...prices, currency, deliveryEnabled: true };
      cars.push(await world.car(host, terms));
    }
    const agree = () =>
      Promise.all(currencies.map(each => expectBooksToAgree(host.id, each)));

    const bookingIds = [];
    for (const step of steps) {
      await play(step, renter, cars, bookingIds);
      await agree();
    }
    await world.control({ payouts: 'pay' });
    await world.pass(4 * DAY);
    await agree();
    expect(await pendingPayoutOf(world.db, host.id)).toEqual([]);
  },
);

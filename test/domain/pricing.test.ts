import fc from 'fast-check';
import { truck } from '@dev/world/cars';
import { carTimesRefusal, quotePlan } from '@domain/booking/eligibility';
import { cheaperLongerTrip } from '@domain/booking/longerTrip';
import { returnHalf } from '@domain/booking/payments';
import { lateCancelRefundOf, quoteTrip } from '@domain/pricing';
import { DAY, HOUR, MINUTE, QUARTER_HOUR } from '@domain/time';
import { fromWallTime } from '@domain/zones';

fc.configureGlobal({ seed: 11, numRuns: 300 });

const rates = { priceHour: 1000, priceDay: 6000, deliveryFee: 0 };
const lasting = length => ({ start: 0, end: length });
const anyRates = fc.record({
  priceHour: fc.integer({ min: 1, max: 50_000 }),
  priceDay: fc.integer({ min: 1, max: 500_000 }),
  deliveryFee: fc.nat(10_000),
});
const minutesFrom = least =>
  fc.integer({ min: least, max: 30 * 24 * 60 }).map(count => count * MINUTE);
const tenInNewYork = day =>
  fromWallTime({ day, minute: 600 }, 'America/New_York').time;
const springNight = {
  start: tenInNewYork('2027-03-13'),
  end: tenInNewYork('2027-03-14'),
};

test.each([
  ['5 h', 5 * HOUR, 'hourly', 5000],
  ['1 h 1 min', HOUR + MINUTE, 'hourly', 2000],
  ['23 h', 23 * HOUR, 'hourly', 23_000],
  ['24 h', DAY, 'daily', 6000],
  ['24 h 1 min', DAY + MINUTE, 'daily', 7000],
  ['26 h', 26 * HOUR, 'daily', 8000],
  ['31 h', 31 * HOUR, 'daily', 12_000],
  ['30 days', 30 * DAY, 'daily', 180_000],
])('the truck for %s', (_, length, mode, subtotal) => {
  expect(quoteTrip(rates, lasting(length))).toMatchObject({ mode, subtotal });
});

test('a day that is no cheaper leaves a long trip hourly', () => {
  expect(
    quoteTrip({ ...rates, priceHour: 200 }, lasting(26 * HOUR)),
  ).toMatchObject({ mode: 'hourly', subtotal: 5200 });
  expect(quoteTrip({ ...rates, priceHour: 250 }, lasting(DAY)).mode).toBe(
    'hourly',
  );
});

test('delivery earns the host 85% and carries no service fee', () => {
  expect(
    quoteTrip({ ...rates, deliveryFee: 2000 }, lasting(26 * HOUR)),
  ).toMatchObject({
    serviceFee: 800,
    total: 10_800,
    hostEarnings: 8500,
    offsetKgCo2: 5.2,
  });
});

test('a night when the clocks change costs the hours that pass', () => {
  const autumnNight = {
    start: tenInNewYork('2027-11-06'),
    end: tenInNewYork('2027-11-07'),
  };
  expect(quoteTrip(rates, springNight)).toMatchObject({
    mode: 'hourly',
    hours: 23,
    subtotal: 23_000,
  });
  expect(quoteTrip(rates, autumnNight)).toMatchObject({
    mode: 'daily',
    subtotal: 7000,
  });
});

test('the lines add up, cover the trip and never cost more than its hours', () => {
  fc.assert(
    fc.property(anyRates, minutesFrom(60), (each, length) => {
      const { days, hours, subtotal, serviceFee, total } = quoteTrip(
        each,
        lasting(length),
      );
      expect(subtotal).toBe(days * each.priceDay + hours * each.priceHour);
      expect(days * DAY + hours * HOUR).toBeGreaterThanOrEqual(length);
      expect(subtotal).toBeLessThanOrEqual(
        Math.ceil(length / HOUR) * each.priceHour,
      );
      expect(total).toBe(subtotal + each.deliveryFee + serviceFee);
    }),
  );
});

test('from 24 h on, a longer trip never costs less', () => {
  fc.assert(
    fc.property(
      anyRates,
      minutesFrom(24 * 60),
      fc.nat(DAY),
      (each, length, more) =>
        quoteTrip(each, lasting(length + more)).total >=
        quoteTrip(each, lasting(length)).total,
    ),
  );
});

test('the half promised before booking is the half that cancelling returns', () => {
  fc.assert(
    fc.property(fc.nat(), total => {
      const [{ keep }] = returnHalf({
        payments: [{ keep: total, hostKeeps: 0 }],
      });
      expect(lateCancelRefundOf(total)).toBe(total - keep);
    }),
  );
});

describe('a longer, cheaper trip', () => {
  const { start } = springNight;
  const at = hours => start + hours * HOUR;
  const car = {
    ...truck,
    timezone: 'America/New_York',
    booked: [],
    blocked: [],
    dueBack: null,
  };
  const plan = { ...springNight, delivery: null };
  const neededAfter = { ...car, blocked: [{ start: at(23), end: at(30) }] };

  test('23 h is offered one more hour for $60', () => {
    expect(cheaperLongerTrip(car, plan, at(-48))).toEqual({
      span: { start, end: at(24) },
      total: 6600,
      saving: 18_700,
    });
  });

  test.each([5, 6, 24, 30])('%i h has nothing to gain', hours => {
    expect(
      cheaperLongerTrip(car, { ...plan, end: at(hours) }, at(-48)),
    ).toBeNull();
  });

  test('it starts earlier when the car is needed after, if notice allows', () => {
    expect(cheaperLongerTrip(neededAfter, plan, at(-2)).span).toEqual({
      start: at(-1),
      end: at(23),
    });
    expect(cheaperLongerTrip(neededAfter, plan, at(-2) + 1)).toBeNull();
    expect(
      cheaperLongerTrip(
        { ...neededAfter, deliveryEnabled: true },
        { ...plan, delivery: car },
        at(-24),
      ),
    ).toBeNull();
  });

  test('any offer holds the plan, can be booked and saves what it says', () => {
    const quarters = fc
      .integer({ min: -120, max: 160 })
      .map(count => start + count * QUARTER_HOUR);
    fc.assert(
      fc.property(
        fc.integer({ min: 7, max: 23 }),
        fc.array(quarters, { maxLength: 2 }),
        fc.nat(50),
        (hours, starts, turnaroundMinutes) => {
          const booked = starts.map(from => ({
            start: from,
            end: from + HOUR,
          }));
          const busy = { ...car, booked, turnaroundMinutes };
          const wanted = { ...plan, end: at(hours) };
          const offer = cheaperLongerTrip(busy, wanted, at(-12));
          fc.pre(offer !== null);
          expect(offer.span.start).toBeLessThanOrEqual(start);
          expect(offer.span.end).toBeGreaterThanOrEqual(wanted.end);
          expect(carTimesRefusal(busy, offer.span, at(-12))).toBeNull();
          expect(offer.total + offer.saving).toBe(
            quotePlan(busy, wanted).total,
          );
        },
      ),
    );
  });
});

import Joi from 'joi';
import { pick } from 'es-toolkit';
import type { InputOf } from '@domain/api';
import { deadlines } from '@domain/booking/deadlines';
import { planRefusal, quotePlan } from '@domain/booking/eligibility';
import { limits } from '@domain/limits';
import { paths } from '@domain/paths';
import { openRequestsOfRenter } from '@domain/queries/core';
import type { Booking } from '@domain/records/trips';
import {
  amountField,
  idField,
  lineField,
  pointFields,
  sharedLineField,
  timeField,
} from '@domain/schemas/fields';
import { refuseIf, type Actions } from '../core/action';
import type { Reader } from '../core/database';
import { inTurn } from '../core/inTurn';
import { spendRate } from '../core/rateLimit';
import type { Work } from '../core/run';
import { tell } from '../notices/tell';
import { cardOf } from '../payments/cards';
import { holdAndSpend } from '../payments/holds';
import { newBooking } from './newBooking';
import { factsOf, recordEvent } from './record';
import { saveBooking } from './saveBooking';

/** Runs before the hold, to spare the card, and again where it counts. */
async function checkPlan(
  reader: Reader,
  renterId: string,
  plan: InputOf<'trip.book'>,
  now: number,
) {
  const [car, renter] = await Promise.all([
    reader.need('vehicles', plan.vehicleId),
    reader.need('users', renterId),
  ]);
  const refusal = planRefusal(car, renter, plan, now);
  refuseIf(refusal?.code === 'carBusy' ? 'justBooked' : refusal);

  const host = await reader.get('users', car.hostId);
  const keptApart =
    !host ||
    host.suspended ||
    host.blockedIds.includes(renterId) ||
    renter.blockedIds.includes(host.id);
  refuseIf(keptApart && 'carUnavailable');

  if (!car.instantBook) {
    const open = await reader.list(openRequestsOfRenter(renterId));
    const most = limits.openRequests;
    refuseIf(
      open.length >= most && { code: 'tooManyRequests', facts: { most } },
    );
  }

  const { total, hostEarnings } = quotePlan(car, plan);
  const { currency } = car;
  const moved = total !== plan.total || currency !== plan.currency;
  refuseIf(
    moved && { code: 'priceChanged', facts: { amount: total, currency } },
  );
  return { car, renter, hostEarnings };
}

async function announce(work: Work, booking: Booking) {
  const path = paths.trip(booking.id);
  const { total, hostEarnings, hostId, renterId } = booking;
  const isRequest = booking.status === 'requested';
  recordEvent(work, booking, 'hold', 'renter', { amount: total });
  recordEvent(work, booking, isRequest ? 'requested' : 'booked', 'renter');
  if (isRequest) {
    const time = deadlines.hostAnswer(booking);
    await tell(
      work,
      hostId,
      'requestReceived',
      factsOf(booking, { amount: hostEarnings, time }),
      path,
    );
  } else {
    await tell(
      work,
      hostId,
      'carBooked',
      factsOf(booking, { amount: hostEarnings }),
      path,
    );
    await tell(
      work,
      renterId,
      'tripConfirmed',
      factsOf(booking, { amount: total }),
      path,
    );
  }
}

export const bookActions: Actions<'trip.book'> = {
  'trip.book': {
    access: 'member',
    input: {
      vehicleId: idField,
      start: timeField,
      end: timeField,
      delivery: Joi.object({ ...pointFields, address: sharedLineField }).allow(
        null,
      ),
      cardId: lineField,
      total: amountField,
      currency: Joi.string().length(3),
      consent: Joi.valid(true),
    },
    async run(call, plan) {
      const userId = call.user.id;
      const { hostEarnings } = await checkPlan(
        call.db,
        userId,
        plan,
        call.now(),
      );
      const charge = {
        reference: call.key,
        userId,
        card: cardOf(call.user, plan.cardId),
        purpose: 'trip',
        amount: plan.total,
        currency: plan.currency,
        hostShare: hostEarnings,
      } as const;
      await call.transact(work => spendRate(work, 'payment', userId));

      const reserve = inTurn(plan.vehicleId, call.once);
      return holdAndSpend(call, charge, reserve, async (work, held) => {
        const {
          car,
          renter,
          hostEarnings: hostShare,
        } = await checkPlan(work, userId, plan, work.now);
        const payment = { ...held, hostShare, hostKeeps: hostShare };
        const booking = newBooking(car, renter, plan, payment, work.now);
        const secrets = await work.need('vehicleSecrets', car.id);
        work.set('pickups', {
          ...pick(booking, ['id', 'renterId', 'hostId']),
          // A delivered car comes to the renter, who need not learn its home.
          ...pick(plan.delivery ?? secrets, ['address', 'lat', 'lng']),
          plate: secrets.plate,
        });
        await saveBooking(work, booking);
        await announce(work, booking);
        return { bookingId: booking.id };
      });
    },
  },
};

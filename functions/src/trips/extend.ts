import type { InputOf } from '@domain/api';
import { extensionRefusal, quoteExtension } from '@domain/booking/extension';
import { moveRefusal, partyOf } from '@domain/booking/moves';
import type { Payment } from '@domain/records/payments';
import {
  amountField,
  idField,
  lineField,
  timeField,
} from '@domain/schemas/fields';
import { refuseIf, type Actions } from '../core/action';
import { spendRate } from '../core/rateLimit';
import type { Work } from '../core/run';
import { cardOf } from '../payments/cards';
import { holdAndSpend } from '../payments/holds';
import { applyMove, situationOf } from './applyMove';

async function checkExtension(
  work: Work,
  userId: string,
  { bookingId, end, total }: InputOf<'trip.extend'>,
) {
  const situation = await situationOf(work, bookingId);
  const { booking, licence, now } = situation;
  refuseIf(moveRefusal('extend', partyOf(booking, userId), situation));
  const car = await work.need('vehicles', booking.vehicleId);
  refuseIf(extensionRefusal(booking, car, licence, end, now));
  const { total: amount, hostShare } = quoteExtension(booking, end, now);
  const { currency } = booking;
  refuseIf(
    amount !== total && { code: 'priceChanged', facts: { amount, currency } },
  );
  return { amount, hostShare, currency };
}

export const extendActions: Actions<'trip.extend'> = {
  'trip.extend': {
    access: 'member',
    input: {
      bookingId: idField,
      end: timeField,
      total: amountField,
      cardId: lineField,
    },
    async run(call, input) {
      const { bookingId, end, cardId } = input;
      const userId = call.user.id;
      const price = await call.transact(async work => {
        await spendRate(work, 'payment', userId);
        return checkExtension(work, userId, input);
      });
      const extend = async (work: Work, payment: Payment | null) => {
        await checkExtension(work, userId, input);
        await applyMove(work, bookingId, 'extend', 'renter', { end, payment });
      };
      if (price.amount === 0) {
        return call.once(work => extend(work, null));
      }
      const card = cardOf(call.user, cardId);
      return holdAndSpend(
        call,
        { ...price, reference: call.key, userId, card, purpose: 'extension' },
        call.once,
        extend,
      );
    },
  },
};

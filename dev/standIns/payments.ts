import { DAY } from '@domain/time';
import { GatewayDown } from '@server/gateways/http';
import type { Outcome, Payments } from '@server/gateways/payments';
import { readToken } from './cardTokens';
import type { Hold, StandInState } from './state';

/** A card that ends in these digits can be saved, but never has the funds. */
const EMPTY_CARD = '9995';

export function fakePayments(state: StandInState, now: () => number): Payments {
  function requireUp() {
    if (state.switches.processor === 'down') {
      throw new GatewayDown('The processor is down');
    }
  }

  /** Acts once per key for a day, as processors do, and then forgets the key. */
  const order =
    <Request extends { reference: string }, Reply extends Outcome>(
      kind: string,
      act: (request: Request, id: string) => Reply,
    ) =>
    async (request: Request) => {
      requireUp();
      const { reference } = request;
      const earlier = state.replies[reference];
      if (earlier && now() < earlier.at + DAY) {
        if (earlier.request !== JSON.stringify(request)) {
          throw new GatewayDown('The key was used with other arguments');
        }
        return earlier.reply as Reply;
      }
      const reply = act(request, `${kind}_${state.orders.length + 1}`);
      state.replies[reference] = {
        at: now(),
        request: JSON.stringify(request),
        reply,
      };
      if ('id' in reply) {
        state.orders.push({ ...request, id: reply.id, kind, at: now() });
      }
      return reply;
    };

  const holdIn = (paymentId: string, wanted: Hold['state']) =>
    state.holds.find(hold => hold.id === paymentId && hold.state === wanted);

  function endHold(paymentId: string, as: Hold['state'], id: string): Outcome {
    const hold = holdIn(paymentId, 'held');
    if (!hold) {
      return { declined: 'notHeld' };
    }
    hold.state = as;
    return { id };
  }

  return {
    saveCard: order('card', ({ token }, id) => {
      const card = readToken(token);
      return card
        ? { ...card, id: `${id}_${card.last4}` }
        : { declined: 'unknownToken' };
    }),
    removeCard: order('removal', (_request, id) => ({ id })),
    createHold: order('hold', ({ cardId, amount, currency }, id): Outcome => {
      if (state.switches.card === 'decline' || cardId.endsWith(EMPTY_CARD)) {
        return { declined: 'insufficientFunds' };
      }
      state.holds.push({
        id,
        cardId,
        amount,
        currency,
        state: 'held',
        refunded: 0,
      });
      return { id };
    }),
    capture: order('capture', ({ paymentId }, id): Outcome => {
      if (state.switches.card === 'declineCapture') {
        endHold(paymentId, 'released', id);
        return { declined: 'holdRevoked' };
      }
      return endHold(paymentId, 'captured', id);
    }),
    release: order('release', ({ paymentId }, id) =>
      endHold(paymentId, 'released', id),
    ),
    refund: order('refund', ({ paymentId, amount }, id): Outcome => {
      const hold = holdIn(paymentId, 'captured');
      if (!hold || hold.refunded + amount > hold.amount) {
        return { declined: 'notRefundable' };
      }
      hold.refunded += amount;
      return { id };
    }),
    payOut: order(
      'payout',
      (_request, id): Outcome =>
        state.switches.payouts === 'fail'
          ? { declined: 'bankRefused' }
          : { id },
    ),
    async payoutAccount({ userId }) {
      requireUp();
      return {
        id: `account_${userId}`,
        status: state.switches.payoutAccounts,
        onboardingUrl: `https://processor.example/onboarding/${userId}`,
      };
    },
    async find({ reference }) {
      requireUp();
      return {
        id: state.orders.find(each => each.reference === reference)?.id ?? null,
      };
    },
  };
}

import Joi from 'joi';
import { limits } from '@domain/limits';
import type { User } from '@domain/records/people';
import { Refused } from '@domain/refusal';
import { refuseIf, type Actions } from '../core/action';
import { spendRate } from '../core/rateLimit';

export function cardOf(user: User, cardId: string) {
  const card = user.cards.find(each => each.id === cardId);
  if (!card) {
    throw new Refused('cardMissing');
  }
  return card;
}

const refuseIfFull = ({ cards }: User) =>
  refuseIf(
    cards.length >= limits.cards && {
      code: 'tooManyCards',
      facts: { most: limits.cards },
    },
  );

export const cardActions: Actions<'card.add'> = {
  'card.add': {
    access: 'account',
    input: { token: Joi.string().max(500) },
    async run(call, { token }) {
      const userId = call.user.id;
      refuseIfFull(call.user);
      await call.transact(work => spendRate(work, 'payment', userId));
      const saved = await call.payments.saveCard({
        reference: call.key,
        userId,
        token,
      });
      if ('declined' in saved) {
        throw new Refused('cardDeclined', { context: saved.declined });
      }
      const { id, brand, last4, expiryMonth, expiryYear } = saved;
      const card = { id, brand, last4, expiryMonth, expiryYear };
      return call.once(async work => {
        const user = await work.need('users', userId);
        refuseIfFull(user);
        const others = user.cards.filter(each => each.id !== id);
        work.update('users', userId, { cards: [card, ...others] });
        return card;
      });
    },
  },
};

import Joi from 'joi';
import { isEqual, omit, partition } from 'es-toolkit';
import { deadlines } from '@domain/booking/deadlines';
import { limits } from '@domain/limits';
import { policy } from '@domain/policy';
import {
  anOpenClaimAgainst,
  anUnfinishedTripOf,
  lastClaimableTripOf,
} from '@domain/queries/booking';
import type { Job } from '@domain/records/machinery';
import type { SavedCard, User } from '@domain/records/people';
import { Refused, type Refusal } from '@domain/refusal';
import { lineField } from '@domain/schemas/fields';
import { refuseIf, type Actions } from '../core/action';
import { spendRate } from '../core/rateLimit';
import type { Run, Work } from '../core/run';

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

const looksSame = (a: SavedCard, b: SavedCard) =>
  isEqual(omit(a, ['id']), omit(b, ['id']));

/** Why this user must keep a card, if anything may still be charged to one. */
async function needForCard(work: Work, user: User): Promise<Refusal | null> {
  const [[trip], [claim], [returned]] = await Promise.all([
    work.list(anUnfinishedTripOf(user.id)),
    work.list(anOpenClaimAgainst(user.id)),
    work.list(lastClaimableTripOf(user.id, work.now - policy.claimWithin)),
  ]);
  const code = 'cardNeeded';
  if (trip) {
    return { code };
  }
  if (claim || user.unpaidClaimIds.length > 0) {
    return { code, facts: { context: 'claim' } };
  }
  if (returned) {
    const until = { time: deadlines.claim(returned), zone: returned.timezone };
    return { code, facts: { context: 'claimWindow', ...until } };
  }
  return null;
}

/** Has the processor drop a card, unless its owner has saved it again since. */
export async function forgetCard(run: Run, { id, subjectId, detail }: Job) {
  const owner = await run.db.get('users', subjectId);
  if (!owner?.cards.some(card => card.id === detail)) {
    await run.payments.removeCard({ reference: id, cardId: detail });
  }
}

export const cardActions: Actions<
  'card.add' | 'card.makeDefault' | 'card.remove'
> = {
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
        // A card that is entered again takes the place of its earlier self.
        const [earlier, others] = partition(
          user.cards,
          each => each.id === id || looksSame(each, card),
        );
        for (const each of earlier) {
          work.owe('forgetCard', userId, { detail: each.id });
        }
        work.update('users', userId, { cards: [card, ...others] });
        return card;
      });
    },
  },
  'card.makeDefault': {
    access: 'account',
    input: { cardId: lineField },
    run: (call, { cardId }) =>
      call.once(async work => {
        const user = await work.need('users', call.user.id);
        const others = user.cards.filter(each => each.id !== cardId);
        work.update('users', user.id, {
          cards: [cardOf(user, cardId), ...others],
        });
      }),
  },
  'card.remove': {
    access: 'account',
    input: { cardId: lineField },
    run: (call, { cardId }) =>
      call.once(async work => {
        const user = await work.need('users', call.user.id);
        const card = cardOf(user, cardId);
        const cards = user.cards.filter(each => each !== card);
        refuseIf(cards.length === 0 && (await needForCard(work, user)));
        work.update('users', user.id, { cards });
        work.owe('forgetCard', user.id, { detail: card.id });
      }),
  },
};

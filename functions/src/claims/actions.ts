import type Joi from 'joi';
import type { InputOf } from '@domain/api';
import type { ClaimsCalls } from '@domain/api/claims';
import { partyOf } from '@domain/booking/moves';
import type { ClaimDetailsOf, ClaimMoveName } from '@domain/claims/moves';
import type { Claim } from '@domain/records/claims';
import type { User } from '@domain/records/people';
import { claimFields, contestFields } from '@domain/schemas/claims';
import { amountField, idField, lineField } from '@domain/schemas/fields';
import { refuseIf, type Actions, type UserCall } from '../core/action';
import { spendRate } from '../core/rateLimit';
import type { Work } from '../core/run';
import { cardOf } from '../payments/cards';
import { ownPhotos } from '../photos/ownership';
import { moveAction } from '../trips/moveActions';
import { applyClaimMove } from './applyClaimMove';
import { damageActions } from './damageMarks';
import { fileClaim } from './fileClaim';

/** One row of the claim table, made by whichever party calls. `check` may undo it. */
const claimAction = <Input extends { claimId: string }>(
  name: ClaimMoveName,
  input: Record<keyof Input, Joi.Schema>,
  check?: (
    work: Work,
    user: User,
    claim: Claim,
    given: Input,
  ) => Promise<unknown>,
) => ({
  access: 'account' as const,
  input,
  run: ({ once, user }: UserCall, given: Input) =>
    once(async work => {
      const claim = await work.need('claims', given.claimId);
      const details = given as Input & ClaimDetailsOf<ClaimMoveName>;
      await applyClaimMove(work, claim, name, partyOf(claim, user.id), details);
      await check?.(work, user, claim, given);
    }),
});

const payingAction = (name: 'accept' | 'pay') =>
  claimAction<InputOf<'claim.pay'>>(
    name,
    { claimId: idField, amount: amountField, cardId: lineField },
    (work, user, claim, { amount, cardId }) => {
      refuseIf(amount !== claim.amount && 'claimChanged');
      cardOf(user, cardId);
      return spendRate(work, 'payment', user.id);
    },
  );

export const claimsActions: Actions<keyof ClaimsCalls> = {
  ...damageActions,
  'trip.acceptCheckOut': moveAction('acceptCheckOut', {}),
  'claim.file': {
    access: 'member',
    input: { bookingId: idField, ...claimFields },
    run: ({ once, user }, input) =>
      once(async work => {
        await spendRate(work, 'claim', user.id);
        return fileClaim(work, user.id, input);
      }),
  },
  'claim.accept': payingAction('accept'),
  'claim.pay': payingAction('pay'),
  'claim.contest': claimAction<InputOf<'claim.contest'>>(
    'contest',
    { claimId: idField, ...contestFields },
    (work, user, { bookingId }, { photoUrls }) =>
      ownPhotos(work, photoUrls, {
        ownerId: user.id,
        purpose: 'claim',
        bookingId,
      }),
  ),
  'claim.withdraw': claimAction('withdraw', { claimId: idField }),
  'claim.waive': claimAction('waive', { claimId: idField }),
};

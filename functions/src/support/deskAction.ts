import { uniq } from 'es-toolkit';
import type Joi from 'joi';
import type { DeskActionName, DeskInputs } from '@domain/api/support';
import type { LogSubject } from '@domain/records/support';
import { reasonFields } from '@domain/schemas/support';
import { refuseIf, type UserCall } from '../core/action';
import type { Work } from '../core/run';
import { withoutDetails } from './personalDetails';

/** The record that an action is about, and everyone with a stake in it. */
export type Matter<About> = {
  about: About;
  subject: LogSubject;
  partyIds: string[];
  currency?: string;
  hiddenFrom?: string;
};

type Given<Name extends DeskActionName> = DeskInputs[Name] & {
  reason: string;
  amount?: number;
};

type DeskRow<Name extends DeskActionName, About> = {
  input: Record<keyof DeskInputs[Name], Joi.Schema>;
  find(work: Work, input: Given<Name>): Promise<Matter<About>>;
  /** Has the effect, and tells those whom it touches. */
  act(work: Work, about: About, input: Given<Name>): Promise<unknown>;
  afterwards?(call: UserCall, input: Given<Name>): Promise<unknown>;
};

/** Every desk action needs a reason, is logged, and is not for its own parties. */
export const deskAction = <Name extends DeskActionName, About>(
  action: Name,
  row: DeskRow<Name, About>,
) => ({
  access: 'support' as const,
  input: { ...row.input, ...reasonFields },
  async run(call: UserCall, input: Given<Name>) {
    const { reason, amount } = input;
    await call.once(async work => {
      const {
        about,
        subject,
        partyIds,
        currency,
        hiddenFrom = '',
      } = await row.find(work, input);
      refuseIf(partyIds.includes(call.user.id) && 'ownCase');
      const masked = await withoutDetails(work, reason, [
        ...partyIds,
        call.user.id,
      ]);
      refuseIf(masked !== reason && 'reasonNamesPerson');
      await row.act(work, about, input);
      work.set('deskLog', {
        id: call.key,
        at: work.now,
        actorId: call.user.id,
        action,
        subject,
        partyIds: uniq(partyIds),
        hiddenFrom,
        money: amount && currency ? { amount, currency } : null,
        reason,
      });
    });
    await row.afterwards?.(call, input);
  },
});

import type { RefusalCode } from '../api';
import type { NoticeKind } from '../notices';
import { policy } from '../policy';
import type { Claim, ClaimEventKind, ClaimStage } from '../records/claims';
import type { Actor, Party } from '../records/trips';

/** One row of the claim state table. */
export type ClaimMove<Details = void> = {
  from: ClaimStage[];
  by: Actor;
  /** Makes the move a timer, which happens then and no sooner. */
  dueAt?(claim: Claim): number;
  guard?(claim: Claim, now: number): RefusalCode | null;
  to: ClaimStage;
  change?(details: Details, claim: Claim, now: number): Partial<Claim>;
  /** Its line of the trip record, unless its payment's own lines say it all. */
  event?: ClaimEventKind;
  tell?: Partial<Record<Party, NoticeKind>>;
};

type Reason = { note: string };

const move = <Details = void>(row: ClaimMove<Details>) => row;

export const answerDeadline = ({ createdAt }: Pick<Claim, 'createdAt'>) =>
  createdAt + policy.answerClaimWithin;

const collectionDeadline = ({ declinedAt }: Pick<Claim, 'declinedAt'>) =>
  (declinedAt ?? Infinity) + policy.collectClaimWithin;

const inTimeToAnswer = (claim: Claim, now: number) =>
  now <= answerDeadline(claim) ? null : 'tooLate';
const onlyLate = ({ type }: Claim) => (type === 'late' ? null : 'notAllowed');
const onlyFiled = ({ type }: Claim) => (type === 'late' ? 'notAllowed' : null);

const withCard = ({ cardId }: { cardId: string }) => ({ cardId });
const withReason = ({ note }: Reason) => ({ supportReason: note });

const owed: ClaimStage[] = ['collecting', 'cardDeclined', 'uncollected'];
const unsettled: ClaimStage[] = ['awaitingRenter', 'withSupport', ...owed];
const waivable: ClaimStage[] = ['accruing', ...owed, 'paid'];

export const claimTable = {
  accept: move<{ cardId: string }>({
    from: ['awaitingRenter'],
    by: 'renter',
    guard: inTimeToAnswer,
    to: 'collecting',
    change: withCard,
    event: 'claimAccepted',
    tell: { host: 'claimAccepted' },
  }),
  contest: move<{ note: string; photoUrls: string[] }>({
    from: ['awaitingRenter'],
    by: 'renter',
    guard: inTimeToAnswer,
    to: 'withSupport',
    change: ({ note, photoUrls }) => ({
      renterNote: note,
      renterPhotoUrls: photoUrls,
    }),
    event: 'claimContested',
    tell: { host: 'claimContested' },
  }),
  goUnanswered: move({
    from: ['awaitingRenter'],
    by: 'system',
    dueAt: claim => answerDeadline(claim) + 1,
    to: 'withSupport',
    event: 'claimUnanswered',
    tell: { renter: 'claimUnanswered', host: 'claimUnanswered' },
  }),
  uphold: move<Reason & { amount: number }>({
    from: ['withSupport'],
    by: 'support',
    to: 'collecting',
    change: ({ amount, note }) => ({ amount, supportReason: note }),
    event: 'claimUpheld',
    tell: { renter: 'claimUpheld', host: 'claimUpheld' },
  }),
  reject: move<Reason>({
    from: unsettled,
    by: 'support',
    guard: onlyFiled,
    to: 'rejected',
    change: withReason,
    event: 'claimRejected',
    tell: { renter: 'claimRejected', host: 'claimRejected' },
  }),
  withdraw: move({
    from: unsettled,
    by: 'host',
    guard: onlyFiled,
    to: 'withdrawn',
    event: 'claimWithdrawn',
    tell: { renter: 'claimWithdrawn' },
  }),
  waive: move({
    from: waivable,
    by: 'host',
    guard: onlyLate,
    to: 'waived',
    event: 'claimWaived',
    tell: { renter: 'hostWaivedLateness' },
  }),
  waiveAsSupport: move<Reason>({
    from: waivable,
    by: 'support',
    guard: onlyLate,
    to: 'waived',
    change: withReason,
    event: 'claimWaived',
    tell: { renter: 'supportWaivedLateness', host: 'supportWaivedLateness' },
  }),
  collect: move({
    from: ['collecting'],
    by: 'system',
    to: 'paid',
    tell: { renter: 'claimCharged', host: 'claimPaid' },
  }),
  declineCard: move({
    from: ['collecting'],
    by: 'system',
    to: 'cardDeclined',
    // Trying another card does not restart the days that the payout waits.
    change(_, claim, now) {
      const declinedAt = claim.declinedAt ?? now;
      return { declinedAt, dueAt: collectionDeadline({ declinedAt }) };
    },
    event: 'claimCardDeclined',
    tell: { renter: 'claimCardDeclined', host: 'claimNotPaidYet' },
  }),
  pay: move<{ cardId: string }>({
    from: ['cardDeclined', 'uncollected'],
    by: 'renter',
    to: 'collecting',
    change: withCard,
  }),
  giveUp: move({
    from: ['cardDeclined'],
    by: 'system',
    dueAt: collectionDeadline,
    to: 'uncollected',
    event: 'claimUncollected',
    tell: { renter: 'claimStillOwed', host: 'claimUncollected' },
  }),
  /** A card declines a claim that had been given up. */
  declineOldDebt: move({
    from: ['collecting'],
    by: 'system',
    to: 'uncollected',
    event: 'claimCardDeclined',
    tell: { renter: 'claimCardDeclined' },
  }),
};

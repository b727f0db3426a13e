import type { Work } from '../core/run';

/** Writes the two documents that every account has. */
export function createUser(
  work: Work,
  id: string,
  email: string | null,
  locale: string,
) {
  const shared = { id, displayName: '', avatarUrl: null, createdAt: work.now };
  work.set('users', {
    ...shared,
    email,
    phone: '',
    licence: null,
    cards: [],
    isHost: false,
    isSupport: false,
    suspended: false,
    payoutAccountId: null,
    payoutStatus: 'none',
    unpaidClaimIds: [],
    termsAcceptedAt: null,
    locale,
    noticeSettings: { pushTrips: true, pushMessages: true, mailUrgent: true },
    blockedIds: [],
    draftId: null,
  });
  work.set('profiles', {
    ...shared,
    ratingAvg: 0,
    ratingCount: 0,
    ratingSum: 0,
    tripsRented: 0,
    tripsHosted: 0,
    hostCancellations: 0,
    deleted: false,
  });
}

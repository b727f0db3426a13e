import { pick } from 'es-toolkit';

const by = ['support'];
const reason = 'We looked into it.';

const ruling = subject => ({
  by,
  input: async market => ({ ...(await subject(market)), reason }),
});

const undoing = (action, subject) =>
  ruling(async market => {
    await market.support.call(action, { ...subject(market), reason });
    return subject(market);
  });

async function licence({ world }) {
  const { id } = await world.person({ licence: { status: 'pending' } });
  const holder = await world.db.need('users', id);
  return {
    userId: id,
    shown: pick(holder.licence, ['number', 'country', 'expiry', 'photoUrl']),
  };
}

const user = () => ({ userId: 'bystander' });
const listing = ({ car }) => ({ vehicleId: car.id });
const review = market => ({ reviewId: market.review.id });

export const deskCalls = {
  'desk.counts': { by, input: () => ({}) },
  'desk.lookUp': { by, input: ({ renter }) => ({ text: renter.email }) },
  'desk.verifyLicence': ruling(licence),
  'desk.rejectLicence': ruling(licence),
  'desk.suspendUser': ruling(user),
  'desk.reinstateUser': undoing('desk.suspendUser', user),
  'desk.hideListing': ruling(listing),
  'desk.restoreListing': undoing('desk.hideListing', listing),
  'desk.hideReview': ruling(review),
  'desk.restoreReview': undoing('desk.hideReview', review),
  'desk.refund': ruling(({ returned }) => ({
    bookingId: returned.id,
    amount: 500,
  })),
  'desk.cancelTrip': ruling(({ ahead }) => ({ bookingId: ahead.id })),
  'desk.endTrip': ruling(({ active }) => ({ bookingId: active.id })),
  'desk.upholdClaim': ruling(async ({ renter, claim: { id: claimId } }) => {
    await renter.call('claim.contest', { claimId, note: 'No.', photoUrls: [] });
    return { claimId, amount: 500 };
  }),
  'desk.rejectClaim': ruling(({ claim }) => ({ claimId: claim.id })),
  'desk.closeCase': ruling(({ renter }) =>
    renter.call('support.ask', { bookingId: null, text: 'Hello?' }),
  ),
  'desk.retryJob': ruling(async ({ world, renter }) => {
    await world.control({ push: 'down' });
    await renter.call('installation.register', { token: 'phone' });
    await world.control({ push: 'up' });
    return { jobId: 'syncInstallation_phone' };
  }),
  'desk.retryPayout': ruling(async ({ world }) => ({
    payoutId: (await world.all('payouts'))[0].id,
  })),
};

export const erasure = {
  refusals: {
    tripActive: 'Your trip in the {{car}} is under way. Check out first.',
    tripActive_host: 'Your {{car}} is out on a trip. Wait until it is back.',
    payoutPending:
      'We still owe you {{amount}}. Wait until that payout is made.',
    deletionChanged:
      'Your trips or their refunds have changed, so nothing was deleted. Look at them again.',
  },
  problems: {},
  title: 'Delete account',
  blocked: {
    title: 'You cannot delete it yet',
    text: 'Nobody should be left without their car or their money. Come back when this is over.',
    openTrip: 'Open the trip',
    openPayouts: 'See payouts',
  },
  lead: 'This is for good. You can join again later, but with no trips, reviews or cars.',
  trips: {
    title: 'Trips that will be cancelled',
    renter: 'You get back {{refund}} of {{total}}',
    started: 'It has started, so none of the {{total}} comes back',
    host: 'Your renter gets back {{refund}}',
  },
  claims: {
    renter:
      'A claim of {{amount}} against you is not settled. Deleting does not end it.',
    host: 'You give up a claim of {{amount}} that has not been paid.',
  },
  effects: {
    title: 'What happens',
    erased: {
      title: 'Erased now',
      text: 'Your profile, sign-in, cars, addresses, photos, favourites, and all that you wrote.',
    },
    held: {
      title: 'Kept while a claim is possible',
      text: 'A host can claim for 24 hours after a trip. Until then, and until any claim is closed, we keep that trip’s evidence. We also keep your details, licence and card, where no other user sees them. We tell you of a claim by e-mail.',
    },
    kept: {
      title: 'What others keep',
      text: 'Their own trips, ratings and amounts, where you appear as “Deleted user”.',
    },
    barred: {
      title: 'A suspension or a debt stays',
      text: 'If you leave with either, we keep a code that recognises your licence.',
    },
  },
  delete: 'Delete my account',
  confirm: {
    title: 'Delete your account for good?',
    text: 'This cannot be undone.',
    trips_one: '{{count}} trip will be cancelled. This cannot be undone.',
    trips_other: '{{count}} trips will be cancelled. This cannot be undone.',
    action: 'Delete for good',
    keep: 'Keep my account',
  },
  addressErased: 'The address was erased with its owner’s account.',
  done: 'Your account is deleted.',
};

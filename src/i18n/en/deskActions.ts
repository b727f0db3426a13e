export const deskActionWords = {
  reason: {
    label: 'Reason',
    answer: 'Your answer',
    hint: 'Kept in the log for good, so leave out names and contact details.',
    amount: 'Amount ({{currency}})',
  },
  actions: {
    verifyLicence: {
      open: 'Verify',
      confirm: 'Verify licence',
      effect: 'They are told, and can then check in to their trips.',
      done: 'Licence verified',
    },
    rejectLicence: {
      open: 'Reject',
      confirm: 'Reject licence',
      effect:
        'They read your reason and can send it again. Until then they cannot book or check in.',
      done: 'Licence rejected',
    },
    suspendUser: {
      open: 'Suspend {{name}}',
      confirm: 'Suspend this user',
      effect:
        'They read your reason. Their cars leave search, and they cannot book or check in, but can finish a trip under way. Booked trips stay unless you cancel them.',
      done: 'User suspended',
    },
    reinstateUser: {
      open: 'Reinstate {{name}}',
      confirm: 'Reinstate this user',
      effect:
        'They read your reason and can book again. The cars that were in search return to it.',
      done: 'User reinstated',
    },
    hideListing: {
      open: 'Hide listing',
      confirm: 'Hide this listing',
      effect:
        'It leaves search and keeps its bookings. The host reads your reason and cannot undo this.',
      done: 'Listing hidden',
    },
    restoreListing: {
      open: 'Restore listing',
      confirm: 'Restore this listing',
      effect: 'It goes back to how the host had it. They read your reason.',
      done: 'Listing restored',
    },
    hideReview: {
      open: 'Hide review',
      confirm: 'Hide this review',
      effect:
        'It stops showing and counts in no rating. Both sides read your reason.',
      done: 'Review hidden',
    },
    restoreReview: {
      open: 'Restore review',
      confirm: 'Restore this review',
      effect: 'It shows and counts again. Both sides read your reason.',
      done: 'Review restored',
    },
    refund: {
      open: 'Refund',
      confirm: 'Refund the renter',
      effect:
        'Up to {{amount}} can go back. The host’s earnings fall with it, and it cannot be undone. Both sides read your reason.',
      done: 'Refund granted',
    },
    cancelTrip: {
      open: 'Cancel trip',
      confirm: 'Cancel this trip',
      effect:
        'The renter gets all {{amount}} back and the host earns nothing. Both read your reason.',
      done: 'Trip cancelled',
    },
    endTrip: {
      open: 'End trip',
      confirm: 'End this trip',
      effect:
        'It ends now, with no check-out photos, and the renter can no longer lock or unlock the car. Nothing is refunded. Both sides read your reason.',
      done: 'Trip ended',
    },
    upholdClaim: {
      open: 'Uphold',
      confirm: 'Uphold claim',
      effect:
        'The renter is charged now. Keep the {{amount}} claimed, or enter less to reduce it. Both sides read your reason.',
      done: 'Claim upheld',
    },
    rejectClaim: {
      open: 'Reject',
      confirm: 'Reject claim',
      effect:
        'The renter pays none of the {{amount}}. Both sides read your reason.',
      done: 'Claim dropped',
    },
    waiveClaim: {
      open: 'Waive late charge',
      confirm: 'Waive this charge',
      effect:
        'All {{amount}} is waived, and refunded if it was paid. Later hours on this trip cost nothing either. Both sides read your reason.',
      done: 'Late charge waived',
    },
    closeCase: {
      open: 'Answer and close',
      confirm: 'Send answer',
      effect: 'Whoever wrote to us reads your answer, and the case closes.',
      done: 'Case answered',
    },
    closeTripCase: {
      open: 'Answer and close',
      confirm: 'Send answer',
      effect:
        'Both sides read your answer. The case then stops holding the payout and any late charge, so first refund, waive or end the trip if you mean to.',
      done: 'Case answered',
    },
    retryJob: {
      open: 'Retry now',
      confirm: 'Retry this work',
      effect:
        'It is tried again at once, and leaves the list if it works. No money moves twice.',
      done: 'Work retried',
    },
    retryPayout: {
      open: 'Retry now',
      confirm: 'Retry this payout',
      effect:
        'It is sent again at once if the host’s payout account is active. They are told when it is paid.',
      done: 'Payout retried',
    },
    barLicence: {
      done: 'Suspended for the licence of a suspended or owing account',
    },
    grantSupport: { done: 'Support role granted' },
    revokeSupport: { done: 'Support role revoked' },
  },
};

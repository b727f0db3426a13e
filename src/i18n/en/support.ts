import { deskWords } from './desk';
import { deskActionWords } from './deskActions';

export const support = {
  ...deskWords,
  ...deskActionWords,
  refusals: {
    ownCase: 'You are part of this, so a colleague must decide it.',
    alreadyDone: 'This has already been dealt with.',
    licenceChanged:
      'The licence was edited since you opened it. Close this and check it again.',
    reasonNamesPerson:
      'Leave out names, e-mail addresses, and phone and licence numbers. This text is kept for good.',
    alreadyReported:
      'You have already reported this. Support will answer you in Help.',
    reportsSelf:
      'This is your own, so you cannot report it. Ask support instead.',
    chargeUnderWay:
      'A charge on this trip is still going through. Refund once it has.',
    noMatch:
      'Nothing matches. Enter a whole e-mail address, user id or trip reference.',
  },
  problems: { 'money.overMost': 'That is more than the amount named above.' },
  help: {
    title: 'Help',
    yours: 'Your requests',
    common: 'Common questions',
    otherWays: 'Other ways to reach us',
    mail: 'E-mail us',
    noMailApp: 'This phone has no mail app set up.',
    emergency:
      'If anyone is hurt or in danger, call the emergency services first.',
  },
  questions: {
    cancel: {
      ask: 'Can I cancel a trip?',
      answer:
        'Yes, until it starts. More than {{refundHours}} h before, you get everything back; after that, half. If the host cancels, you always get everything back.',
    },
    unlock: {
      ask: 'What if the car will not open?',
      answer:
        'Try again, then message the host. After {{failures}} failed unlocks you can cancel for a full refund, until {{exitHours}} h after the start. If a lockbox will not open, say so on your trip within {{lockoutMinutes}} min of check-in, and we alert the host and support.',
    },
    late: {
      ask: 'What if I am running late?',
      answer:
        'Extend the trip before it ends, at the usual rates, if the car is free. Otherwise each started hour costs {{lateRate}} times the hourly price. The host or support can waive that.',
    },
    claim: {
      ask: 'Can I be charged for damage?',
      answer:
        'The host has {{claimHours}} h after check-out to claim, with photos. You have {{answerHours}} h to accept or contest. Nothing is charged unless you accept or support upholds the claim.',
    },
    licence: {
      ask: 'Can I book before my licence is verified?',
      answer:
        'Yes. It must be verified before you check in, which opens {{checkInMinutes}} min before the start. We check the licences with the soonest trips first.',
    },
    payout: {
      ask: 'When are hosts paid?',
      answer:
        '{{payoutDays}} days after the trip, unless a claim or a support case is open. You get the subtotal and any delivery fee, less {{hostFee}}%.',
    },
  },
  ask: {
    title: 'Ask support',
    intro:
      'A person reads every question. We notify you of the answer, and keep it in Help.',
    introTrip:
      'Support can see this trip’s photos, messages and payments. We notify you of the answer, and keep it in Help.',
    label: 'How can we help?',
    hint: 'We know who you are, so leave out names and contact details.',
    send: 'Send question',
    sent: 'Sent to support',
  },
  cases: {
    title: 'Case',
    question: 'Question',
    report: 'Report',
    lockedOut: 'Locked out',
    overdue: 'Car not returned',
    noShow: 'Trip never started',
    chargeFailed: 'Extension not paid',
    why: {
      lockedOut: 'The lockbox would not open after check-in.',
      overdue: 'The car was still out long after the trip’s end.',
      noShow:
        'The trip ended with no check-in, perhaps through no fault of the renter’s. Support decides on a refund.',
      chargeFailed:
        'The trip was extended, but the card then refused the charge.',
    },
    open: 'Waiting for support',
    answered: 'Answered',
    closed: 'Closed',
    answer: 'Support’s answer',
  },
  report: {
    titles: {
      listing: 'Report a listing',
      review: 'Report a review',
      message: 'Report a message',
      user: 'Report a person',
    },
    about: {
      listing: 'Reported listing',
      review: 'Reported review',
      message: 'Reported message',
      user: 'Reported person',
    },
    intro: 'Only support reads this. We do not say who reported.',
    why: 'What is wrong?',
    chooseReason: 'Choose a reason.',
    reasons: {
      unsafe: 'Unsafe or illegal',
      abusive: 'Abusive or hateful',
      misleading: 'False or misleading',
      scam: 'A scam or spam',
      private: 'Shares private details',
      other: 'Something else',
    },
    details: 'What happened?',
    detailsOptional: 'What happened? (optional)',
    send: 'Send report',
    sent: 'Thank you for telling us',
    sentHint:
      'Support will look into it. We notify you of the outcome, and keep it in Help.',
  },
};

export const nextSteps = {
  awaitAnswer: {
    title: 'Waiting for the host',
    text: 'They have until {{time}} to answer. {{amount}} is held on your card, and charged only if they accept.',
  },
  mendLicence: {
    title: 'Your licence blocks check-in',
    text: '{{obstacle}} Send a valid one before the start.',
  },
  awaitLicence: {
    title: 'Your licence is being checked',
    text: 'You get the address and can check in once it is verified. We will tell you when.',
  },
  awaitPayment: {
    title: 'Your payment is going through',
    text: 'Check-in opens here as soon as your bank confirms it.',
  },
  awaitCar: {
    title: 'The car is not back yet',
    text: 'Check-in opens when the trip before yours ends. If that is after {{time}}, you may cancel for free.',
  },
  awaitCheckIn: {
    title: 'You are all set',
    text: 'Check-in opens {{time}}, here in the app.',
  },
  checkIn: {
    title: 'Check-in is open',
    text: 'At the car, take four photos and it is yours. Check-in closes {{time}}.',
  },
  retryCheckIn: {
    title: 'The car did not open',
    text: 'Your photos are kept. Try again or message the host. Check-in closes {{time}}.',
  },
  drive: {
    title: 'Your trip is under way',
    text: 'Check out by {{time}}. After that, each started hour costs {{amount}}.',
  },
  returnNow: {
    title: 'You are late: {{amount}} so far',
    text: 'The charge rises again {{time}}. Check out, or extend if the car is free.',
  },
  returnUncharged: {
    title: 'You are late',
    text: 'The late charge was waived. Please check out as soon as you can.',
  },
  lockedOut: {
    title: 'The host and support are alerted',
    text: 'The host’s payout and any late charge are on hold until this is settled.',
  },
  awaitHostReview: {
    title: 'The car is returned',
    text: 'The host has until {{time}} to check it. No damage or fuel claim is charged unless you or support agree to it.',
  },
  paid: {
    title: 'This trip is complete',
    text: 'You paid {{amount}} in all.',
  },
  refundOwed: {
    title: '{{reason}}',
    text: 'We are sending {{amount}} back to your card.',
  },
  refunded: {
    title: '{{reason}}',
    text: '{{amount}} was refunded to your card.',
  },
  notCharged: {
    title: '{{reason}}',
    text: 'You were not charged.',
  },
  notRefunded: {
    title: '{{reason}}',
    text: 'The {{amount}} is not refunded. Ask support if something went wrong.',
  },
  answer: {
    title: 'A request is waiting for you',
    text: 'Answer by {{time}}. You would earn {{amount}}.',
  },
  prepareCar: {
    title: 'Have the car ready',
    text: 'The renter can check in from {{time}}. You earn {{amount}}.',
  },
  deliverCar: {
    title: 'Deliver the car',
    text: 'The renter can check in at their address from {{time}}. You earn {{amount}}.',
  },
  chaseCar: {
    title: 'The car is still on another trip',
    text: 'If it is not back by {{time}}, this renter may leave with a full refund.',
  },
  awaitRenter: {
    title: 'Waiting for check-in',
    text: 'The renter has until {{time}} to check in. You need not be there.',
  },
  helpRenterIn: {
    title: 'The renter cannot get in',
    text: 'Help them now. If the car stays shut, the trip may be refunded in full.',
  },
  awaitReturn: {
    title: 'The trip is under way',
    text: 'The car is due back {{time}}. After that, each started hour earns you {{amount}}.',
  },
  renterLate: {
    title: 'The renter is late: {{amount}} so far',
    text: 'The charge goes to you, and rises again {{time}}.',
  },
  lateWaived: {
    title: 'The renter is late',
    text: 'The late charge was waived. Support steps in after 24 h.',
  },
  reviewReturn: {
    title: 'Check the returned car',
    text: 'Compare the photos, then accept or file a claim by {{time}}.',
  },
  earned: {
    title: 'This trip is complete',
    text: 'You earned {{amount}} in all.',
  },
  earnedAnyway: {
    title: '{{reason}}',
    text: 'You still earn {{amount}}.',
  },
  notEarned: {
    title: '{{reason}}',
    text: 'The renter pays nothing, and the trip earns nothing.',
  },
  checkInMissed: {
    title: 'Check-in has closed',
    text: 'The trip ended {{time}} with no check-in. Its outcome will show here shortly.',
  },
  claimOpen: {
    title: 'A claim is open',
    text: 'The claim shows the amount, whose turn it is and by when.',
  },
};

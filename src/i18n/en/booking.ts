export const booking = {
  refusals: {
    cardNeeded:
      'This is your only card, and a trip still needs one. Add another card first.',
    cardNeeded_claim:
      'This is your only card, and a claim is not settled yet. Add another card first.',
    cardNeeded_claimWindow:
      'This is your only card, and your host may check the car until {{time}}. Add another card, or remove it after that.',
    timeSkipped:
      'That time does not exist on this day, because the clocks go forward. Try {{time}}.',
    endsBeforeStart:
      'That would end before it starts. Choose a later time, or a later day first.',
  },
  problems: {
    'card.number': 'That is not a card number. Check each digit.',
    'card.expiry': 'Enter the month and year, as MM/YY.',
    'card.expired': 'This card has expired.',
    'card.cvc': 'Enter the {#size} digits on the card.',
  },
  cards: {
    name: '{{brand}} ending {{last4}}',
    expires: 'Expires {{date}}',
    expired: 'Expired {{date}}',
    payWith: 'Pay with',
    add: 'Add a card',
    save: 'Save card',
    number: 'Card number',
    expiry: 'Expiry',
    expiryForm: 'MM/YY',
    cvc: 'Security code',
    privacy:
      'The number goes straight to our card processor. Kerbkey never stores it.',
  },
  span: { timeOf: '{{edge}} time', length: 'Length' },
  day: {
    free: '{{date}}: free all day',
    partly: '{{date}}: taken {{times}}',
    full: '{{date}}: no free time',
  },
  resume: {
    unpaid: 'Finish your booking',
    interrupted: 'Check your payment',
    booked: 'Your booking went through',
    dismiss: 'Dismiss this reminder',
  },
};

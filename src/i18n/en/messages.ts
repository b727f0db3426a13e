export const messages = {
  refusals: {},
  problems: { 'review.unrated': 'Choose from 1 to 5 stars.' },
  review: {
    title: 'Review your trip',
    section: 'Reviews',
    prompt: { renter: 'How was the car?', host: 'How was your renter?' },
    deadline: 'You can leave a review until {{time}}.',
    write: 'Write a review',
    question: {
      renter: 'How was the {{car}}?',
      host: 'How was {{name}} as a renter?',
    },
    rating: 'Your rating',
    verdicts: {
      none: 'Tap a star',
      bad: 'Bad',
      poor: 'Poor',
      fine: 'All right',
      good: 'Good',
      great: 'Excellent',
    },
    comment: 'Comment (optional)',
    placeholder: {
      renter: 'What should the next renter know?',
      host: 'What should the next host know?',
    },
    blind:
      'Your review stays hidden until you have both written one, or 10 days pass ({{time}}). It cannot be changed once sent.',
    send: 'Send review',
    notNow: 'Not now',
    sealed: 'Hidden until you have both written one, or until {{time}}.',
    hidden: 'Support has hidden this review. It counts in no rating.',
    sent: {
      title: 'Review sent',
      text: 'Thank you. Reviews help everyone choose well.',
    },
    closed: {
      title: 'Reviews have closed',
      text: 'A trip can be reviewed for 10 days after check-out.',
    },
    notOpen: {
      title: 'Nothing to review yet',
      text: 'The renter and the host can review a trip after check-out.',
    },
  },
};

export const messages = {
  refusals: {},
  problems: { 'review.unrated': 'Choose from 1 to 5 stars.' },
  justNow: 'Now',
  unread_one: '{{shown}} unread',
  unread_other: '{{shown}} unread',
  // In the order that the tab shows them, for voice control.
  unreadTab: 'Unread: {{shown}}, Messages',
  threads: {
    none: 'No conversations yet',
    noneHint: {
      renter: 'Book a car, and you can message its host here.',
      host: 'When someone books one of your cars, you can message them here.',
    },
    wayOn: { renter: 'Find a car', host: 'See your cars' },
    silent: 'No messages yet',
    own: 'You: {{text}}',
    unsent: 'Not sent: {{text}}',
  },
  thread: {
    openTrip: 'Opens the trip',
    firstWords:
      'Messages stay with the trip, so what you agree here is on record.',
    today: 'Today',
    yesterday: 'Yesterday',
    message: 'Message',
    placeholder: 'Write a message',
    send: 'Send',
    tooLong_one: '{{count}} character too long. The limit is {{most}}.',
    tooLong_other: '{{count}} characters too long. The limit is {{most}}.',
    progress: {
      sending: 'Sending…',
      failed: 'Not sent',
      refused: 'Not sent. You cannot message this person at the moment.',
    },
    discard: 'Delete',
    reveal: 'Show the hidden words',
    report: 'Report this message',
    deleted:
      'This person has deleted their account, so they cannot get messages.',
    suspended:
      'Your account is suspended, so you cannot write here. Ask support.',
    blocked: 'You blocked {{name}}',
    blockedHint: 'Neither of you can write here. Unblock them on their page.',
    muted:
      'You have sent a lot of messages in a short time. You can send more in {{wait}}.',
  },
  inbox: {
    title: 'Notifications',
    channel: 'Trips and messages',
    unread: 'Unread',
    readAll: 'Mark all read',
    none: 'Nothing new',
    noneHint: 'News of your trips, messages and money will appear here.',
    choose: 'Choose how you are told',
  },
  permission: {
    granted: 'This phone allows Kerbkey’s notifications.',
    unasked: {
      title: 'Notifications are not on yet',
      text: 'Hear at once about bookings, messages and return times.',
      mend: 'Turn on notifications',
    },
    denied: {
      title: 'Notifications are off on this phone',
      text: 'You will only see news when you open Kerbkey.',
      mend: 'Open settings',
    },
  },
  settings: {
    title: 'Notification settings',
    phone: 'On your phone',
    mail: 'By e-mail',
    pushTrips: {
      title: 'Trips and account',
      detail: 'Bookings, reminders, money and reviews',
    },
    pushMessages: {
      title: 'Messages',
      detail: 'When a host or renter writes to you',
    },
    mailUrgent: {
      title: 'Urgent news',
      detail: 'Requests, cancellations and deadlines',
    },
    mailTo: 'Sent to {{email}}',
    noMail: 'Your account has no e-mail address, so none is sent.',
    always:
      'Whatever you choose, everything still appears in the app, for both renting and hosting.',
  },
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
      text: 'A trip can be reviewed in the 10 days after the car is returned.',
    },
    subjectLeft: {
      title: 'Reviews have closed',
      text: 'The other person has deleted their account.',
    },
    notOpen: {
      title: 'Nothing to review yet',
      text: 'The renter and the host can review a trip after check-out.',
    },
  },
};

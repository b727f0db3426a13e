export const support = {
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
    noMatch:
      'Nothing matches. Enter a whole e-mail address, user id or trip reference.',
  },
  problems: {},
};

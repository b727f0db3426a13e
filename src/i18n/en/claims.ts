import { evidenceWords } from './evidence';

export const claims = {
  ...evidenceWords,
  refusals: {
    claimChanged: 'This claim has changed since you opened it.',
    claimExists: 'This trip already has a claim of that type.',
    moreThanClaimed: 'That is more than the {{amount}} that the host claimed.',
    lateClaimIsWhole: 'A late charge either stands or is waived in full.',
    tooManyMarks: 'A car can have {{most}} marks. Mark one as repaired first.',
  },
  problems: {},

  types: {
    damage: 'Damage',
    fuel: 'Fuel',
    late: 'Late return',
  },
  titles: {
    any: 'Claim',
    damage: 'Damage claim',
    fuel: 'Fuel claim',
    late: 'Late charge',
  },
  stages: {
    accruing: 'Not charged yet',
    awaitingRenter: 'Awaiting answer',
    withSupport: 'With support',
    collecting: 'Charging',
    cardDeclined: 'Card declined',
    paid: 'Paid',
    withdrawn: 'Withdrawn',
    waived: 'Waived',
    rejected: 'Rejected',
    uncollected: 'Unpaid',
  },
  stageUntil: '{{stage}} · due {{time}}',
  summary: {
    host: 'From the host',
    renter: 'From the renter',
    support: 'Support’s decision',
    photo: '{{from}}: photo {{number}}',
    reduced: 'Reduced by support from {{amount}}.',
  },
  late: {
    due: 'Due back',
    back: 'Returned',
    hours: 'Late hours started',
    carried: 'Of those, before an extension',
    rate: 'Each late hour',
  },
  next: {
    renter: {
      accruing:
        'The charge grows with each hour started, and is taken when you check out.',
      onHold:
        'Nothing is charged until support has settled your report that you could not get in.',
      awaitingRenter:
        'Accept or contest by {{time}}. Nothing has been charged. If you do not answer, support decides.',
      withSupport:
        'Support is weighing the evidence. You pay nothing unless they uphold the claim, and never more than {{amount}}.',
      collecting:
        'We are charging {{amount}} to your card, and will tell you when it is done.',
      cardDeclined:
        'We could not charge your card. Pay {{amount}} with another one; you cannot book until you do.',
      uncollected: 'You still owe {{amount}}. Pay it to book again.',
      paid: 'You paid {{amount}}. This is settled.',
      withdrawn: 'The host withdrew this claim. You pay nothing.',
      waived: 'This charge was waived. You pay nothing.',
      rejected: 'Support rejected this claim. You pay nothing.',
      refunding: 'We are sending {{amount}} back to your card.',
      refunded:
        'We sent {{amount}} back to your card. Your bank may take a few days to show it.',
    },
    host: {
      accruing:
        'The charge grows with each hour started, and is taken at check-out. All of it goes to you.',
      onHold:
        'The renter reported that they could not get in, so this waits for support.',
      awaitingRenter:
        'The renter has until {{time}} to accept or contest; after that, support decides. This trip’s payout waits meanwhile.',
      withSupport:
        'Support will uphold, reduce or reject your claim, and say why. This trip’s payout waits meanwhile.',
      collecting: 'We are charging {{amount}} to the renter’s card.',
      cardDeclined:
        'We have asked the renter for another card. This trip’s payout waits until {{time}} at the latest.',
      uncollected:
        'We could not collect this, and it no longer holds your payout. If the renter pays later, all of it goes to you.',
      paid: 'The renter paid {{amount}}. All of it joins your earnings.',
      withdrawn: 'You withdrew this claim. The renter pays nothing.',
      waived: 'This charge was waived. The renter pays nothing.',
      rejected: 'Support rejected this claim. The renter pays nothing.',
      refunding:
        'We are sending {{amount}} back to the renter, out of your earnings.',
      refunded: 'We sent {{amount}} back to the renter, out of your earnings.',
    },
  },
  file: {
    title: 'File a claim',
    by: 'Send it by {{time}}',
    terms:
      'The renter has 48 h to accept or contest. This trip’s payout waits until the claim is closed.',
    type: 'Type of claim',
    note: 'What happened?',
    amount: 'Amount',
    amountHint: 'What it costs to put right. We take no fee from it.',
    damage: {
      photos: 'Show the damage close up first, then any repair quote.',
      note: 'Once paid, this note and the first photo join the car’s known damage, which later renters see.',
    },
    fuel: {
      photos: 'Show the gauge or the receipt.',
      note: 'The renter and support read this.',
    },
    unfinished: 'Some fields above need another look.',
    send: 'Send claim',
    closed: 'Claims are closed',
  },
  photos: {
    title: 'Photos',
    optional: 'Photos (optional)',
    numbered: 'Photo {{number}}',
    remove: 'Remove photo {{number}}',
    waiting: 'Waiting for photos',
  },
  answer: {
    accept: 'Accept and pay {{amount}}',
    acceptTitle: 'Accept this claim?',
    acceptText:
      'We charge {{amount}} now, with no fee on top. You cannot contest it afterwards.',
    pay: 'Pay {{amount}}',
    settleTitle: 'Choose a card',
    settleText: 'We charge {{amount}} now, with no fee on top.',
    payNow: 'Pay {{amount}} now',
    leaveCharging: 'Tell me when it is done',
    contest: 'Contest',
    contestTitle: 'Contest this claim',
    contestText:
      'Support weighs both sides. You pay nothing unless they uphold it.',
    contestNote: 'Why do you disagree?',
    contestNoteHint: 'The host and support read this.',
    contestSend: 'Send to support',
  },
  drop: {
    withdraw: {
      open: 'Withdraw claim',
      title: 'Withdraw this claim?',
      confirm: 'Yes, withdraw',
    },
    waive: {
      open: 'Waive late charge',
      title: 'Waive the late charge?',
      confirm: 'Yes, waive',
    },
    unpaid: 'You give up {{amount}}, and the renter pays nothing.',
    accruing:
      'You give up {{amount}}, and every further late hour of this trip, however long the car stays out. You can also wait, and waive it after the return.',
    paid: 'The renter gets {{amount}} back, out of your earnings. This cannot be undone.',
    keep: 'Keep it',
  },
  help: {
    messageHost: 'Message the host',
    messageRenter: 'Message the renter',
    ask: 'Ask support',
    askToWaive: 'Ask support to waive it',
    record: 'Trip record and receipt',
  },
};

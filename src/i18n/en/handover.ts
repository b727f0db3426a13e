export const handover = {
  refusals: {},
  problems: {
    'odometer.notANumber': 'Enter the digits on the odometer, such as 42000.',
    'odometer.tooLarge':
      'That is more than any odometer shows. Check the digits.',
    'level.notAPercentage': 'Enter a whole number from 0 to 100.',
  },
  titles: {
    CheckIn: 'Check-in',
    ActiveTrip: 'Active trip',
    CheckOut: 'Check-out',
  },
  returnTo: 'Return the car to',
  checkin: {
    photos: {
      title: 'Photograph the car',
      detail: 'All four sides. They prove what was there before you.',
    },
    readings: {
      title: 'Enter the readings',
      detail: 'The odometer and the gauge, below the photos.',
    },
    submit: {
      title: 'Open the car',
      detail: 'Check the readings below. Submitting starts your trip.',
    },
    hint: 'Cannot see the dashboard? Give your best guess. You can correct it once, within 15 min of getting in.',
    button: {
      connected: 'Submit and unlock',
      lockbox: 'Submit and get the code',
    },
  },
  checkout: {
    photos: {
      title: 'Photograph the car',
      detail: 'The same four sides. They prove how you left it.',
    },
    readings: {
      title: 'Enter the readings',
      detail: 'The odometer and the gauge, below the photos.',
    },
    submit: {
      title: 'Lock and submit',
      detail: 'Update the readings below, and take all your things.',
    },
    hint: 'Change these to what the dashboard shows now, before you lock.',
    start: 'Check-out',
    button: 'Submit',
    locked: 'Locked',
    keyReturned: 'The car is locked and its key is back in the lockbox',
    lockFailed:
      'Try again, or submit anyway: the host is told that the car may be open.',
    late: 'Submitting charges {{amount}} for {{hours}} h late',
    lateHeld: '{{amount}} for {{hours}} h late is on hold with support',
  },
  photos: {
    addExtra: 'Add a close-up or the inside',
    extra: 'Extra photo {{number}}',
    remove: 'Remove extra photo {{number}}',
    missing_one: 'Take the missing photo first.',
    missing_other: 'Take the {{count}} missing photos first.',
    waiting_one:
      'Waiting for {{count}} photo to upload. Stay here and it submits by itself.',
    waiting_other:
      'Waiting for {{count}} photos to upload. Stay here and it submits by itself.',
  },
  readings: {
    title: 'Readings',
    odometer: 'Odometer',
    unit: 'Miles or kilometres',
    last: 'Last recorded: {{reading}}',
    fuel: 'Fuel level',
    charge: 'Charge level',
    gauge: 'What the gauge shows',
    full: 'Full',
  },
  doubt: {
    title: 'Is the odometer right?',
    still:
      'It still reads {{known}}, as at check-in. Change it if the car has been driven.',
    fell: 'You entered {{typed}}, which is less than the {{known}} last recorded.',
    vouch: 'Yes, submit it',
    change: 'Change it',
  },
  correction: {
    title: 'Correct the readings',
    offer: 'You gave {{readings}}. You can change that once, until {{time}}.',
    text: 'You can do this once. The host sees both the first readings and these.',
    save: 'Save correction',
    done: 'Readings corrected',
  },
  clock: {
    inTime: {
      label: 'Time left',
      due: 'Return by {{time}}',
    },
    overdue: {
      label: 'Overdue by',
      due: 'Was due {{time}}',
    },
    charge: 'Late charge: {{amount}}',
  },
  doors: {
    lock: 'Lock',
    unlock: 'Unlock',
    done: {
      lock: 'Car locked',
      unlock: 'Car unlocked',
    },
    state: {
      locked: 'The car is locked',
      unlocked: 'The car is unlocked',
      unsure: 'The car may still be unlocked',
    },
    waiting: 'Waiting for the car',
    waitingFor: 'Waiting for the car, {{seconds}} s at most',
  },
  lockbox: {
    code: 'Lockbox code',
    hint: 'The key is inside. The code is not stored on your phone.',
    stuck: 'I can’t get in',
    stuckTitle: 'The lockbox will not open?',
    stuckText:
      'We alert the host and support at once. The host’s payout and any late charge are held until it is settled.',
    alert: 'Alert the host and support',
    gotIn: 'I got in',
  },
};

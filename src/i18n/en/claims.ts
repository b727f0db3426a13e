export const claims = {
  refusals: {
    claimChanged: 'This claim has changed since you opened it.',
    claimExists: 'This trip already has a claim of that type.',
    moreThanClaimed: 'That is more than the {{amount}} that the host claimed.',
    lateClaimIsWhole: 'A late charge either stands or is waived in full.',
    tooManyMarks: 'A car can have {{most}} marks. Mark one as repaired first.',
  },
  problems: {},
  evidence: {
    title: 'Photos and readings',
    checkin: 'Check-in',
    checkout: 'Check-out',
    at: { checkin: '{{what}} at check-in', checkout: '{{what}} at check-out' },
    extra: 'Extra photo {{number}}',
    extras: 'Extra photos',
    library: 'From library',
    noneHint: 'Photos and readings appear once the renter has checked in.',
    stillOut:
      'The trip is under way. Check-out photos will appear beside these.',
    ended: 'Support ended this trip, so there is no check-out.',
    lockFailed: 'The car did not confirm its lock',
    lockFailedHint:
      'The renter tried to lock it at check-out. It may have been left open.',
  },
  readings: {
    driven: 'Distance driven',
    fuelChange: 'Fuel change',
    chargeChange: 'Charge change',
    fuel: '{{level}}% fuel',
    charge: '{{level}}% charge',
    percent: '{{level}}%',
    fell: 'The odometer reads lower at check-out, so one reading is wrong.',
    corrected:
      'The renter corrected the check-in readings to these at {{time}}.',
  },
  viewer: {
    open: 'Enlarge: {{label}}',
    openLibrary: 'Enlarge: {{label}}, from library',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    flip: 'Before or after',
  },
  damage: {
    other: 'Inside or other',
    known: 'Known damage',
    knownHint:
      'On record before this trip began, so not the renter’s to pay for.',
    marked: 'Marked {{date}}',
    photo: 'Known damage: {{where}}',
    failed: 'The car’s known damage did not load. Tap to try again.',
  },
};

export const evidenceWords = {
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
    where: 'Where is it?',
    other: 'Inside or other',
    known: 'Known damage',
    knownHint:
      'On record before this trip began, so not the renter’s to pay for.',
    marked: 'Marked {{date}}',
    photo: 'Known damage: {{where}}',
    failed: 'The car’s known damage did not load. Tap to try again.',
  },

  review: {
    title: 'Check-out review',
    host: {
      title: 'Review by {{time}}',
      text: 'Accept the check-out, or file a damage or fuel claim. If you do nothing, it counts as accepted.',
    },
    renter: {
      title: 'The host can review until {{time}}',
      text: 'If they claim for damage or fuel, you can answer before anything is charged.',
    },
    closed: 'No new damage or fuel claim can be filed for this trip.',
    accept: 'Accept check-out',
    acceptTitle: 'Is the car in order?',
    acceptText:
      'Once you accept, you cannot file a damage or fuel claim for this trip.',
    acceptConfirm: 'Yes, accept',
    accepted: 'Check-out accepted',
    fileAnother: 'File another claim',
  },
  condition: {
    title: 'Condition history',
    hint: 'Compare trips and mark known damage',
    inspections: 'Inspections',
    angle: 'Seen from',
    noMarks:
      'Nothing is marked. Mark any scratch or dent, so that renters see it at check-in and nobody pays for it twice.',
    noTrips: 'No inspections yet',
    noTripsHint: 'Each trip adds its check-in and check-out photos here.',
    noExtras: 'No extra photos were taken on this trip.',
    open: 'All photos of {{date}}',
    mark: 'Mark damage',
    markFrom: 'Mark damage seen on {{date}}',
    markText:
      'Renters who check in from now on will see it. A mark cannot be edited, only marked as repaired.',
    note: 'What is it?',
    noteExample: 'Scratch above the wheel',
    photo: 'Photo to share (optional)',
    photoHint:
      'Later renters see only the photo you choose. Check that it shows nobody.',
    save: 'Save mark',
    saved: 'Damage marked',
  },
  repair: {
    open: 'Mark as repaired',
    title: 'Has it been repaired?',
    text: 'Later renters will no longer see it. It stays on record for trips that have already begun.',
    confirm: 'Yes, repaired',
    done: 'Repaired {{date}}',
  },
};

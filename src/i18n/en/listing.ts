export const listing = {
  refusals: {
    tooManyCars: 'You can list {{most}} cars. Delete one first.',
    pairingNeeded: 'Enter the pairing code that the car’s device shows.',
    pairingFailed: 'No device shows that pairing code. Check it and try again.',
    deviceTaken: 'That device is already paired with another car.',
    carHidden: 'Support has hidden your {{car}}. Ask them to show it again.',
    carHasTrips:
      'This car has trips that are not over, so it cannot be deleted yet. Pause it to stop new bookings.',
    blockOverTrip:
      '{{name}} has booked your {{car}} from {{time}}. Block around that trip, or cancel it first.',
    blockFixed: 'You cancelled a trip at these times, so they stay blocked.',
    blockBackwards: 'The end must come after the start.',
    blockPast: 'These times have already passed.',
    blockTooFarAhead: 'You can block up to 13 months ahead.',
    blockTimeSkipped: 'The clocks skip that time. Choose one before or after.',
    tooManyBlocks: 'Your {{car}} can have {{most}} blocks. Remove one first.',
  },
  problems: {},
  status: {
    active: 'Active',
    paused: 'Paused',
    deleted: 'Deleted',
    hidden: 'Hidden',
    toggle: '{{car}} takes bookings',
    now: {
      active_one: 'Renters can book this car again.',
      active_other: 'Renters can book these {{count}} cars again.',
      paused_one: 'Paused. Booked trips go ahead.',
      paused_other: '{{count}} cars paused. Booked trips go ahead.',
    },
  },
  editor: { edit: 'Edit listing' },
  prices: { both: '{{hour}}/h · {{day}}/day' },
};

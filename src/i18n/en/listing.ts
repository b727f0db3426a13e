export const listing = {
  refusals: {
    tooManyCars: 'You can list {{most}} cars. Delete one first.',
    pairingNeeded: 'Enter the pairing code that the car’s device shows.',
    pairingFailed: 'No device shows that pairing code. Check it and try again.',
    deviceTaken: 'That device is already paired with another car.',
  },
  problems: {},
};

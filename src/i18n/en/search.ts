export const search = {
  refusals: {},
  problems: {},
  place: {
    field: 'Town or city',
    placeholder: 'Find a town or city',
    clear: 'Clear',
    none: 'No place by that name',
    noneHint: 'Check the spelling, or try the nearest larger town.',
    useLocation: 'Use my location',
  },
  location: {
    denied: 'Kerbkey is not allowed to use your location.',
    unavailable: 'Your phone could not find its location.',
  },
  address: {
    field: 'Address',
    placeholder: 'Number, street and town',
    pin: 'Exact spot',
    map: 'Map to place the pin on',
    dropPin: 'Find the town, then tap the map to drop the pin.',
    movePin: 'Tap the map to move the pin. It does not follow the address.',
    pinNeeded: 'Drop the pin first: find the town, then tap the map.',
    confirm: 'Confirm place',
  },
  favourites: {
    add: 'Add to favourites',
    remove: 'Remove from favourites',
    full: 'You can keep {{most}} favourites. Remove one first.',
  },
};

export const renter = ['renter'];
export const host = ['host'];
export const parties = ['renter', 'host'];
export const members = ['stranger', 'renter', 'host', 'support'];
export const anyone = ['signedOut', ...members];

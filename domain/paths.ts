/** In-app paths, shared by links, notices and the navigator. */
export const paths = {
  car: (vehicleId: string) => `cars/${vehicleId}`,
  trip: (bookingId: string) => `trips/${bookingId}`,
  thread: (bookingId: string) => `trips/${bookingId}/messages`,
  evidence: (bookingId: string) => `trips/${bookingId}/evidence`,
  review: (bookingId: string) => `trips/${bookingId}/review`,
  claim: (claimId: string) => `claims/${claimId}`,
  payout: (payoutId: string) => `payouts/${payoutId}`,
  payouts: 'payouts',
  licence: 'licence',
  cards: 'cards',
  help: 'help',
};

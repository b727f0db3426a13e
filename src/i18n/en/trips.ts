import { tripEvents } from './tripEvents';

export const trips = {
  refusals: {},
  problems: {},
  events: tripEvents,
  actors: {
    renter: 'Renter',
    host: 'Host',
    support: 'Support',
    system: 'Kerbkey',
  },
  readings: '{{odometer}} on the odometer, {{level}}% full',
  request: {
    timeLeft: '{{left}} left to answer',
    lapsed: 'The time to answer has run out',
    accept: 'Accept',
    decline: 'Decline',
    accepted: 'Request accepted',
    declined: 'Request declined',
    declineTitle: 'Decline this request?',
    declineText:
      'The renter pays nothing, and these times are free to book again.',
    note: 'Note to the renter (optional)',
    declineConfirm: 'Decline request',
    keep: 'Not now',
  },
};

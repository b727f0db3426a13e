import type { LinkingOptions } from '@react-navigation/native';
import { paths } from '@domain/paths';
import type { Routes } from './routes';

export const linkConfig: NonNullable<LinkingOptions<Routes>['config']> = {
  // A link opens over the tabs, so that going back leads somewhere.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Home: '',
        Hosting: 'hosting',
        Trips: 'trips',
        Messages: 'messages',
        Profile: 'profile',
      },
    },
    Car: paths.car(':vehicleId'),
    Trip: paths.trip(':bookingId'),
    Thread: paths.thread(':bookingId'),
    Evidence: paths.evidence(':bookingId'),
    Review: paths.review(':bookingId'),
    Claim: paths.claim(':claimId'),
    Payout: paths.payout(':payoutId'),
    ListingEditor: { path: 'listings/:vehicleId?', alias: ['listings/new'] },
    CarSchedule: {
      path: 'listings/:vehicleId/schedule',
      // A link could carry any text as its day, so it always opens at today.
      parse: { day: () => undefined },
    },
    Fleet: 'fleet',
    Payouts: paths.payouts,
    Licence: paths.licence,
    Cards: paths.cards,
    Inbox: 'inbox',
    Help: paths.help,
    Desk: 'desk',
  },
};

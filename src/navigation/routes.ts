import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { PlatformProof } from '@domain/api/account';
import type { Vehicle } from '@domain/records/cars';
import type { Reported } from '@domain/records/support';
import type { QueueName } from '@domain/support/queues';
import type { Day } from '@domain/zones';

type OnTrip = { bookingId: string };
type OnCar = { vehicleId: string };

export type TabRoutes = {
  Home: undefined;
  Hosting: undefined;
  Trips: undefined;
  Messages: undefined;
  Profile: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  // account
  SignIn: undefined;
  Code: { email: string; proof: PlatformProof | null };
  DetailsStep: undefined;
  LicenceStep: undefined;
  Licence: undefined;
  LicenceEditor: undefined;
  BlockedPeople: undefined;
  Person: { userId: string };
  DeleteAccount: undefined;

  // search
  PlaceSearch: undefined;
  CarMap: undefined;
  Favourites: undefined;

  // booking
  /** Sets the times being searched for; with a car, against its calendar. */
  TripTimes: Partial<OnCar> | undefined;
  /** `preview` shows a host their unpublished listing as renters would see it. */
  Car: OnCar & { preview?: Vehicle; delivered?: boolean };
  Checkout: OnCar;
  Cards: undefined;

  // trips
  Trip: OnTrip;
  TripRecord: OnTrip;

  // handover
  CheckIn: OnTrip;
  ActiveTrip: OnTrip;
  CheckOut: OnTrip;

  // messages
  Thread: OnTrip;
  Review: OnTrip;
  Inbox: undefined;
  NoticeSettings: undefined;

  // listing
  ListingEditor: { vehicleId?: string; copyOf?: string } | undefined;
  CarSchedule: OnCar & { day?: Day };
  Fleet: undefined;

  // hosting
  Earnings: undefined;
  Payouts: undefined;
  Payout: { payoutId: string };

  // claims
  Evidence: OnTrip;
  FileClaim: OnTrip;
  Claim: { claimId: string };
  Condition: OnCar;

  // support
  Help: undefined;
  AskSupport: Partial<OnTrip> | undefined;
  Report: Reported;
  Desk: undefined;
  DeskQueue: { queue: QueueName };
  DeskLicence: { userId: string };
  DeskClaim: { claimId: string };
  DeskCase: { caseId: string };
  DeskUser: { userId: string };
  DeskTrip: OnTrip;
  DeskLog: undefined;
  DeskOffsets: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

/** The screens that one module adds to the stack. */
export type Screens = {
  [Name in keyof Routes]?: ComponentType<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

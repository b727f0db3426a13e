import type { AccountCalls, AccountRefusal } from './account';
import type { BookingCalls, BookingRefusal } from './booking';
import type { ClaimsCalls, ClaimsRefusal } from './claims';
import type { CoreCalls, CoreRefusal } from './core';
import type { ErasureCalls, ErasureRefusal } from './erasure';
import type { HostingCalls, HostingRefusal } from './hosting';
import type { ListingCalls, ListingRefusal } from './listing';
import type { MessagesCalls, MessagesRefusal } from './messages';
import type { SearchCalls, SearchRefusal } from './search';
import type { SupportCalls, SupportRefusal } from './support';

/** Every action of the server, with what it takes and gives. */
type Calls = AccountCalls &
  BookingCalls &
  ClaimsCalls &
  CoreCalls &
  ErasureCalls &
  HostingCalls &
  ListingCalls &
  MessagesCalls &
  SearchCalls &
  SupportCalls;

export type RefusalCode =
  | AccountRefusal
  | BookingRefusal
  | ClaimsRefusal
  | CoreRefusal
  | ErasureRefusal
  | HostingRefusal
  | ListingRefusal
  | MessagesRefusal
  | SearchRefusal
  | SupportRefusal;

export type ActionName = keyof Calls;
export type InputOf<Name extends ActionName> = Calls[Name]['input'];
export type OutputOf<Name extends ActionName> = Calls[Name]['output'];

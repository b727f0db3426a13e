import {
  tripCaseKinds,
  type SupportCase,
  type TripCaseKind,
} from '../records/support';

/** The server raised it, and it holds the trip's payout. */
export const isTripCase = (kind: SupportCase['kind']): kind is TripCaseKind =>
  tripCaseKinds.some(each => each === kind);

export const newCase = (
  fields: Pick<
    SupportCase,
    'id' | 'kind' | 'userId' | 'hiddenFrom' | 'createdAt'
  > &
    Partial<SupportCase>,
): SupportCase => ({
  bookingId: null,
  report: null,
  text: '',
  status: 'open',
  answer: '',
  closedAt: null,
  ...fields,
});

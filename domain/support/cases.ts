import type { SupportCase } from '../records/support';

export const newCase = (
  fields: Pick<SupportCase, 'id' | 'kind' | 'userId' | 'createdAt'> &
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

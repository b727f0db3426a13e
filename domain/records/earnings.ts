export type Payout = {
  id: string;
  hostId: string;
  amount: number;
  currency: string;
  status: 'scheduled' | 'paid' | 'failed';
  bookingIds: string[];
  createdAt: number;
};

export type EarningRecords = { payouts: Payout };

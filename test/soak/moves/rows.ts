// What the rows of the move table are made of.

export const isIn =
  (...statuses) =>
  ({ status }) =>
    statuses.includes(status);

export const atStage =
  (...stages) =>
  ({ stage }) =>
    stages.includes(stage);

export const renter = ({ renterId }) => [renterId];
export const host = ({ hostId }) => [hostId];
export const parties = ({ renterId, hostId }) => [renterId, hostId];
export const self = ({ id }) => [id];

export const everyone = ({ records }) =>
  records.all('users').map(user => user.id);

/** Makes rows about one collection, whose input names the record under `key`. */
const rowsOn =
  (from, key) =>
  (weight, by, fits, more = () => ({})) => ({
    weight,
    from,
    by,
    fits,
    input: async (subject, turn) => ({
      ...(key && { [key]: subject.id }),
      ...(await more(subject, turn)),
    }),
  });

export const onTrip = rowsOn('bookings', 'bookingId');
export const onClaim = rowsOn('claims', 'claimId');
export const onCar = rowsOn('vehicles', 'vehicleId');
export const onBlock = rowsOn('blocks', 'blockId');
export const onMark = rowsOn('damageMarks', 'markId');
export const onUser = rowsOn('users', 'userId');
export const onAccount = rowsOn('users', null);
export const onReview = rowsOn('reviews', 'reviewId');
export const onThread = rowsOn('threads', 'bookingId');
export const onCase = rowsOn('cases', 'caseId');
export const onJob = rowsOn('jobs', 'jobId');
export const onPayout = rowsOn('payouts', 'payoutId');

export const always = () => true;
export const withNote = () => ({ note: 'As we discussed.' });

export const cardOf = ({ soak, actor }) =>
  soak.luck.pick(soak.records.get('users', actor)?.cards ?? [])?.id ?? 'none';

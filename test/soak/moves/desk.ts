import { mapValues, pick } from 'es-toolkit';
import {
  atStage,
  isIn,
  onCar,
  onCase,
  onClaim,
  onJob,
  onPayout,
  onReview,
  onTrip,
  onUser,
} from './rows';

export const REASON = { reason: 'The record settles it.' };

const stakes = ['id', 'userId', 'renterId', 'hostId', 'authorId', 'subjectId'];

/** The agents who have no stake in this record. */
const agents = (subject, { records }) =>
  records
    .all('users')
    .filter(
      ({ id, isSupport }) =>
        isSupport && stakes.every(field => subject[field] !== id),
    )
    .map(user => user.id);

const isPending = user => user.licence?.status === 'pending';
const shown = ({ licence }) => ({
  shown: pick(licence ?? {}, ['number', 'country', 'expiry', 'photoUrl']),
});
const partOf =
  field =>
  (subject, { soak }) => ({
    amount: Math.ceil(
      subject[field] * soak.luck.pick([0.1, 0.33, 0.5, 1, 1.1]),
    ),
  });
const isShown = visibility => review => review.visibility === visibility;
const wasPaidOut = (trip, _now, { records }) =>
  records.get('earnings', trip.id)?.inPayouts.subtotal > 0;

const rows = {
  'desk.verifyLicence': onUser(2, agents, isPending, shown),
  'desk.rejectLicence': onUser(0.5, agents, isPending, shown),
  'desk.suspendUser': onUser(0.3, agents, user => !user.suspended),
  'desk.reinstateUser': onUser(2, agents, user => user.suspended),
  'desk.hideListing': onCar(0.3, agents, isIn('active', 'paused')),
  'desk.restoreListing': onCar(
    2,
    agents,
    car => car.hidden && car.status !== 'deleted',
  ),
  'desk.hideReview': onReview(0.5, agents, isShown('public')),
  'desk.restoreReview': onReview(0.4, agents, isShown('hidden')),
  'desk.refund': onTrip(
    1.5,
    agents,
    trip => trip.status === 'active' || trip.awaitsHostReview,
    partOf('total'),
  ),
  'desk.refund after a payout': {
    ...onTrip(1.5, agents, wasPaidOut, partOf('total')),
    action: 'desk.refund',
  },
  'desk.cancelTrip': onTrip(0.5, agents, isIn('requested', 'confirmed')),
  'desk.endTrip': onTrip(0.5, agents, isIn('active')),
  'desk.upholdClaim': onClaim(
    2,
    agents,
    atStage('withSupport'),
    partOf('askedAmount'),
  ),
  'desk.rejectClaim': onClaim(0.6, agents, isIn('open')),
  'desk.closeCase': onCase(2, agents, isIn('open')),
  'desk.retryJob': onJob(2, agents, job => job.lastError !== null),
  'desk.retryPayout': onPayout(1, agents, isIn('failed')),
};

export const deskMoves = mapValues(rows, row => ({
  ...row,
  input: async (subject, turn) => ({
    ...(await row.input(subject, turn)),
    ...REASON,
  }),
}));

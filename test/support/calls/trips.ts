import { HOUR } from '@domain/time';
import { rasterise } from '@dev/world/pictures';
import { host, parties, renter } from './callers';

const DOT = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>';
const delivery = { address: '1 Ferry Building', lat: 37.7955, lng: -122.3937 };

/** What winds a trip up stays open to a suspended user. */
const onTrip = (by, trip, fields = {}) => ({
  by,
  suspended: true,
  input: market => ({ bookingId: market[trip].id, ...fields }),
});

const claimPhoto = (world, ownerId, bookingId) =>
  world.picture('', { ownerId, purpose: 'claim', bookingId });

const paying = ({ claim, ...market }) => ({
  claimId: claim.id,
  amount: claim.amount,
  cardId: market.renter.cardId,
});

export const tripCalls = {
  'trip.book': {
    by: renter,
    others: { stranger: 'cardMissing', support: 'cardMissing', host: 'ownCar' },
    input: ({ world, ...market }) =>
      world.plan(market.renter, market.car, { inHours: 30, delivery }),
  },
  'trip.accept': { ...onTrip(host, 'requested'), suspended: false },
  'trip.decline': onTrip(host, 'requested', { note: 'Sorry.' }),
  'trip.cancel': onTrip(renter, 'ahead', { refund: 5500 }),
  'trip.cancelAsHost': onTrip(host, 'ahead', { note: 'It broke down.' }),
  'trip.extend': {
    by: renter,
    input: ({ active, ...market }) => ({
      bookingId: active.id,
      end: active.end + HOUR,
      total: 1100,
      cardId: market.renter.cardId,
    }),
  },
  'trip.lastReadings': onTrip(renter, 'due'),
  'trip.checkIn': {
    by: renter,
    input: ({ world, due }) => world.inspect(due, 'checkin'),
  },
  'trip.correctReadings': onTrip(renter, 'active', {
    odometerKm: 42_010,
    fuelPct: 75,
  }),
  'trip.command': onTrip(renter, 'active', { kind: 'unlock' }),
  'trip.lockboxCode': onTrip(renter, 'lockbox'),
  'trip.reportLockedOut': onTrip(renter, 'lockbox'),
  'trip.gotIn': {
    by: renter,
    suspended: true,
    async input(market) {
      const input = { bookingId: market.lockbox.id };
      await market.renter.call('trip.reportLockedOut', input);
      return input;
    },
  },
  'trip.checkOut': {
    by: renter,
    suspended: true,
    input: ({ world, lockbox }) => world.inspect(lockbox, 'checkout'),
  },
  'trip.acceptCheckOut': onTrip(host, 'returned'),
  'thread.read': onTrip(parties, 'ahead', { upTo: 1 }),
  'support.ask': onTrip(parties, 'ahead', { text: 'May I bring a dog?' }),
  'support.report': {
    by: renter,
    suspended: true,
    others: { host: 'reportsSelf' },
    input: async ({ world, ...market }) => ({
      kind: 'message',
      id: (await world.message(market.host, market.ahead, 'Pay in cash.')).id,
      reason: 'scam',
      text: 'They asked for cash.',
    }),
  },
  'photo.upload': {
    by: renter,
    suspended: true,
    input: async ({ active }) => ({
      purpose: 'checkout',
      bookingId: active.id,
      source: 'camera',
      base64: (await rasterise(DOT)).toString('base64'),
    }),
  },
  'claim.file': {
    by: host,
    input: async ({ world, returned }) => ({
      bookingId: returned.id,
      type: 'damage',
      angle: 'left',
      amount: 5000,
      note: 'A dent.',
      photoUrls: [await claimPhoto(world, 'host', returned.id)],
    }),
  },
  'claim.accept': { by: renter, suspended: true, input: paying },
  'claim.pay': {
    by: renter,
    suspended: true,
    async input(market) {
      await market.world.control({ card: 'decline' });
      await market.renter.call('claim.accept', paying(market));
      await market.world.control({ card: 'approve' });
      return paying(market);
    },
  },
  'claim.contest': {
    by: renter,
    suspended: true,
    input: async ({ world, claim }) => ({
      claimId: claim.id,
      note: 'It was there before.',
      photoUrls: [await claimPhoto(world, 'renter', claim.bookingId)],
    }),
  },
  'claim.withdraw': {
    by: host,
    suspended: true,
    input: ({ claim }) => ({ claimId: claim.id }),
  },
  'claim.waive': {
    by: host,
    suspended: true,
    input: ({ returned }) => ({ claimId: `${returned.id}_late` }),
  },
};

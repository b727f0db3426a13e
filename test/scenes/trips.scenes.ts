import { paths } from '@domain/paths';
import { HOUR } from '@domain/time';
import { expect, setPhone, shown, tap } from '../support/journey';
import { scene } from '../support/scene';

const grandCar = {
  make: 'Mercedes-Benz',
  model: 'Maybach GLS 600 Night Series 4MATIC',
  type: 'luxury',
  priceHour: 48_900,
  priceDay: 289_900,
  art: { body: 'suv', colour: '#2B2F36', backdrop: 2 },
};

scene('a renter’s trips', async ({ world, open, show }) => {
  const renter = await world.person();
  const page = await open(renter, 'trips');
  await expect(shown(page, 'No upcoming trips')).toBeVisible();
  await show(page, 'trips-empty');

  const { host, booking } = await world.trip('confirmed', { renter });
  const grand = await world.trip('requested', {
    renter,
    host,
    car: grandCar,
    inHours: 72,
    hours: 200,
  });
  await expect(shown(page, 'Waiting for the host')).toBeVisible();
  await show(page, 'trips-list');

  await tap(page, /Ford F-150/);
  await expect(shown(page, 'Plate 8KRB150')).toBeVisible();
  await expect(shown(page, 'No smoking')).toBeVisible();
  await show(page, 'trips-confirmed', { tall: 1900 });
  await tap(page, 'Extend');
  await expect(shown(page, 'Pay $11 and extend')).toBeVisible();
  await show(page, 'trips-extend');
  await tap(page, 'Close');
  await tap(page, 'Cancel trip');
  await show(page, 'trips-cancel');
  await tap(page, 'Keep the trip');

  await world.checkIn(booking);
  await world.passTo(booking.end + HOUR / 2);
  await world.checkOut(booking);
  await expect(shown(page, 'The car is returned')).toBeVisible();
  await show(page, 'trips-completed', { tall: 1950 });
  await tap(page, /^Book it again/);
  await expect(shown(page, 'About this car')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, /^Record and receipt/);
  await expect(shown(page, 'Checked out')).toBeVisible();
  await show(page, 'trips-record', { tall: 1300 });

  await tap(page, 'Back');
  await tap(page, 'Back');
  await grand.host.call('trip.decline', {
    bookingId: grand.booking.id,
    note: 'Sorry, it is in for a service that week.',
  });
  await tap(page, 'Past (2)', 'tab');
  await tap(page, /Maybach/);
  await expect(shown(page, 'Hold released')).toBeVisible();
  await show(page, 'trips-declined', { tall: 1950 });
  await tap(page, 'Back');
  await setPhone(page, { network: 'offline' });
  await show(page, 'trips-offline');

  await setPhone(page, { network: 'online' });
  await world.book(renter, grand.car, { inHours: 30 });
  await tap(page, /^Upcoming/, 'tab');
  await tap(page, /Maybach/);
  await tap(page, 'Withdraw request');
  await show(page, 'trips-withdraw');
  await tap(page, /^Withdraw and release/);
  await expect(shown(page, 'Hold released')).toBeVisible();
});

scene('a host’s trips', async ({ world, open, show }) => {
  const delivery = {
    address: '1 Ferry Building, San Francisco',
    lat: 37.7955,
    lng: -122.3937,
  };
  const { host, booking } = await world.trip('requested', {
    car: { deliveryEnabled: true },
    delivery,
    inHours: 30,
  });
  const page = await open(host, paths.trip(booking.id));
  await expect(shown(page, 'Plate 8KRB150')).toBeVisible();
  await show(page, 'trips-request', { tall: 1650 });
  await tap(page, 'Decline');
  await show(page, 'trips-decline');
  await tap(page, 'Not now');
  await tap(page, 'Accept');
  await tap(page, 'Cancel trip');
  await show(page, 'trips-host-cancel');
});

scene(
  'a trip that could not start, in French',
  async ({ world, open, show }) => {
    const renter = await world.person({ licence: { status: 'pending' } });
    const { booking } = await world.trip('confirmed', {
      renter,
      car: grandCar,
    });
    await world.passTo(booking.start + HOUR);
    const page = await open(renter, paths.trip(booking.id), {
      locale: 'fr-FR',
    });
    await expect(shown(page, 'Annuler sans frais')).toBeVisible();
    await expect(shown(page, 'Secteur approximatif')).toBeVisible();
    await show(page, 'trips-blocked-french', { tall: 1300 });
    await tap(page, 'Annuler sans frais');
    await show(page, 'trips-leave-french');
  },
);

import { DAY, HOUR } from '@domain/time';
import { refund } from '../support/hosting';
import { expect, setPhone, shown, tap } from '../support/journey';
import { scene } from '../support/scene';

const asHost = { role: 'host' };
const saloon = {
  make: 'Tesla',
  model: 'Model 3',
  plate: '9ELC303',
  priceHour: 1400,
  priceDay: 8900,
  deliveryEnabled: true,
  art: { body: 'saloon', colour: '#B91C1C', backdrop: 2 },
};
const delivery = { lat: 37.77, lng: -122.42, address: '1455 Market Street' };

scene('a new host', async ({ world, open, show }) => {
  const host = await world.person({ displayName: 'Marcus Reed' });
  const page = await open(host, 'hosting', asHost);
  await expect(shown(page, 'Let your car earn its keep')).toBeVisible();
  await show(page, 'hosting-first-time');
  await world.car(host);
  await tap(page, 'This month: $0');
  await expect(shown(page, 'No earnings in')).toBeVisible();
  await show(page, 'hosting-earnings-empty');
  await tap(page, 'Back');
  await tap(page, 'Pending payout: $0');
  await expect(shown(page, 'No payouts yet')).toBeVisible();
  await setPhone(page, { network: 'offline' });
  await tap(page, 'Set up payouts');
  await expect(page.getByRole('alert')).toContainText('You are offline');
  await show(page, 'hosting-payouts-offline');
});

scene('a busy host', async ({ world, open, show }) => {
  const {
    host,
    renter,
    car: truck,
  } = await world.trip('completed', {
    hours: 50,
  });
  await host.call('payout.connect', {});
  const tesla = await world.car(host, saloon);
  async function drive(car, plan) {
    const booking = await world.checkIn(await world.book(renter, car, plan));
    await world.setClock(booking.end - HOUR / 4);
    return world.checkOut(booking);
  }
  await world.pass(30 * DAY);
  await drive(tesla, { hours: 72, inHours: 25, delivery });
  await refund(world, await drive(truck, { hours: 5 }), 1100);
  await world.control({ payouts: 'fail' });
  await world.pass(30 * DAY);
  await drive(tesla, { hours: 4 });
  const late = await world.checkIn(await world.book(renter, truck));
  await world.passTo(late.end + HOUR / 2);
  await world.book(renter, tesla, { inHours: 26, delivery });
  await world.trip('requested', {
    host,
    renter,
    inHours: 20,
    car: {
      make: 'Toyota',
      model: 'RAV4',
      art: { body: 'suv', colour: '#E5E7EB', backdrop: 3 },
    },
  });

  const page = await open(host, 'hosting', asHost);
  await expect(shown(page, 'Overdue: Ford F-150')).toBeVisible();
  await show(page, 'hosting-dashboard', { tall: 1520 });
  await tap(page, /^This month: \$/);
  await tap(page, 'Year', 'radio');
  await expect(shown(page, '9ELC303')).toBeVisible();
  await show(page, 'hosting-earnings');
  await tap(page, 'Back');
  await tap(page, /^Pending payout/);
  await expect(shown(page, 'The trip is not over')).toBeVisible();
  await show(page, 'hosting-payouts', { tall: 1000 });
  await tap(page, /Next try/);
  await expect(shown(page, 'Payout total')).toBeVisible();
  await show(page, 'hosting-payout-failed', { tall: 1300 });
});

scene('a host of large sums, in French', async ({ world, open, show }) => {
  const host = await world.person({
    displayName: 'Marie-Antoinette de La Rochefoucauld',
  });
  const car = {
    make: 'Mercedes-Benz',
    model: 'Maybach GLS 600 4MATIC Night Series',
    currency: 'IDR',
    priceHour: 250_000_000,
    priceDay: 1_999_999_900,
    art: { body: 'luxury', colour: '#111827', backdrop: 4 },
  };
  const { renter } = await world.trip('confirmed', { host, car, hours: 300 });
  await world.trip('confirmed', { host, renter });
  await world.trip('requested', { host, renter, car, hours: 300 });
  const page = await open(host, 'hosting', { ...asHost, locale: 'fr-FR' });
  await expect(shown(page, 'vous gagnez')).toBeVisible();
  await show(page, 'hosting-dashboard-long', { tall: 1900 });
  await tap(page, /^Ce mois-ci: \d/);
  await shown(page, /^Exporter juin/).waitFor();
  await show(page, 'hosting-earnings-long');
  await tap(page, 'Retour');
  await tap(page, /^À vous verser/);
  await expect(shown(page, 'Le trajet n’est pas terminé')).toBeVisible();
  await show(page, 'hosting-payouts-long', { tall: 1000 });
});

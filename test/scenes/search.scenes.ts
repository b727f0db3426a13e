import { demoCars } from '@dev/demo/catalogue/cities';
import { MINUTE } from '@domain/time';
import { expect, sees, setPhone, tap } from '../support/journey';
import { scene } from '../support/scene';
import { dragMap } from '../support/search';

scene('finding a car', async ({ world, open, show }) => {
  const host = await world.person();
  const [first] = await Promise.all(
    demoCars
      .slice(0, 5)
      .map(({ terms, art }) => world.car(host, { ...terms, art })),
  );
  const sameSpot = { lat: first.lat, lng: first.lng };
  await world.car(host, { ...sameSpot, model: 'Ranger' });
  await world.car(host, sameSpot);
  await world.db.transact(async tx =>
    tx.update('vehicles', first.id, { ratingAvg: 4.8, ratingCount: 23 }),
  );
  const page = await open(await world.person());
  await sees(page, '7 cars available');
  await page.locator('img').first().waitFor({ state: 'attached' });
  await tap(page, 'Favourites');
  await sees(page, 'No favourites yet');
  await show(page, 'search-favourites-empty');
  await tap(page, 'Find a car');
  await page.getByRole('button', { name: 'Add to favourites' }).first().click();
  await show(page, 'search-home');
  await tap(page, 'Favourites');
  await sees(page, /total/);
  await show(page, 'search-favourites');
  await tap(page, 'Back');

  await tap(page, 'Map');
  await show(page, 'search-map');
  await tap(page, /^Porsche/);
  await dragMap(page, 20);
  await show(page, 'search-map-chosen');
  await tap(page, '3 cars');
  await sees(page, '3 cars at this spot');
  await show(page, 'search-map-spot');
  await tap(page, 'Close');
  await tap(page, 'Back');

  await setPhone(page, { network: 'offline' });
  await show(page, 'search-offline');
  await setPhone(page, { network: 'online' });

  await tap(page, 'Filters');
  await tap(page, 'Price', 'radio');
  await tap(page, 'Delivers to me', 'switch');
  await show(page, 'search-filters', { tall: 1150 });
  await tap(page, 'Show cars');
  await sees(page, 'No cars here for these times');
  await show(page, 'search-empty');
});

scene('choosing a place, in French', async ({ world, open, show }) => {
  await world.car(await world.person(), {
    make: 'Mercedes-Benz',
    model: 'Sprinter 2500 High Roof Extended Passenger',
    type: 'van',
    art: { body: 'van', colour: '#E5E7EB', backdrop: 3 },
    lat: -6.2,
    lng: 106.85,
    currency: 'IDR',
    priceHour: 125_000_000,
    priceDay: 1_250_000_000,
  });
  const renter = await world.person({
    displayName: 'Marie-Bernadette de la Tour',
    licence: null,
  });
  const page = await open(renter, '', {
    locale: 'fr-FR',
    phone: { location: 'denied' },
  });
  await sees(page, 'Où vous faut-il une voiture');
  await show(page, 'search-denied');

  await tap(page, 'Choisir un lieu');
  await page.getByRole('textbox', { name: 'Ville' }).fill('jak');
  await sees(page, 'Indonésie');
  await show(page, 'search-places');
  await tap(page, /^Jakarta Jakarta/);
  await sees(page, 'Sprinter');
  await show(page, 'search-home-long', { tall: 1050 });

  await tap(page, 'Où, Jakarta');
  await tap(page, 'Utiliser ma position');
  await show(page, 'search-recents');
});

scene('pinning an address', async ({ world, open, show }) => {
  const car = await world.car(await world.person(), { deliveryEnabled: true });
  const page = await open(await world.person(), `cars/${car.id}`, {
    phone: { location: 'denied' },
  });
  await tap(page, /^Deliver it to me/, 'radio');
  await tap(page, 'Confirm place');
  await sees(page, 'Drop the pin first');
  await show(page, 'search-address-unfinished');

  await page.getByRole('textbox', { name: 'Address' }).fill('1 Broadway');
  await page.getByRole('textbox', { name: 'Town or city' }).fill('oakland');
  await tap(page, /^Oakland California/);
  await sees(page, 'outside the');
  await show(page, 'search-address-outside');

  await tap(page, 'Map to place the pin on', 'group');
  await show(page, 'search-address');
  await tap(page, 'Confirm place');
  await expect(page.getByRole('radio', { name: /1 Broadway/ })).toBeChecked();
});

scene('another car at short notice', async ({ world, open, show }) => {
  const { host, renter, booking } = await world.trip('confirmed');
  const { terms, art } = demoCars[0];
  const other = await world.car(await world.person(), { ...terms, art });
  await world.setClock(booking.start - 20 * MINUTE);
  await host.call('trip.cancelAsHost', {
    bookingId: booking.id,
    note: 'Flat tyre.',
  });
  const page = await open(renter, `trips/${booking.id}`);
  await sees(page, 'Booking needs 1 h notice');
  await sees(page, 'Tesla Model 3');
  await show(page, 'search-nearby', { tall: 1200 });
  await tap(page, /^Tesla Model 3/);
  await expect(page).toHaveURL(`cars/${other.id}`);
  await expect(page.getByRole('button', { name: /^Book/ })).toBeEnabled();
});

import { addDays, dayOf } from '@domain/zones';
import { expect, field, setPhone, shown, tap } from '../support/journey';
import { scene } from '../support/scene';

const weekdays = [{ weekdays: [1, 2, 3, 4, 5], from: 480, to: 1080 }];

scene('a first listing', async ({ world, open, show }) => {
  const inParis = { phone: { place: { lat: 48.857, lng: 2.352 } } };
  const page = await open(await world.person(), 'fleet', inParis);
  await expect(shown(page, 'No cars yet')).toBeVisible();
  await show(page, 'listing-fleet-empty');

  await tap(page, 'List a car');
  await show(page, 'listing-new');
  await tap(page, /^Address:/);
  await field(page, 'Address').fill('12 rue de Rivoli');
  await expect(shown(page, 'Tap the map to move the pin')).toBeVisible();
  await tap(page, 'Confirm place');
  await expect(shown(page, 'EUR · euros')).toBeVisible();

  await setPhone(page, { network: 'offline' });
  await tap(page, /^Add photos/);
  await tap(page, 'Take a photo');
  await tap(page, /^Cover: Waiting/);
  await show(page, 'listing-photo');
  await tap(page, 'Close');
  await field(page, 'Daily price').fill('ten');
  await tap(page, 'Save and publish');
  await expect(shown(page, 'fields need your attention')).toBeVisible();
  await show(page, 'listing-faults', { tall: 1750 });
});

scene('a fleet, a schedule and a listing', async ({ world, open, show }) => {
  const { host, renter, car } = await world.trip('confirmed', {
    hours: 50,
    car: { shots: ['left', 'front', 'back'], deliveryEnabled: true },
  });
  const [suv, van] = await Promise.all([
    world.car(host, {
      make: 'Mercedes-Benz',
      model: 'GLE 450 4MATIC AMG Line Premium Plus',
      plate: '9LUX450',
      art: { body: 'suv', colour: '#222831', backdrop: 2 },
    }),
    world.car(host, {
      make: 'Toyota',
      model: 'Sienna',
      plate: '7VAN221',
      weeklyUse: weekdays,
      art: { body: 'van', colour: '#B23A48', backdrop: 3 },
    }),
  ]);
  await world.book(renter, suv, { inHours: 30 });
  const first = addDays(dayOf(world.now(), car.timezone), 4);
  await host.call('listing.block', {
    vehicleIds: [car.id, suv.id],
    plan: { first, last: addDays(first, 1), hours: null },
  });
  await host.call('listing.setStatus', {
    vehicleIds: [van.id],
    status: 'paused',
  });

  const page = await open(host, 'fleet');
  await expect(shown(page, '8KRB150')).toBeVisible();
  await show(page, 'listing-fleet');
  await tap(page, 'All (3)', 'checkbox');
  await show(page, 'listing-fleet-selected');

  await tap(page, /^Ford F-150 8KRB150/);
  await tap(page, /^Add weekly hours/);
  await show(page, 'listing-weekly-hours');
  await tap(page, 'Block');
  await expect(page.getByRole('dialog')).toBeHidden();
  await show(page, 'listing-schedule', { tall: 1350 });
  await tap(page, /^Blocked/);
  await tap(page, 'Exact times', 'tab');
  await show(page, 'listing-block-times');
  await tap(page, 'Close');
  await tap(page, 'Block times');
  const sheet = page.getByRole('dialog');
  await tap(sheet, /^Last day/i, 'tab');
  await tap(sheet, 'Next month');
  await tap(sheet, / 5, /);
  await tap(sheet, 'Block');
  await expect(shown(page, 'has booked your')).toBeVisible();
  await show(page, 'listing-block-refused');
  await tap(page, 'Close');

  await tap(page, /^Ford F-150 \$10/);
  await field(page, 'Number plate').fill('8NEW001');
  await expect(shown(page, 'will look for the old plate')).toBeVisible();
  await show(page, 'listing-editor', { tall: 4700 });
  await tap(page, 'Delete listing');
  await show(page, 'listing-delete-refused');
  await tap(page, 'Pause this car');
  await expect(
    page.getByRole('switch', { name: /^Ford F-150/ }),
  ).not.toBeChecked();
  await field(page, 'Model').fill('F-150 Lightning');
  await tap(page, 'Preview');
  await expect(shown(page, 'Ford F-150 Lightning')).toBeVisible();
  await show(page, 'listing-preview');
});

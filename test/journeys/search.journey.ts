import { range } from 'es-toolkit';
import { chooseTimes, openCar, truckOnOffer } from '../support/bookingSteps';
import { june } from '../support/dates';
import { expect, keeps, setPhone, shown, tap, test } from '../support/journey';
import { dragMap, north, stock } from '../support/search';

const cars = page => page.getByRole('button', { name: /^Ford / });
const car = (page, model) =>
  page.getByRole('button', { name: new RegExp(`^Ford ${model}\\b`) });

/** The models drawn, from the top down. A list recycles its rows in any order. */
const models = (page, { onScreen = false } = {}) =>
  cars(page).evaluateAll(
    (rows, margin) =>
      rows
        .map(row => ({ row, box: row.getBoundingClientRect() }))
        .filter(
          ({ box }) => box.bottom > -margin && box.top < innerHeight + margin,
        )
        .sort((a, b) => a.box.top - b.box.top)
        .map(({ row }) => /Ford (\w+)/.exec(row.innerText)[1]),
    onScreen ? 0 : Infinity,
  );
const expectModels = (page, expected) =>
  expect.poll(() => models(page)).toEqual(expected);

const tall = { viewport: { width: 390, height: 1600 } };

test('acceptance 1: an empty catalogue says so and offers a wider search', async ({
  world,
  open,
}) => {
  const page = await open(await world.person());
  await expect(shown(page, 'No cars here for these times')).toBeVisible();
  await tap(page, 'Widen search to 31 mi');
  await expect(shown(page, 'We looked everywhere within 31 mi.')).toBeVisible();

  await stock(world, [{ at: north(80), model: 'Ranger' }]);
  await tap(page, 'Widen search to 62 mi');
  await expect(car(page, 'Ranger')).toContainText(
    /50 mi away.*\$10\/h\$60\/day\$33 total/,
  );
});

test('place search: with location denied, nothing shows until a place is chosen', async ({
  world,
  open,
}) => {
  await stock(world, [
    { at: north(1), model: 'Ranger' },
    { at: { lat: 48.14, lng: 11.58 }, model: 'Puma', currency: 'EUR' },
  ]);
  const page = await open(await world.person(), '', {
    phone: { location: 'denied' },
  });
  await expect(shown(page, 'Where do you need a car?')).toBeVisible();
  await expect(cars(page)).toHaveCount(0);

  await tap(page, 'Choose a place');
  await page.getByRole('textbox', { name: 'Town or city' }).fill('München');
  await tap(page, /^Munich Bavaria, Germany/);
  await expectModels(page, ['Puma']);

  await tap(page, 'Where, Munich');
  await tap(page, 'Use my location');
  await expect(shown(page, 'Open settings')).toBeVisible();
  await setPhone(page, { location: 'allowed' });
  await tap(page, 'Use my location');
  await expectModels(page, ['Ranger']);

  await tap(page, 'Where, Near you');
  await expect(shown(page, 'Recent searches')).toBeVisible();
  await tap(page, /^Munich/);
  await expectModels(page, ['Puma']);
});

test('filters: they narrow and order the list, and say when nothing fits', async ({
  world,
  open,
}) => {
  await stock(world, [
    { at: north(1), model: 'Ranger' },
    { at: north(2), model: 'Galaxy', type: 'van', seats: 7, priceHour: 2000 },
    { at: north(3), model: 'Fiesta', type: 'car', priceHour: 500 },
  ]);
  const page = await open(await world.person(), '', tall);
  await expectModels(page, ['Ranger', 'Galaxy', 'Fiesta']);
  await tap(page, 'Van', 'tab');
  await expectModels(page, ['Galaxy']);
  await tap(page, 'All', 'tab');

  await tap(page, 'Filters');
  await tap(page, 'Price', 'radio');
  const most = page.getByRole('textbox', { name: 'Maximum trip total (USD)' });
  await most.fill('forty');
  await tap(page, 'Show cars');
  await expect(shown(page, 'Enter the amount in digits')).toBeVisible();
  await most.fill('$ 33,00');
  await tap(page, 'Show cars');
  await expectModels(page, ['Fiesta', 'Ranger']);
  await expect(shown(page, 'Within 16 mi · Cheapest first')).toBeVisible();

  await tap(page, 'Filters · 1');
  await tap(page, '7+', 'radio');
  await tap(page, 'Show cars');
  await expect(
    shown(page, 'Nothing within 16 mi fits your filters.'),
  ).toBeVisible();
  await tap(page, 'Filters · 2');
  await most.clear();
  await tap(page, 'Show cars');
  await expectModels(page, ['Galaxy']);
});

test('paging: every car comes once and in order, and a rare one is worth more looking', async ({
  world,
  open,
}) => {
  await stock(
    world,
    range(330).map(index => ({
      at: north(Math.floor(index / 2) / 9),
      id: `car-${1000 + index}`,
      model: `M${index}`,
      seats: index === 329 ? 9 : 5,
    })),
  );
  const page = await open(await world.person(), '', tall);
  const heading = await shown(page, /\d+ nearest cars/).innerText();
  const firstPage = parseInt(heading, 10);
  const seen = new Set();
  await expect(async () => {
    const drawn = await models(page, { onScreen: true });
    // A recycled row takes a moment to reach its place; then it is read again.
    const top = Number(drawn[0].slice(1));
    expect(drawn).toEqual(drawn.map((_, index) => `M${top + index}`));
    drawn.forEach(model => seen.add(model));
    await car(page, drawn.at(-1)).evaluate(row => row.scrollIntoView());
    expect(seen.size).toBeGreaterThan(firstPage);
  }).toPass({ intervals: [20], timeout: 60_000 });
  expect([...seen]).toEqual(range(seen.size).map(index => `M${index}`));
  expect(await cars(page).count()).toBeLessThan(20);

  await tap(page, 'Filters');
  await tap(page, '9+', 'radio');
  await tap(page, 'Show cars');
  await expect(shown(page, 'No match so far')).toBeVisible();
  await tap(page, 'Keep looking');
  await expectModels(page, ['M329']);
});

test('map: pins cluster, show their car, and follow a search of another area', async ({
  world,
  open,
}) => {
  const hostId = (await world.person()).id;
  await stock(world, [
    { at: north(-20), model: 'Ranger' },
    { at: north(10), model: 'Fiesta' },
    { at: north(10), model: 'Focus' },
    { at: north(11), model: 'Puma' },
    { at: north(60), model: 'Bronco', hostId },
  ]);
  const page = await open(await world.person());
  await expect(shown(page, '4 cars available')).toBeVisible();
  await tap(page, 'Map');
  await tap(page, 'Ford Ranger, $33 total');
  await expect(shown(page, '12 mi away')).toBeVisible();

  await tap(page, '3 cars');
  await expect(car(page, 'Puma')).toBeVisible();
  await tap(page, '2 cars');
  await expect(shown(page, '2 cars at this spot')).toBeVisible();
  await expect(car(page, 'Focus')).toBeVisible();
  await tap(page, 'Close');
  await tap(page, 'Back');

  await tap(page, 'Map');
  await expect(car(page, 'Ranger')).toBeVisible();
  await dragMap(page, 350);
  await tap(page, 'Search this area');
  await tap(page, 'Ford Bronco, $33 total');
  await tap(page, /^Ford Bronco New/);
  await expect(page).toHaveURL(/cars\/car-4/);
  await tap(page, 'Back');
  await tap(page, 'Back');
  await expect(
    page.getByRole('button', { name: 'Where, Map area' }),
  ).toBeVisible();
  await expect.poll(async () => (await models(page))[0]).toBe('Bronco');
});

test('favourites: a heart keeps a car until it is tapped again', async ({
  world,
  open,
}) => {
  await stock(world, [{ at: north(1), model: 'Ranger' }]);
  const renter = await world.person();
  const page = await open(renter);
  await tap(page, 'Add to favourites');
  await expect
    .poll(() => world.db.get('favourites', renter.id))
    .toMatchObject({ vehicleIds: ['car-0'] });

  await tap(page, 'Favourites');
  await expect(car(page, 'Ranger')).toContainText('$33 total');
  await world.db.transact(async tx =>
    tx.update('vehicles', 'car-0', { status: 'paused' }),
  );
  await expect(car(page, 'Ranger')).toContainText('Not available');
  await tap(page, 'Remove from favourites');
  await expect(shown(page, 'No favourites yet')).toBeVisible();
});

test('offline: Home shows its last results greyed after a restart, then catches up', async ({
  world,
  open,
}) => {
  await stock(world, [{ at: north(1), model: 'Ranger' }]);
  const page = await open(await world.person());
  const photo = car(page, 'Ranger').locator('> div').first();
  await expect(photo).toHaveCSS('opacity', '1');
  await keeps(page, 'Ranger');

  await setPhone(page, { network: 'offline' });
  await page.reload();
  await expect(
    shown(page, 'Offline. What you see may be out of date.'),
  ).toBeVisible();
  await expect(shown(page, 'Your last results')).toBeVisible();
  await expect(photo).toHaveCSS('opacity', '0.35');

  await stock(world, [{ at: north(2), id: 'new', model: 'Puma' }]);
  await setPhone(page, { network: 'online' });
  await expectModels(page, ['Ranger', 'Puma']);
  await expect(photo).toHaveCSS('opacity', '1');
});

test('Home drops a car once the renter has booked it', async ({
  world,
  open,
}) => {
  await world.car(await world.person());
  const page = await open(await world.person());
  await cars(page).click();
  await tap(page, /^Book/);
  await tap(page, /^Pay/);
  await expect(page).toHaveURL(/trips\//);
  await tap(page, 'Back');
  await tap(page, /Home/, 'tab');
  await expect(shown(page, 'No cars here for these times')).toBeVisible();
});

test('a delivered total and a long plan both carry over to Car detail', async ({
  world,
  open,
}) => {
  const { renter, car: truck } = await truckOnOffer(world, {
    deliveryEnabled: true,
  });
  const page = await openCar(open, renter, truck);
  const total = amount =>
    page.getByRole('group', { name: `Total: ${amount}`, exact: true });
  await chooseTimes(page, [4, 10], [7, 10]);
  await tap(page, 'Back');
  await tap(page, 'Filters');
  await tap(page, 'Delivers to me', 'switch');
  await tap(page, 'Show cars');
  await tap(page, /^Ford.*\$218/);
  await expect(total('$218')).toBeVisible();
  await tap(page, 'Add address');
  await page.getByRole('textbox').first().fill('12 Hill Road');
  await tap(page, 'Confirm place');
  await tap(page, 'Book');
  await expect(shown(page, 'Pay $218')).toBeVisible();

  await tap(page, 'Back');
  await tap(page, /^I’ll collect it/, 'radio');
  await expect(total('$198')).toBeVisible();
  await world.setClock(june(5, 9));
  await expect(total('$132')).toBeVisible();
});

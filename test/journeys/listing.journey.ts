import { range } from 'es-toolkit';
import { formatTime } from '@domain/format';
import { dayRange } from '@domain/zones';
import { YEAR } from '../support/dates';
import {
  button,
  expect,
  field,
  keeps,
  phoneStorage,
  shown,
  tap,
  test,
} from '../support/journey';

const zone = 'America/Los_Angeles';

async function fill(page, values) {
  for (const [name, text] of Object.entries(values)) {
    await field(page, name).fill(text);
  }
}

async function describeTruck(page, photos) {
  for (const number of range(1, photos + 1)) {
    await tap(page, /^Add photos/);
    await tap(page, 'Take a photo');
    await expect(page.getByLabel(/: Uploaded$/)).toHaveCount(number);
  }
  await fill(page, {
    Make: 'Ford',
    Model: 'F-150',
    Year: '2023',
    'Number plate': '8krb150',
    'Daily price': '$ 60',
    'Pairing code': '123 456',
  });
  await tap(page, 'Truck', 'radio');
  await pinAddress(page, '250 Valencia Street');
}

async function pinAddress(page, address) {
  await tap(page, /^Address:/);
  await field(page, 'Address').fill(address);
  await expect(shown(page, 'Tap the map to move the pin')).toBeVisible();
  await tap(page, 'Confirm place');
}

test('acceptance 2: a listed truck shows under the Truck tab', async ({
  world,
  open,
}) => {
  const [host, renter] = await Promise.all([world.person(), world.person()]);
  const page = await open(host, 'listings/new');
  await describeTruck(page, 3);
  await fill(page, { 'Hourly price': '10' });
  await expect(shown(page, 'You earn $8.50')).toBeVisible();

  await tap(page, 'Block times');
  const sheet = page.getByRole('dialog');
  await tap(sheet, 'Next month');
  await tap(sheet, / 15, /);
  await tap(sheet, 'Block');
  await tap(page, 'Save and publish');
  await expect(shown(page, 'Your car is listed')).toBeVisible();

  const [car] = await world.all('vehicles');
  expect(car).toMatchObject({
    priceHour: 1000,
    priceDay: 6000,
    blocked: [dayRange(`${YEAR}-07-15`, zone)],
  });
  expect(car.photoUrls).toHaveLength(3);

  const home = await open(renter);
  await tap(home, /^Truck/, 'tab');
  await expect(shown(home, 'Ford F-150')).toBeVisible();
});

test('acceptance 3: with no hourly price nothing is saved', async ({
  world,
  open,
}) => {
  const page = await open(await world.person(), 'listings/new');
  await describeTruck(page, 1);
  await shown(page, 'Gap between trips').scrollIntoViewIfNeeded();
  await tap(page, 'Save and publish');
  await expect(page.getByRole('alert')).toHaveText(['Fill this in.']);
  await expect(field(page, 'Hourly price')).toBeInViewport();
  expect(await world.all('listings')).toEqual([]);
  expect(await world.all('vehicles')).toEqual([]);
});

test('listing: a draft survives a reload, and is saved or discarded', async ({
  world,
  open,
}) => {
  const host = await world.person();
  const car = await world.car(host, { shots: ['left', 'front'] });
  const page = await open(host, `listings/${car.id}`);
  await fill(page, { Model: 'Ranger' });
  await tap(page, 'Discard');
  await tap(page, 'Discard changes');
  await expect(field(page, 'Model')).toHaveValue('F-150');

  await tap(page, 'Photo 2: Uploaded');
  await tap(page, 'Make it the cover');
  await tap(page, /^Currency:/);
  await field(page, 'Search').fill('euro');
  await tap(page, /^EUR/, 'radio');
  await tap(page, 'Change');
  await expect(field(page, 'Daily price')).toHaveValue('');
  await fill(page, { 'Hourly price': '12,50', 'Daily price': '70' });
  await tap(page, '30 min', 'radio');
  await expect(page.getByRole('radio', { name: '30 min' })).toBeChecked();
  await keeps(page, 'priceDay\\":\\"70');

  await page.reload();
  await expect(field(page, 'Hourly price')).toHaveValue('12,50');
  await tap(page, 'Save changes');
  await expect(shown(page, 'Your changes are published')).toBeVisible();
  expect(await world.db.need('vehicles', car.id)).toMatchObject({
    model: 'F-150',
    currency: 'EUR',
    priceHour: 1250,
    turnaroundMinutes: 30,
    photoUrls: [...car.photoUrls].reverse(),
  });
});

test('listing: a typed address is not dropped unasked, and no lockbox code is kept', async ({
  world,
  open,
}) => {
  const page = await open(await world.person(), 'listings/new');
  await tap(page, /^Address:/);
  await field(page, 'Address').fill('250 Valencia Street');
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await expect(field(page, 'Address')).toHaveValue('250 Valencia Street');
  await tap(page, 'Close');
  await tap(page, 'Leave');

  await tap(page, /^Lockbox/, 'radio');
  await fill(page, { 'Lockbox code': 'XK4821', Make: 'Ford' });
  await keeps(page, 'Ford');
  expect(await phoneStorage(page)).not.toContain('XK4821');
});

test('listing: a copy becomes a second car, and the first is deleted', async ({
  world,
  open,
}) => {
  const host = await world.person();
  const car = await world.car(host);
  const page = await open(host, `listings/${car.id}`);
  await tap(page, /^Copy this listing/);
  await expect(shown(page, 'This is a copy')).toBeVisible();
  await expect(field(page, 'Number plate')).toHaveValue('');
  await fill(page, { 'Number plate': '2ND', 'Pairing code': '12' });
  await tap(page, 'Save and publish');
  await expect(shown(page, 'No device shows that')).toBeInViewport();
  await fill(page, { 'Pairing code': '222 333' });
  await tap(page, 'Save and publish');

  // A published draft is gone, so the next copy starts afresh.
  await tap(page, /^Copy this listing/);
  await expect(field(page, 'Number plate')).toHaveValue('');
  await tap(page, 'Back');

  await tap(page, 'Delete listing');
  await tap(page, 'Delete for good');
  await expect(shown(page, 'The listing is deleted')).toBeVisible();
  expect(await world.all('vehicleSecrets')).toMatchObject([
    { plate: '2ND', accessDeviceId: 'device_222333' },
  ]);
});

test('fleet: find, pause, resume and block several of 50 cars', async ({
  world,
  open,
}) => {
  const { host, car, booking } = await world.trip('confirmed');
  const secrets = await world.db.need('vehicleSecrets', car.id);
  await world.db.transact(async tx =>
    range(1, 50).forEach(index => {
      const id = `van${index}`;
      tx.set('vehicles', {
        ...car,
        id,
        make: 'Toyota',
        model: 'Sienna',
        booked: [],
      });
      tx.set('vehicleSecrets', { ...secrets, id, plate: `VAN-${100 + index}` });
    }),
  );
  const count = async isCounted =>
    (await world.all('vehicles')).filter(isCounted).length;
  const page = await open(host, 'fleet');

  await tap(page, 'All (50)', 'checkbox');
  await tap(page, 'Pause');
  await expect(shown(page, '50 cars paused')).toBeVisible();
  await field(page, 'Find by name or plate').fill('van 14');
  await tap(page, 'All (11)', 'checkbox');
  await tap(page, 'Resume');
  await expect(shown(page, 'these 11 cars again')).toBeVisible();
  expect(await count(each => each.status === 'active')).toBe(11);

  await field(page, 'Find by name or plate').clear();
  await tap(page, 'All (50)', 'checkbox');
  await tap(page, 'Block 50 cars');
  await tap(page, 'Block');
  await expect(
    shown(page, 'Ana Silva has booked your Ford F-150'),
  ).toBeVisible();
  await tap(page, 'Close');
  await tap(page, 'Ford F-150 8KRB150', 'checkbox');
  await tap(page, 'Block 49 cars');
  await tap(page, 'Block');
  await expect(shown(page, 'Blocked on 49 cars')).toBeVisible();
  const { start } = dayRange(`${YEAR}-06-02`, zone);
  expect(await count(each => each.blocked[0]?.start === start)).toBe(49);

  const date = formatTime(start, zone, 'date', 'en-US');
  await field(page, 'Find by name or plate').fill('van 101');
  await expect(button(page, `Toyota Sienna, ${date}, Blocked`)).toHaveCount(1);
  await tap(page, `Toyota Sienna, ${date}, Blocked`);
  await tap(page, /^Blocked/);
  await tap(page, 'Remove');
  await expect(shown(page, 'No trips or blocks')).toBeVisible();
  await tap(page, 'Back');
  await field(page, 'Find by name or plate').fill('ford');
  await tap(page, `Ford F-150, ${date}, Trip`);
  await expect(page).toHaveURL(`/trips/${booking.id}`);
});

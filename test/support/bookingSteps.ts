import { CARD_EXPIRY, YEAR } from './dates';
import { shown, tap } from './journey';

export async function truckOnOffer(world, carOptions = {}, renterOptions = {}) {
  const [host, renter] = await Promise.all([
    world.person({ displayName: 'Marcus Reed' }),
    world.person(renterOptions),
  ]);
  const car = await world.car(host, carOptions);
  return { host, renter, car };
}

/** Opens Car detail, and waits for its calendar. */
export async function openCar(open, person, car, options = {}) {
  const page = await open(person, `cars/${car.id}`, options);
  await shown(page, /^(June|juin) \d{4}$/).waitFor();
  return page;
}

export async function reprice(world, host, car, priceHour) {
  await world.db.transact(async tx =>
    tx.update('listings', car.id, { priceHour }),
  );
  await host.call('listing.publish', { vehicleId: car.id, pairingCode: null });
}

/** From Car detail, sets a start and a return, each as a day of June and an hour. */
export async function chooseTimes(page, [firstDay, from], [lastDay, until]) {
  await tap(page, 'Edit times');
  await page.getByRole('tab', { name: /^Start/i }).waitFor();
  await tap(page, new RegExp(`^June ${firstDay}, ${YEAR}`));
  await page.getByLabel('Start time').selectOption(String(from * 60));
  await tap(page, new RegExp(`^June ${lastDay}, ${YEAR}`));
  await page.getByLabel('Return time').selectOption(String(until * 60));
  await tap(page, 'Use these times');
}

export async function enterCard(
  page,
  number,
  expiry = CARD_EXPIRY,
  code = '123',
) {
  await page.getByLabel('Card number').fill(number);
  await page.getByLabel('Expiry').fill(expiry);
  await page.getByLabel('Security code').fill(code);
  await tap(page, 'Save card');
}

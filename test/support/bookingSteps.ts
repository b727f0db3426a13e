import { shown, tap } from './journey';

/** A time in June 2031 on San Francisco's clocks. */
export const june = (day, hour) => Date.UTC(2031, 5, day, hour + 7);

/** A host's truck and a renter, at 07:00 on 2 June. The app suggests 09:00 to 12:00. */
export async function truckOnOffer(world, carOptions = {}, renterOptions = {}) {
  await world.setClock(june(2, 7));
  const [host, renter] = await Promise.all([
    world.person({ displayName: 'Marcus Reed' }),
    world.person(renterOptions),
  ]);
  const car = await world.car(host, carOptions);
  return { host, renter, car };
}

/** Opens Car detail, and waits until the app has learnt that it is June. */
export async function openCar(open, person, car, options = {}) {
  const page = await open(person, `cars/${car.id}`, options);
  await shown(page, /^(June|juin) 2031$/).waitFor();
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
  await tap(page, new RegExp(`^June ${firstDay}, 2031`));
  await page.getByLabel('Start time').selectOption(String(from * 60));
  await tap(page, new RegExp(`^June ${lastDay}, 2031`));
  await page.getByLabel('Return time').selectOption(String(until * 60));
  await tap(page, 'Use these times');
}

export async function enterCard(page, number, expiry = '1238', code = '123') {
  await page.getByLabel('Card number').fill(number);
  await page.getByLabel('Expiry').fill(expiry);
  await page.getByLabel('Security code').fill(code);
  await tap(page, 'Save card');
}

import { carAt, countsOf, writeCity } from '../../bench/search/city';

/** So many km north of where the pretend phone starts. */
export const north = km => ({ lat: 37.7749 + km / 111.2, lng: -122.4194 });

/** Writes cars straight into an empty catalogue. Each is the truck, changed. */
export function stock(world, cars) {
  const vehicles = cars.map(({ at, ...car }, index) =>
    carAt(at, { id: `car-${index}`, ...car }),
  );
  return writeCity(world.db, { vehicles, carCounts: countsOf(vehicles) });
}

export async function dragMap(page, down) {
  await page.mouse.move(30, 250);
  await page.mouse.down();
  await page.mouse.move(30, 250 + down, { steps: 3 });
  await page.mouse.up();
}

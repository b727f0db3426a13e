import { paths } from '@domain/paths';
import { expect, field, tap } from './journey';

const sides = ['Front', 'Back', 'Left side', 'Right side'];

export const commandsOf = async world =>
  (await world.observe()).commands.map(command => command.kind);

export const photoTiles = (page, state) =>
  page.getByRole('button', { name: new RegExp(`: ${state}$`) });

export async function photographCar(page) {
  for (const [index, side] of sides.entries()) {
    await tap(page, `${side}: Add a photo`);
    await expect(photoTiles(page, 'Add a photo')).toHaveCount(3 - index);
  }
}

export async function enterReadings(page, odometer, level) {
  await field(page, 'Odometer').fill(odometer);
  await field(page, 'Fuel level').fill(level);
}

/** A confirmed trip at its start, with the renter's phone on Check-in. */
export async function atCheckIn(
  { world, open },
  options = {},
  phoneOptions = {},
) {
  const trip = await world.trip('confirmed', options);
  await world.passTo(trip.booking.start);
  const page = await open(
    trip.renter,
    paths.trip(trip.booking.id),
    phoneOptions,
  );
  await tap(page, 'Check-in');
  return { ...trip, page };
}

/** An active trip, with the renter's phone on its countdown. */
export async function onActiveTrip({ world, open }, options = {}) {
  const trip = await world.trip('active', options);
  const page = await open(trip.renter, paths.trip(trip.booking.id));
  await tap(page, 'Open active trip');
  return { ...trip, page };
}

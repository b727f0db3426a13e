import {
  chooseTimes,
  enterCard,
  openCar,
  reprice,
  truckOnOffer,
} from '../support/bookingSteps';
import { CARD_EXPIRY, june } from '../support/dates';
import { setPhone, shown, tap } from '../support/journey';
import { scene } from '../support/scene';

scene('booking a car', async ({ world, open, show }) => {
  const { host, renter, car } = await truckOnOffer(world, {
    deliveryEnabled: true,
    shots: ['left', 'front', 'back'],
  });
  await world.book(await world.person(), car, {
    start: june(10, 14),
    end: june(13, 11),
  });
  const page = await openCar(open, renter, car);
  await shown(page, 'No reviews yet').waitFor();
  await page
    .locator('img')
    .last()
    .evaluate(photo => photo.decode());
  await show(page, 'booking-car');

  await chooseTimes(page, [5, 9], [5, 19]);
  await tap(page, /^Deliver it to me/, 'radio');
  await page.getByRole('textbox').first().fill('1 Market Street');
  await tap(page, 'Confirm place');
  await show(page, 'booking-car-whole', { tall: 2700 });

  await tap(page, 'Edit times');
  await page.getByLabel('Start time').waitFor();
  await tap(page, /^June 7, /);
  await tap(page, /^June 10, /);
  await show(page, 'booking-times-taken');
  await tap(page, 'Back');

  await tap(page, 'Book');
  await show(page, 'booking-checkout', { tall: 1400 });
  await reprice(world, host, car, 1200);
  await shown(page, 'changed the price').waitFor();
  await show(page, 'booking-checkout-repriced');
  await tap(page, /^Continue at/);
  await setPhone(page, { network: 'offline' });
  await tap(page, /^Pay/);
  await show(page, 'booking-checkout-offline');
  await setPhone(page, { network: 'online' });
  await world.control({ card: 'decline' });
  await tap(page, /^Pay/);
  await shown(page, 'declined').waitFor();
  await show(page, 'booking-checkout-declined');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await shown(page, 'Finish your booking').waitFor();
  await show(page, 'booking-resume');
});

scene('requesting a car abroad, and cards', async ({ world, open, show }) => {
  const { renter, car } = await truckOnOffer(
    world,
    {
      make: 'Lamborghini',
      model: 'Aventador LP 780-4 Ultimae Roadster',
      type: 'exotic',
      art: { body: 'exotic', colour: '#F59E0B', backdrop: 2 },
      lat: 35.66,
      lng: 139.7,
      currency: 'JPY',
      priceHour: 485_000,
      priceDay: 2_900_000,
      minHours: 2,
      instantBook: false,
      accessMethod: 'lockbox',
    },
    { licence: { status: 'pending' }, cardNumber: null },
  );
  const page = await open(renter, 'cards');
  await shown(page, 'No saved cards').waitFor();
  await show(page, 'booking-cards-empty');
  await tap(page, 'Add a card');
  await enterCard(page, '4242 4242 4242 4241', '1220', '1');
  await show(page, 'booking-card-sheet');
  await enterCard(page, '3782 822463 10005', CARD_EXPIRY, '1234');
  await shown(page, 'American Express ending').waitFor();
  await show(page, 'booking-cards');
  await tap(page, /^American Express/);
  await show(page, 'booking-card-options');

  const french = await openCar(open, renter, car, { locale: 'fr-FR' });
  await shown(french, 'Votre trajet').waitFor();
  await show(french, 'booking-car-french');
  await tap(french, 'Demander');
  await show(french, 'booking-checkout-request-french');
  await tap(french, 'Retour');
  await world.db.transact(async tx =>
    tx.update('users', renter.id, { licence: null }),
  );
  await shown(french, 'Ajouter mon permis').waitFor();
  await show(french, 'booking-car-no-licence-french');
});

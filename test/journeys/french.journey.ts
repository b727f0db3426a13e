import { HOUR } from '@domain/time';
import { CARD_EXPIRY, YEAR } from '../support/dates';
import { expect, field, shown, tap, test } from '../support/journey';

const paris = { lat: 48.8566, lng: 2.3522 };

async function inspect(page, odometer) {
  for (const side of ['Avant', 'Arrière', 'Côté gauche', 'Côté droit']) {
    await tap(page, `${side}: Ajouter une photo`);
    await page.getByRole('button', { name: `${side}: Envoyée` }).waitFor();
  }
  await field(page, 'Compteur').fill(odometer);
  await field(page, 'Niveau de carburant').fill('75');
}

test('french: a whole rental in Paris, in the renter’s own words and forms', async ({
  world,
  open,
}) => {
  await world.setClock(Date.UTC(YEAR, 5, 2, 12));
  const [host, renter] = await Promise.all([
    world.person({ displayName: 'Camille Roy' }),
    world.person({ displayName: 'Léa Martin', cardNumber: null }),
  ]);
  await world.car(host, {
    ...paris,
    lat: 48.87,
    currency: 'EUR',
    priceHour: 1250,
  });
  const page = await open(renter, '', {
    locale: 'fr-FR',
    timezoneId: 'Europe/Paris',
    phone: { place: paris },
  });

  await expect(shown(page, /2\sjuin.*16:00/)).toBeVisible();
  await expect(shown(page, /1,5\skm/)).toBeVisible();
  await shown(page, /41,25\s€/).click();
  await tap(page, 'Réserver');
  await expect(shown(page, 'Émissions du trajet compensées')).toBeVisible();
  await tap(page, 'Ajouter une carte');
  await field(page, 'Numéro de carte').fill('4242 4242 4242 4242');
  await field(page, 'Expiration').fill(CARD_EXPIRY);
  await field(page, 'Cryptogramme').fill('123');
  await tap(page, 'Enregistrer la carte');
  await tap(page, /^Payer 41,25\s€/);
  await expect(shown(page, 'Historique et reçu')).toBeVisible();

  const { mailbox } = await world.observe();
  expect(mailbox.find(({ to }) => to === renter.email)).toMatchObject({
    subject: 'Votre trajet est confirmé',
    text: expect.stringMatching(/2\sjuin.*16:00.*41,25\s€/),
  });
  expect(mailbox.find(({ to }) => to === host.email).subject).toBe(
    'Your Ford F-150 is booked',
  );

  const [{ start }] = await world.all('bookings');
  await world.passTo(start);
  await tap(page, 'Prendre la voiture');
  await inspect(page, '42 000');
  await tap(page, 'Envoyer et ouvrir');
  await page.getByRole('timer').waitFor();
  await world.pass(2 * HOUR);
  await tap(page, 'Rendre');
  await inspect(page, '42 085');
  await tap(page, 'Verrouiller');
  await tap(page, 'Envoyer');
  await tap(page, '5 étoiles', 'radio');
  await tap(page, 'Envoyer l’avis');

  await expect.poll(() => world.all('reviews')).toMatchObject([{ stars: 5 }]);
  expect(await world.all('bookings')).toMatchObject([
    { status: 'completed', total: 4125, checkOut: { odometerKm: 42_085 } },
  ]);
});

import { paths } from '@domain/paths';
import { HOUR } from '@domain/time';
import { addClaim } from '@dev/world/claims';
import { enterCard } from '../support/bookingSteps';
import { claimedTrip, lateTrip } from '../support/claims';
import { expect, setPhone, shown, tap } from '../support/journey';
import { scene } from '../support/scene';

/** Known damage, corrected readings, a library photo, an extra one, and a lock that failed. */
async function untidyTrip(world) {
  const { host, renter, car, booking } = await world.trip('confirmed');
  const bookingId = booking.id;
  await host.call('damage.mark', {
    vehicleId: car.id,
    angle: 'back',
    note: 'Small dent in the tailgate',
    photoUrl: null,
  });
  await world.checkIn(booking);
  await renter.call('trip.correctReadings', {
    bookingId,
    odometerKm: 42_010,
    fuelPct: 75,
  });
  await world.pass(4 * HOUR);
  const { checkIn, checkOut } = await world.checkOut(booking);
  await world.db.transact(async tx =>
    tx.update('bookings', bookingId, {
      checkOut: {
        ...checkOut,
        lockFailed: true,
        photoUrls: [...checkOut.photoUrls, checkIn.photoUrls[2]],
        libraryPhotoUrls: [checkOut.photoUrls[1]],
      },
    }),
  );
  return { host, bookingId };
}

scene(
  'the host reviews a check-out, marks damage and files a claim',
  async ({ world, open, show }) => {
    const { host, bookingId } = await untidyTrip(world);
    const page = await open(host, paths.evidence(bookingId));
    await shown(page, 'Small dent in the tailgate').waitFor();
    await show(page, 'claims-review', { tall: 2150 });
    await tap(page, /^Enlarge: Back at check-out/);
    await show(page, 'claims-viewer');
    await tap(page, 'Close');
    await tap(page, 'Accept check-out');
    await show(page, 'claims-accept-check-out');
    await tap(page, 'Not now');

    await tap(page, /Condition history/);
    await tap(page, 'Mark as repaired: Small dent in the tailgate');
    await show(page, 'claims-repair');
    await tap(page, 'Yes, repaired');
    await shown(page, /^Repaired /).waitFor();
    await tap(page, 'Left side', 'radio');
    await tap(page, 'Mark damage');
    await page.getByLabel('What is it?').fill('Scuff on the rear wheel arch');
    await tap(page, 'Left side at check-in', 'checkbox');
    await show(page, 'claims-mark-damage');
    await tap(page, 'Save mark');
    await shown(page, 'Damage marked').waitFor();
    await shown(page, 'Damage marked').waitFor({ state: 'hidden' });
    await show(page, 'claims-condition', { tall: 1100 });
    await tap(page, 'Mark damage');
    await expect(page.getByLabel('What is it?')).toHaveValue('');
    await tap(page, 'Not now');
    await tap(page, 'Back');

    await tap(page, 'File a claim');
    await page.getByLabel('Amount').fill('ten');
    await tap(page, 'Send claim');
    await shown(page, /Enter the amount in digits/).waitFor();
    await show(page, 'claims-file-refused', { tall: 1200 });
    await tap(page, 'Fuel', 'tab');
    await page.getByLabel('What happened?').fill('The tank was not refilled.');
    await page.getByLabel('Amount').fill('18.40');
    await setPhone(page, { network: 'offline' });
    await tap(page, 'Photo 1: Add a photo');
    await tap(page, 'Take a photo');
    await shown(page, 'Waiting for photos').waitFor();
    await show(page, 'claims-file-offline', { tall: 1100 });
    await setPhone(page, { network: 'online' });
    await tap(page, 'Send claim');
    await tap(page, 'Withdraw claim');
    await show(page, 'claims-withdraw');
    await tap(page, 'Yes, withdraw');
    await shown(page, /You withdrew this claim/).waitFor();
    await tap(page, 'Back');
    await tap(page, 'File a claim');
    await expect(page.getByLabel('Amount')).toHaveValue('');
    await tap(page, 'Back');
    await tap(page, 'Accept check-out');
    await tap(page, 'Yes, accept');
    await shown(page, /No new damage or fuel claim/).waitFor();
  },
);

scene(
  'the renter answers a large claim with a card that declines',
  async ({ world, open, show }) => {
    const host = await world.person({
      displayName: 'Maximiliana Featherstonehaugh-Cholmondeley',
    });
    const earlier = await claimedTrip(world, { host });
    await earlier.accept();
    const renter = await world.person();
    const booking = await world.checkOut(
      await world.checkIn(await world.book(renter, earlier.car)),
    );
    await addClaim(world, booking, { amount: 12_345_678 });
    const page = await open(renter, 'trips');
    await tap(page, /^Past/, 'tab');
    await shown(page, 'Damage claim · $123,456.78').waitFor();
    await shown(page, /^Accept or contest by/).waitFor();
    await show(page, 'claims-on-trips');
    await tap(page, 'See the claim');
    await page
      .getByRole('img', { name: 'Known damage: Left side' })
      .locator('img')
      .waitFor();
    await show(page, 'claims-answer', { tall: 1500 });
    await tap(page, 'Contest');
    await show(page, 'claims-contest');
    await tap(page, 'Not now');
    await world.control({ card: 'decline' });
    await tap(page, /^Accept and pay/);
    await tap(page, /^Pay .* now$/);
    await shown(page, /Your card was declined/).waitFor();
    await show(page, 'claims-pay-declined');
    await tap(page, 'Not now');
    await show(page, 'claims-unpaid');
    await world.control({ card: 'approve' });
    await tap(page, 'Pay $123,456.78');
    await tap(page, 'Add a card');
    await page.getByLabel('Card number').fill('5555555555554444');
    await show(page, 'claims-new-card');
    // Escape does what Android's back button does: it closes the top sheet alone.
    await page.keyboard.press('Escape');
    await tap(page, 'Add a card');
    await enterCard(page, '5555555555554444');
    await expect(page.getByRole('radio', { name: /4444/ })).toBeChecked();
    await tap(page, /^Pay .* now$/);
    await shown(page, /This is settled/).waitFor();
  },
);

scene('a French host waives a late charge', async ({ world, open, show }) => {
  const { host, booking, claimId } = await lateTrip(world);
  const page = await open(host, paths.claim(claimId), { locale: 'fr-FR' });
  await shown(page, 'Retour prévu').waitFor();
  await show(page, 'claims-late');
  await world.checkOut(booking);
  await tap(page, 'Annuler les frais de retard');
  await shown(page, /C’est définitif/).waitFor();
  await show(page, 'claims-waive');
  await tap(page, 'Oui, les annuler');
  await shown(page, /Nous avons remboursé/).waitFor();
  await show(page, 'claims-waived');
});

scene('a car before its first trip', async ({ world, open, show }) => {
  const { host, booking } = await world.trip('confirmed');
  const page = await open(host, paths.evidence(booking.id));
  await shown(page, /once the renter has checked in/).waitFor();
  await show(page, 'claims-evidence-empty');
  await tap(page, /Condition history/);
  await shown(page, 'No inspections yet').waitFor();
  await show(page, 'claims-condition-empty');
});

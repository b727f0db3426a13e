import { rates } from '@domain/limits';
import { paths } from '@domain/paths';
import { DAY, MINUTE } from '@domain/time';
import { sees, setPhone, tap } from '../support/journey';
import { scene } from '../support/scene';

const change = (world, ...update) =>
  world.db.transact(async tx => tx.update(...update));

scene('threads', async ({ world, open, show }) => {
  const renter = await world.person();
  // On the emulator, a busy listener can miss that its document was created.
  await world.db.transact(async tx =>
    tx.set('messageCounts', { id: renter.id, count: 1 }),
  );
  const page = await open(renter, 'messages');
  await sees(page, 'No conversations yet');
  await show(page, 'messages-empty');

  await world.setClock(Date.now() - DAY);
  const { host, booking } = await world.trip('confirmed', {
    renter,
    inHours: 30,
  });
  await world.message(
    renter,
    booking,
    'Hi Marcus! Will a two-metre sofa fit in the bed?',
  );
  await world.message(
    host,
    booking,
    'Easily, with the tailgate down. There are straps behind the seat.',
  );
  await world.setClock(Date.now() - 20 * MINUTE);
  await world.message(renter, booking, 'Perfect, thanks');
  await world.message(
    host,
    booking,
    'Shit, sorry. It is parked by the blue gate.',
  );
  const other = await world.person({
    displayName: 'Maximiliana Featherstonehaugh-Cholmondeley',
  });
  await world.trip('requested', { renter, host: other });
  await sees(page, 'Maximiliana');
  await sees(page, '****, sorry.');
  await show(page, 'messages-list');

  await tap(page, /Marcus Reed/);
  await sees(page, 'Perfect, thanks');
  await show(page, 'messages-thread');
  await tap(page, /^\*{4}, sorry/);
  await sees(page, 'Report this message');
  await show(page, 'messages-report');
  await tap(page, 'Show the hidden words');
  await sees(page, 'Shit, sorry.');
  await tap(page, 'Report this message');
  await page.getByRole('radio').first().click();
  await tap(page, 'Send report');
  await sees(page, 'Block Marcus Reed?');
  await tap(page, 'Back');
  await setPhone(page, { network: 'offline' });
  await page.getByRole('textbox').fill('I am on my way');
  await tap(page, 'Send');
  await show(page, 'messages-unsent');
  await setPhone(page, { network: 'online' });
  await page.getByRole('textbox').fill('Far too long. '.repeat(144));
  await sees(page, '15 characters too long');
  await show(page, 'messages-too-long');

  await tap(page, 'Back');
  await tap(page, /Maximiliana/);
  await change(world, 'messageCounts', renter.id, {
    count: rates.message.most,
    since: world.now() - MINUTE,
  });
  await sees(page, 'You can send more in');
  await show(page, 'messages-muted');
  await change(world, 'users', renter.id, { blockedIds: [other.id] });
  await sees(page, 'You blocked');
  await show(page, 'messages-blocked');
  await change(world, 'profiles', other.id, { deleted: true, displayName: '' });
  await sees(page, 'has deleted their account');
  await show(page, 'messages-deleted');
});

scene('notices', async ({ world, open, show }) => {
  const host = await world.person({ displayName: 'Marcus Reed' });
  const page = await open(host, 'inbox');
  await sees(page, 'Nothing new');
  await show(page, 'messages-inbox-empty');

  const { renter, booking } = await world.trip('completed', { host });
  await host.call('notices.readAll', {});
  await world.pass(DAY);
  await world.message(
    renter,
    booking,
    'I think I left my sunglasses in the door.',
  );
  await sees(page, 'sunglasses');
  await show(page, 'messages-inbox');
  await tap(page, 'Notification settings');
  await sees(page, 'Urgent news');
  await show(page, 'messages-settings');
});

scene('reviews', async ({ world, open, show }) => {
  const { host, renter, booking } = await world.trip('completed');
  const page = await open(renter, paths.review(booking.id));
  await tap(page, '4 stars', 'radio');
  await show(page, 'messages-review');
  await world.setClock(booking.completedAt + 11 * DAY);
  await sees(page, 'Reviews have closed');
  await show(page, 'messages-review-closed');
  await world.setClock(booking.completedAt);
  await change(world, 'profiles', host.id, { deleted: true });
  await sees(page, 'has deleted their account');
  await show(page, 'messages-review-left');
  await change(world, 'profiles', host.id, { deleted: false });
  await page
    .getByRole('textbox')
    .fill('Clean, and the sofa went in with room to spare.');
  await tap(page, 'Send review');
  await sees(page, 'Review sent');
  await show(page, 'messages-review-sealed');
  await world.review(host, booking, 5, 'Back early and spotless, no bullshit.');
  await sees(page, 'spotless, no ********.');
  await show(page, 'messages-review-public');
});

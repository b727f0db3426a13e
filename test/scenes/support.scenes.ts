import { paths } from '@domain/paths';
import { addClaim } from '@dev/world/claims';
import {
  addAgent,
  failedPayout,
  lockedOutTrip,
  pendingDriver,
  reviewedTrip,
  stuckRefund,
} from '../support/desk';
import { setPhone, shown, tap } from '../support/journey';
import { scene } from '../support/scene';

/** Gives a function that taps its way somewhere, waits for a text there and shows it. */
const walker = (page, show) => async (taps, text, name, tall?) => {
  for (const each of taps) {
    await tap(page, each);
  }
  await shown(page, text).waitFor();
  await show(page, `support-${name}`, { tall });
};

scene('help, a question and a report', async ({ world, open, show }) => {
  const [ana, agent] = [await world.person(), await addAgent(world)];
  const car = await world.car(
    await world.person({ displayName: 'Marcus Reed' }),
  );
  const { caseId } = await ana.call('support.ask', {
    bookingId: (await world.book(ana, car)).id,
    text: 'Can my partner drive too?',
  });
  await agent.call('desk.closeCase', {
    caseId,
    reason: 'Only the renter whose licence we verified may drive.',
  });
  const page = await open(ana, paths.car(car.id));
  const visit = walker(page, show);
  await visit(
    ['Report this listing', 'Send report'],
    'Choose a reason.',
    'report',
  );
  await tap(page, 'False or misleading', 'radio');
  await visit(['Send report'], 'Block Marcus Reed?', 'report-sent');
  await page.goto(`/${paths.help}`);
  await visit([/running late/], /^Answered$/, 'help', 1250);
  await tap(page, 'Ask support');
  await page.getByRole('textbox').fill('Where is my refund?');
  await setPhone(page, { network: 'offline' });
  await visit(['Send question'], /offline/i, 'ask-offline');
});

async function busyDesk(world) {
  const { host, renter } = await failedPayout(world);
  const people = { host, renter };
  await world.control({ payouts: 'fail' });
  await lockedOutTrip(world, people);
  const { booking, car, review } = await reviewedTrip(world, people);
  const { id: claimId } = await addClaim(world, booking);
  await renter.call('claim.contest', {
    claimId,
    note: 'It was there before.',
    photoUrls: [],
  });
  await world.message(renter, booking, 'The door was already marked.');
  await world.message(host, booking, 'Not that I ever saw.');
  await host.call('support.report', {
    kind: 'review',
    id: review.id,
    reason: 'abusive',
    text: 'This is revenge for my claim.',
  });
  await pendingDriver(world, 'Kenji Mori');
  await world.book(
    await pendingDriver(world, 'Maximiliana Featherstonehaugh-Cholmondeley'),
    car,
  );
  await stuckRefund(world, people);
  return { host, booking };
}

scene('the support desk', async ({ world, open, show }) => {
  const { host, booking } = await busyDesk(world);
  const page = await open(await addAgent(world), 'desk');
  const visit = walker(page, show);
  const home = ['Back', 'Back'];
  await visit([], /kg this month/, 'desk', 950);
  await visit([/^Licences/], /Trip starts in/, 'licences');
  await visit([/Maximiliana/], 'D1234567', 'licence');
  await visit(
    [...home, /^Claims to decide/, /\$120/],
    'It was there before.',
    'claim',
    1500,
  );
  await visit(['Uphold'], /enter less/, 'reason');
  await visit(
    ['Not now', ...home, /^Trips in trouble/, /Locked out/],
    /waive it first/,
    'lockout',
    1300,
  );
  await visit(
    [...home, /^Reports/, /Reported review/],
    /is a crook/,
    'reported',
  );
  await visit(
    [...home, /^Questions/],
    'Every question is answered',
    'empty-queue',
  );
  await visit(['Back', /^Failing work/], 'Last error', 'jobs');
  await visit(['Back', /^Failed payouts/], 'Last error', 'payouts');
  await visit(['Back', /^CO₂/], /\d kg$/, 'offsets');
  await tap(page, 'Back');
  await page.getByRole('textbox').fill(`Reference ${booking.id}`);
  await tap(page, 'Find');
  await shown(page, /^Messages$/).click();
  await visit([], 'Not that I ever saw.', 'trip', 1500);
  await tap(page, 'Back');
  await page.getByRole('textbox').fill(host.email.toUpperCase());
  await tap(page, 'Find');
  await tap(page, 'Suspend Marcus Reed');
  await page.getByRole('textbox').fill('Three claims with the same photo.');
  await visit(['Suspend this user'], /User suspended ·/, 'user', 1600);
  await visit(['Back', 'Action log'], /Three claims/, 'log');
});

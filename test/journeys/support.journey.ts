import { paths } from '@domain/paths';
import { claimedTrip, claimMoney, settledAt } from '../support/claims';
import { addAgent, licenceShown, pendingDriver } from '../support/desk';
import { expect, sees, shown, tap, test } from '../support/journey';

const write = (page, name, text) =>
  page.getByRole('textbox', { name }).fill(text);

test('licence review: an edit is caught, a rejection explained and a licence verified', async ({
  world,
  open,
}) => {
  const ana = await pendingDriver(world);
  const [desk, phone] = await Promise.all([
    open(await addAgent(world), 'desk'),
    open(ana, paths.licence),
  ]);
  const { shown: details } = await licenceShown(world, ana);
  await tap(desk, /^Licences\s*1/);
  await tap(desk, /Ana Silva/);
  await sees(desk, 'D1234567');
  await ana.call('account.submitLicence', { ...details, number: 'X99999' });
  await tap(desk, 'Verify');
  await tap(desk, 'Verify licence');
  await sees(desk, /edited since you opened it/);
  await tap(desk, 'Not now');
  await tap(desk, /Show the new one/);
  await sees(desk, 'X99999');
  await tap(desk, 'Reject');
  await write(desk, 'Reason', 'The number differs from the photo.');
  await tap(desk, 'Reject licence');
  await sees(desk, 'Every licence is checked');
  await sees(phone, /The number differs from the photo/);

  await ana.call('account.submitLicence', details);
  await tap(desk, /Ana Silva/);
  await tap(desk, 'Verify');
  await tap(desk, 'Verify licence');
  await tap(desk, 'Back to the desk');
  await expect(
    desk.getByRole('button', { name: /^Licences\s*0/ }),
  ).toBeVisible();
  await sees(phone, 'You are ready to drive');
  expect((await world.db.need('users', ana.id)).licence.status).toBe(
    'verified',
  );
});

test('dispute: a contested $120 claim is reduced to $80.50 on the evidence', async ({
  world,
  open,
}) => {
  const { host, renter, booking, claimId } = await claimedTrip(world);
  await world.message(host, booking, 'There is a small old mark on the door.');
  const [desk, phone] = await Promise.all([
    open(await addAgent(world), 'desk'),
    open(renter, paths.claim(claimId)),
  ]);
  await tap(phone, 'Contest');
  await write(phone, 'Why do you disagree?', 'Part of it was there.');
  await tap(phone, 'Send to support');
  await sees(phone, /Support is weighing the evidence/);

  await tap(desk, /^Claims to decide/);
  await tap(desk, /\$120/);
  await sees(desk, 'Part of it was there.');
  await shown(desk, /^Messages$/).click();
  await sees(desk, /small old mark/);
  await tap(desk, 'Uphold');
  await write(desk, 'Amount', '121');
  await write(desk, 'Reason', 'A third of the scratch is old.');
  await tap(desk, 'Uphold claim');
  await sees(desk, /more than the amount named/);
  await write(desk, 'Amount', '80,50');
  await tap(desk, 'Uphold claim');
  await sees(phone, /A third of the scratch is old/);
  await tap(desk, 'Back to the desk');
  await tap(desk, 'Action log');
  await sees(desk, /Claim upheld · \$80.50/);
  await expect.poll(() => claimMoney(world)).toEqual(settledAt(8050));
});

test('report: a listing is reported, its host blocked and the listing hidden', async ({
  world,
  open,
}) => {
  const host = await world.person({ displayName: 'Marcus Reed' });
  const [ana, car] = [await world.person(), await world.car(host)];
  const [desk, phone] = await Promise.all([
    open(await addAgent(world), 'desk'),
    open(ana, paths.car(car.id)),
  ]);
  await tap(phone, 'Report this listing');
  await tap(phone, 'Send report');
  await sees(phone, 'Choose a reason.');
  await tap(phone, 'A scam or spam', 'radio');
  await tap(phone, 'Send report');
  await tap(phone, 'Block');
  await sees(phone, 'You have blocked this person');

  await tap(desk, /^Reports/);
  await tap(desk, /Reported listing/);
  await tap(desk, 'Hide listing');
  await write(desk, 'Reason', 'The photos are of another car.');
  await tap(desk, 'Hide this listing');
  await sees(desk, 'Restore listing');
  await tap(desk, 'Answer and close');
  await write(desk, 'Your answer', 'We took it down.');
  await tap(desk, 'Send answer');
  await sees(desk, 'No open reports');
  expect(await world.db.need('vehicles', car.id)).toMatchObject({
    hidden: true,
    status: 'paused',
  });
  expect((await world.db.need('users', ana.id)).blockedIds).toEqual([host.id]);
});

test('ask support: a suspended renter asks from a trip, and the answer arrives in Help', async ({
  world,
  open,
}) => {
  const { renter, booking } = await world.trip('confirmed');
  const agent = await addAgent(world);
  await agent.call('desk.suspendUser', {
    userId: renter.id,
    reason: 'Reported.',
  });
  const [desk, phone] = await Promise.all([
    open(agent, 'desk'),
    open(renter, paths.trip(booking.id)),
  ]);
  await tap(phone, /^Ask support/);
  await write(phone, 'How can we help?', 'Why can I not book?');
  await tap(phone, 'Send question');
  await sees(phone, 'Waiting for support');

  await tap(desk, /^Questions/);
  await tap(desk, /Why can I not book/);
  await tap(desk, 'Answer and close');
  await write(desk, 'Your answer', 'We are checking a report.');
  await tap(desk, 'Send answer');
  await sees(phone, /^Answered$/);
  await sees(phone, 'We are checking a report.');
  await tap(phone, 'Ask support');
  await expect(phone.getByRole('textbox')).toHaveValue('');
});
